import type { ReactElement } from 'react';

import { HandCompassSwitch } from '@/components/common/HandCompassSwitch';
import { NumberField } from '@/components/common/NumberField';
import { HEADING_RANGE } from '@/constants/limits';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { convertToTrueDeg, type MagneticField } from '@/geometry/magneticField';
import { useAlignState } from '@/hooks/useStoreState';
import type { ManualInput } from '@/stores/alignStore';
import type { HeadingReading } from '@/types/heading';
import { parseAngle } from '@/utils/parseNumber';

export function ManualHeadingForm({ field }: { field: MagneticField }): ReactElement {
  const { getCurrentTime } = useServices();
  const { alignStore } = useStores();
  const input = useAlignState((state) => state.manualInput);

  function createReading({ text, isMagnetic }: ManualInput): HeadingReading | null {
    const parsed = parseAngle(text, HEADING_RANGE);
    if (!parsed.ok) return null;
    return {
      valueDeg: convertToTrueDeg(parsed.value, isMagnetic ? field.declinationDeg : 0),
      source: 'manual',
      accuracyDeg: null,
      at: getCurrentTime().getTime(),
      hasInterference: false,
      shadowOffsetDeg: null,
    };
  }

  function changeInput(changes: Partial<ManualInput>): void {
    const manualInput = { ...input, ...changes };
    alignStore.setState({ manualInput, manualReading: createReading(manualInput) });
  }

  return (
    <>
      <NumberField
        label="Your heading"
        placeholder="0 to 359.9"
        unit="°"
        selectTextOnFocus
        value={input.text}
        parsed={parseAngle(input.text, HEADING_RANGE)}
        onChangeText={(text) => changeInput({ text })}
      />
      <HandCompassSwitch
        field={field}
        isOn={input.isMagnetic}
        onChange={(isMagnetic) => changeInput({ isMagnetic })}
      />
    </>
  );
}
