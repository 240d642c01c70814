import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE } from './AppText';

import { useColorTokens } from '@/context/ColorTokensContext';
import { ROW_RADIUS, TOUCH_TARGET } from '@/styles/layout';
import { FONTS } from '@/styles/typography';

export interface InputBoxProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  isNumeric?: boolean;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

// The iOS decimal pad has no minus key and offers only the region's decimal separator.
const NUMERIC_INPUT_PROPS: TextInputProps = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  returnKeyType: 'done',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** A bordered text input, with room for a unit or an icon inside the border. */
export function InputBox(props: InputBoxProps): ReactElement {
  const { label, isNumeric, isInvalid, leading, trailing, style, onFocus, onBlur, ...inputProps } =
    props;
  const colors = useColorTokens();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.link : colors.inputBorder;
  const borderColor = isInvalid ? colors.blocked : validBorderColor;

  return (
    <View style={[styles.box, { borderColor, backgroundColor: colors.card }]}>
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={colors.scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        {...(isNumeric && NUMERIC_INPUT_PROPS)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderRadius: ROW_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 17,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingTop: 10, paddingBottom: 10, textAlignVertical: 'top' },
});
