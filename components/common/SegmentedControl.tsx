import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

import { useColorTokens } from '@/context/ColorTokensContext';
import type { ColorName } from '@/styles/colorTokens';
import { layout, ROW_RADIUS } from '@/styles/layout';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces label for a screen reader. */
  spokenLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** "card" if the control sits directly on the page. */
  trackColor?: ColorName;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, segments, value, onChange, trackColor = 'tile' } = props;
  const colors = useColorTokens();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            label={segment.spokenLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <View
              style={[
                layout.centered,
                styles.thumb,
                isSelected && { backgroundColor: colors.button },
              ]}
            >
              <AppText variant="bodyBold" color={isSelected ? 'onFill' : 'link'} isCentered>
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: ROW_RADIUS },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: { flexGrow: 1, paddingHorizontal: 4, borderRadius: ROW_RADIUS - 3 },
});
