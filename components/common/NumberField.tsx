import { type ReactElement, useState } from 'react';

import { TextField, type TextFieldProps } from './TextField';

import type { ParsedNumber } from '@/utils/parseNumber';

interface NumberFieldProps extends Omit<TextFieldProps, 'errorMessage'> {
  value: string;
  /** The result of parsing value. */
  parsed: ParsedNumber;
}

/** Shows a parse error at once, except that an empty field is not an error until it is left. */
export function NumberField({ parsed, ...fieldProps }: NumberFieldProps): ReactElement {
  const [isTouched, setIsTouched] = useState(false);
  const showsError = !parsed.ok && (isTouched || fieldProps.value !== '');
  return (
    <TextField
      isNumeric
      {...fieldProps}
      errorMessage={showsError ? parsed.errorMessage : undefined}
      onBlur={() => setIsTouched(true)}
    />
  );
}
