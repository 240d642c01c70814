import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARRIVAL_ADVICE } from './TurnInstruction';

import { AppText } from '@/components/common/AppText';
import { useChartPalette } from '@/context/ColorTokensContext';
import type { MagneticField } from '@/geometry/magneticField';
import { useAlignState } from '@/hooks/useStoreState';
import { useTurnGuidance } from '@/hooks/useTurnGuidance';
import { selectCameraPose, selectSourceText } from '@/stores/alignStore';
import { formatAngle, formatHeading } from '@/utils/formatNumbers';

/** The heights of the two plates on a narrow phone, which the overlay keeps clear. */
export const CAPTION_HEIGHTS = { top: 70, bottom: 28 };

/** The turn and the heading's source above the picture, and the crosshair's direction below it. */
export function CameraCaption({
  targetAzDeg,
  field,
}: {
  targetAzDeg: number;
  field: MagneticField;
}): ReactElement {
  const plateStyle = [styles.plate, { backgroundColor: useChartPalette().control }];
  const { text, hasArrived, hasLowConfidence } = useTurnGuidance(targetAzDeg);
  const sourceText = useAlignState((state) => selectSourceText(state, field));
  const directionText = useAlignState((state) => {
    const pose = selectCameraPose(state);
    if (pose) return `Heading ${formatHeading(pose.azDeg)} · elevation ${formatAngle(pose.elDeg)}`;
    return 'The marker needs a heading and a tilt reading';
  });

  return (
    <>
      <View accessible style={[plateStyle, styles.top]}>
        <AppText variant="title" color="onFill" isCentered>
          {text}
        </AppText>
        <AppText variant="label" color={hasLowConfidence ? 'accent' : 'onFill'} isCentered>
          {hasLowConfidence ? `low confidence · ${sourceText}` : sourceText}
        </AppText>
      </View>
      <View style={[plateStyle, styles.bottom]}>
        {hasArrived && (
          <AppText variant="caption" color="onFill" isCentered>
            {ARRIVAL_ADVICE}
          </AppText>
        )}
        <AppText variant="captionBold" color="onFill" isCentered>
          {directionText}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plate: { position: 'absolute', left: 0, right: 0, paddingHorizontal: 8, paddingVertical: 5 },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
