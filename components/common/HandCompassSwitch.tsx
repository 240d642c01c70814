import type { ReactElement } from 'react';

import { SwitchRow } from './SwitchRow';

import type { MagneticField } from '@/geometry/magneticField';
import { formatDeclination } from '@/utils/formatSlots';

interface HandCompassSwitchProps {
  field: MagneticField;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Says whether a typed bearing is magnetic. */
export function HandCompassSwitch({ field, isOn, onChange }: HandCompassSwitchProps): ReactElement {
  return (
    <SwitchRow
      label="From a hand compass"
      hint={
        isOn ? `Adds the declination, ${formatDeclination(field)}` : 'Off: measured from true north'
      }
      isOn={isOn}
      onChange={onChange}
    />
  );
}
