import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Caption } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';

import { layout } from '@/styles/layout';

export interface TextFieldProps extends InputBoxProps {
  errorMessage?: string;
  /** Explains the field, under its label. */
  hint?: string;
  unit?: string;
  /** A control to the right of the input. */
  accessory?: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText variant="captionBold" color="blocked" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}

export function TextField(props: TextFieldProps): ReactElement {
  const { errorMessage, hint, unit, accessory, ...inputProps } = props;
  return (
    <View style={layout.tightStack}>
      <View>
        <AppText variant="bodyBold" aria-hidden>
          {inputProps.label}
        </AppText>
        {hint ? <Caption>{hint}</Caption> : null}
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <InputBox
            isInvalid={Boolean(errorMessage)}
            trailing={unit ? <AppText color="secondaryText">{unit}</AppText> : null}
            {...inputProps}
          />
        </View>
        {accessory}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
