import type { ReactElement } from 'react';

import { type Segment, SegmentedControl } from './SegmentedControl';

import { useSettings } from '@/hooks/useStoreState';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { LengthUnit } from '@/types/settings';

const SEGMENTS: Segment<LengthUnit>[] = [
  { value: 'm', label: 'Metres' },
  { value: 'ft', label: 'Feet' },
];

/** The choice is a setting, so every tool remembers it. */
export function LengthUnitControl(): ReactElement {
  const { lengthUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label="Unit of length"
      segments={SEGMENTS}
      value={lengthUnit}
      onChange={(unit) => updateSettings({ lengthUnit: unit })}
    />
  );
}
