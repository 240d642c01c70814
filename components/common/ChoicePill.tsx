import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

import { useColorTokens } from '@/context/ColorTokensContext';
import { layout } from '@/styles/layout';

interface ChoicePillProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a radio group that sits directly on the page. */
export function ChoicePill({
  title,
  subtitle,
  isSelected,
  onPress,
}: ChoicePillProps): ReactElement {
  const colors = useColorTokens();
  const color = isSelected ? 'onFill' : 'link';
  return (
    <Touchable
      role="radio"
      label={subtitle ? `${title} ${subtitle}` : title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        layout.centered,
        styles.pill,
        { backgroundColor: isSelected ? colors.button : colors.card },
      ]}
    >
      <AppText variant="bodyBold" color={color} numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color={color}>
          {subtitle}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: 23 },
  title: { maxWidth: '100%' },
});
