import { type ReactElement, useState } from 'react';

import { Caption, Heading } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { NavigationRow } from '@/components/common/NavigationRow';
import { ScrollScreen } from '@/components/common/Screen';
import { MenuButton, ScreenHeader } from '@/components/common/ScreenHeader';
import { type Segment, SegmentedControl } from '@/components/common/SegmentedControl';
import { SkewDrawing } from '@/components/drawings/SkewDrawing';
import { DeclinationCard } from '@/components/settings/DeclinationCard';
import { LimitsCard } from '@/components/settings/LimitsCard';
import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useSettings, useShowDialog } from '@/hooks/useStoreState';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { Settings } from '@/types/settings';

const COLOR_SCHEME_SEGMENTS: Segment<Settings['colorScheme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
const EXAMPLE_SKEW_DEG = 25;

export default function SettingsScreen(): ReactElement {
  const { colorScheme } = useSettings();
  const updateSettings = useUpdateSettings();
  const showDialog = useShowDialog();
  const { openRoute } = useScreenNavigation();
  // A reset remounts the fields, which discards any invalid text in them.
  const [resetCount, setResetCount] = useState(0);

  function resetSettings(): void {
    if (updateSettings(DEFAULT_SETTINGS)) setResetCount(resetCount + 1);
  }

  function requestReset(): void {
    showDialog({
      title: 'Reset to defaults?',
      message: 'Only these settings change. Your sites, slots and PDFs stay as they are.',
      actions: [{ label: 'Reset', isDestructive: true, onPress: resetSettings }],
      dismissLabel: 'Cancel',
    });
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Settings" leading={<MenuButton />} />}>
      <LimitsCard key={`limits ${resetCount}`} />
      <DeclinationCard key={`declination ${resetCount}`} />
      <Card>
        <Heading>Skew convention</Heading>
        <Caption>
          Shown as seen from behind the dish, looking at the satellite. This LNB is turned
          counter-clockwise (CCW). Facing the dish, the direction is reversed.
        </Caption>
        <SkewDrawing skewDeg={EXAMPLE_SKEW_DEG} />
      </Card>
      <Card>
        <Heading>Appearance</Heading>
        <Caption>Light is easier to read in sunshine. System follows the phone.</Caption>
        <SegmentedControl
          label="Appearance"
          segments={COLOR_SCHEME_SEGMENTS}
          value={colorScheme}
          onChange={(value) => updateSettings({ colorScheme: value })}
        />
      </Card>
      <Card isFlush>
        <NavigationRow
          icon="list"
          label="Slot catalogue"
          detail="Add your own slots, or hide bundled ones"
          onPress={() => openRoute('/catalog')}
        />
        <Divider />
        <NavigationRow
          icon="documents-outline"
          label="Saved PDFs"
          detail="Every handoff on this phone"
          onPress={() => openRoute('/saved-pdfs')}
        />
        <Divider />
        <NavigationRow
          icon="information-circle-outline"
          label="About"
          detail="Disclaimer, privacy and credits"
          onPress={() => openRoute('/about')}
        />
      </Card>
      <Button label="Reset to defaults" variant="dangerSecondary" onPress={requestReset} />
    </ScrollScreen>
  );
}
