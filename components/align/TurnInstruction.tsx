import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { useTurnGuidance } from '@/hooks/useTurnGuidance';
import { layout } from '@/styles/layout';

export const ARRIVAL_ADVICE =
  'Pick a landmark ahead and aim the dish at it. Sweep slowly and peak on the receiver’s signal meter.';

export function TurnInstruction({ targetAzDeg }: { targetAzDeg: number }): ReactElement {
  const { text, phase, hasArrived, hasLowConfidence } = useTurnGuidance(targetAzDeg);

  return (
    <View accessible style={[layout.centered, styles.instruction]}>
      <AppText
        variant={phase === 'turning' ? 'hero' : 'display'}
        color={phase === 'onTarget' ? 'clear' : 'heading'}
        isCentered
      >
        {text}
      </AppText>
      {hasLowConfidence && (
        <AppText variant="bodyBold" color="marginal">
          low confidence
        </AppText>
      )}
      {hasArrived && <Caption isCentered>{ARRIVAL_ADVICE}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the arrival text, so that the dial does not jump when it appears.
  instruction: { minHeight: 72, marginVertical: -6 },
});
