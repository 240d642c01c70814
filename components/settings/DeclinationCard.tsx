import type { ReactElement } from 'react';

import { Caption, Heading } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { type Segment, SegmentedControl } from '@/components/common/SegmentedControl';
import { SignedField } from '@/components/common/SignedField';
import { useSettingInput } from '@/hooks/useSettingInput';
import { useSettings } from '@/hooks/useStoreState';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { Settings } from '@/types/settings';
import { formatEastWest } from '@/utils/formatNumbers';
import { createFailure, type ParsedNumber } from '@/utils/parseNumber';
import { createSignedInput, parseSignedInput, type SignedInput } from '@/utils/signedInput';

const MODE_SEGMENTS: Segment<Settings['declinationMode']>[] = [
  { value: 'auto', label: 'Computed' },
  { value: 'manual', label: 'Manual' },
];

/** A declination has the syntax and range of a longitude. */
function parseDeclination(input: SignedInput): ParsedNumber {
  const parsed = parseSignedInput(input, 'lon');
  return parsed.ok
    ? { ok: true, value: parsed.valueDeg }
    : createFailure('Enter up to 180°, east or west');
}

function ManualDeclinationField(): ReactElement {
  const savedValue = useSettings().manualDeclinationDeg;
  const updateSettings = useUpdateSettings();
  const { input, problem, changeInput, finishEditing } = useSettingInput({
    savedValue,
    format: createSignedInput,
    parse: parseDeclination,
    save: (value) => updateSettings({ manualDeclinationDeg: value }),
  });

  return (
    <>
      <SignedField
        axis="lon"
        label="Manual declination"
        unit="°"
        selectTextOnFocus
        value={input}
        onChange={changeInput}
        onBlur={finishEditing}
        errorMessage={problem && `${problem}. Still using ${formatEastWest(savedValue)}.`}
      />
      <Notice
        tone="warning"
        title="Applies to every site"
        message="Declination changes from place to place. Switch back to Computed when you move on."
      />
    </>
  );
}

export function DeclinationCard(): ReactElement {
  const { declinationMode } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Card>
      <Heading>Declination</Heading>
      <Caption>
        How far a compass needle points from true north. Computed works it out for each site and
        today’s date.
      </Caption>
      <SegmentedControl
        label="Declination"
        segments={MODE_SEGMENTS}
        value={declinationMode}
        onChange={(value) => updateSettings({ declinationMode: value })}
      />
      {declinationMode === 'manual' && <ManualDeclinationField />}
    </Card>
  );
}
