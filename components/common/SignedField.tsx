import type { ReactElement } from 'react';

import { type Segment, SegmentedControl } from './SegmentedControl';
import { TextField, type TextFieldProps } from './TextField';

import type { Axis } from '@/utils/parseCoordinate';
import { isInputNegative, setInputDirection, type SignedInput } from '@/utils/signedInput';

interface SignedFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  axis: Axis;
  value: SignedInput;
  onChange: (value: SignedInput) => void;
}

/** Each value is isNegative. */
const DIRECTION_SEGMENTS: Record<Axis, Segment<boolean>[]> = {
  lat: [
    { value: false, label: 'N', spokenLabel: 'North' },
    { value: true, label: 'S', spokenLabel: 'South' },
  ],
  lon: [
    { value: false, label: 'E', spokenLabel: 'East' },
    { value: true, label: 'W', spokenLabel: 'West' },
  ],
};

/** An angle with an N/S or E/W switch, because some phone keypads have no minus key. */
export function SignedField({
  axis,
  value,
  onChange,
  ...fieldProps
}: SignedFieldProps): ReactElement {
  return (
    <TextField
      isNumeric
      {...fieldProps}
      value={value.text}
      onChangeText={(text) => onChange({ ...value, text })}
      accessory={
        <SegmentedControl
          label={`${fieldProps.label} direction`}
          segments={DIRECTION_SEGMENTS[axis]}
          value={isInputNegative(value)}
          onChange={(isNegative) => onChange(setInputDirection(value, isNegative))}
        />
      }
    />
  );
}
