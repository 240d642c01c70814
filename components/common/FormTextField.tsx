import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A single-line TextField bound to a form. */
export function FormTextField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      returnKeyType="done"
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
