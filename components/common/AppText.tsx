import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColorTokens } from '@/context/ColorTokensContext';
import type { ColorName } from '@/styles/colorTokens';
import { TEXT_STYLES, type TextVariant } from '@/styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const MAX_FONT_SCALE = 2;

export function AppText(props: AppTextProps): ReactElement {
  const { variant = 'body', color = 'text', isCentered, style, ...textProps } = props;
  const colors = useColorTokens();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

/** Secondary text that explains the content next to it. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="secondaryText" {...props} />;
}

export function Heading(props: AppTextProps): ReactElement {
  return <AppText variant="heading" color="heading" role="heading" {...props} />;
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
