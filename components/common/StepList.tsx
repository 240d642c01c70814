import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

import { layout } from '@/styles/layout';

/** Numbered instructions. */
export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <View style={layout.tightStack}>
      {steps.map((step, index) => (
        <View key={step} accessible style={layout.topRow}>
          <AppText variant="bodyBold" color="link">
            {index + 1}
          </AppText>
          <AppText style={layout.fill}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}
