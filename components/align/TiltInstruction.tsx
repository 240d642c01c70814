import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { roundTo } from '@/geometry/angles';
import { FACE_ANGLE_TOLERANCE } from '@/geometry/heading';
import { useArrival } from '@/hooks/useArrival';
import { usePacedAnnouncement } from '@/hooks/usePacedAnnouncement';
import { useAlignState } from '@/hooks/useStoreState';
import { layout } from '@/styles/layout';
import { formatTiltCorrection } from '@/utils/formatHeading';
import { formatAngle } from '@/utils/formatNumbers';

/** Guides the dish's face to targetDeg, from gravity alone. */
export function TiltInstruction({ targetDeg }: { targetDeg: number }): ReactElement {
  const faceAngleDeg = useAlignState((state) => state.tilt && roundTo(state.tilt.faceAngleDeg, 1));
  const errorDeg = faceAngleDeg === null ? null : targetDeg - faceAngleDeg;
  const hasArrived = useArrival(errorDeg, FACE_ANGLE_TOLERANCE);
  const correction =
    errorDeg === null ? `set ${formatAngle(targetDeg)}` : formatTiltCorrection(errorDeg);
  const text = hasArrived ? 'Face angle set' : correction;
  usePacedAnnouncement(text);

  return (
    <View accessible style={[layout.centered, styles.instruction]}>
      <AppText
        variant={hasArrived ? 'display' : 'hero'}
        color={hasArrived ? 'clear' : 'heading'}
        isCentered
      >
        {text}
      </AppText>
      <Caption isCentered>
        {faceAngleDeg === null
          ? 'No tilt reading. Use an inclinometer on the straightedge.'
          : `The phone reads ${formatAngle(faceAngleDeg)}`}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { minHeight: 64 },
});
