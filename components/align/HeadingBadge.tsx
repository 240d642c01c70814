import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColorTokens } from '@/context/ColorTokensContext';
import { useStores } from '@/context/StoresContext';
import { isLowConfidence } from '@/geometry/heading';
import type { MagneticField } from '@/geometry/magneticField';
import { useAlignState, useShowDialog } from '@/hooks/useStoreState';
import { selectReading, selectSourceText } from '@/stores/alignStore';
import { layout } from '@/styles/layout';
import { explainHeadingSource } from '@/utils/headingHelp';

export function HeadingBadge({ field }: { field: MagneticField }): ReactElement {
  const colors = useColorTokens();
  const { alignStore } = useStores();
  const showDialog = useShowDialog();
  const { text, isAmber } = useAlignState((state) => {
    const reading = selectReading(state);
    return {
      text: selectSourceText(state, field),
      isAmber: reading !== null && isLowConfidence(reading),
    };
  });
  const color = isAmber ? 'marginal' : 'heading';

  function explainSource(): void {
    const state = alignStore.getState();
    const message = explainHeadingSource(selectReading(state), state.mode === 'manual', field);
    showDialog({ title: 'About this heading', message, actions: [], dismissLabel: 'Close' });
  }

  return (
    <Touchable
      label={`Heading source: ${text}${isAmber ? ', low confidence' : ''}`}
      accessibilityHint="Explains the source and how to improve it"
      onPress={explainSource}
      style={styles.target}
    >
      <View
        style={[styles.badge, { backgroundColor: isAmber ? colors.marginalTint : colors.tile }]}
      >
        <Icon name={isAmber ? 'warning' : 'compass'} color={color} size={16} />
        <AppText variant="label" color={color} isCentered style={layout.shrink}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginTop: -8, paddingVertical: 6 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 6,
    borderRadius: 16,
  },
});
