import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import catalog from '@/assets/orbitalSlots.json';
import { AppText, Caption, Heading } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Logo } from '@/components/common/Logo';
import { ScrollScreen } from '@/components/common/Screen';
import { MenuButton, ScreenHeader } from '@/components/common/ScreenHeader';
import { RooftopIllustration } from '@/components/drawings/RooftopIllustration';
import { FULL_DISCLAIMER } from '@/constants/messages';
import { MAGNETIC_MODEL_YEARS } from '@/geometry/magneticField';
import packageJson from '@/package.json';
import { CARD_PADDING, layout } from '@/styles/layout';
import { formatDate } from '@/utils/formatDates';

const SECTIONS = [
  { title: 'A planning aid', paragraphs: [FULL_DISCLAIMER] },
  {
    title: 'Privacy',
    paragraphs: [
      'ClearArc sends nothing. It has no account, ads, analytics or tracking. Your location is read only when you tap “Use current location”, and the camera records nothing.',
      'Android cloud backup is off. An iPhone’s own backup may include the data.',
    ],
  },
  {
    title: 'Data',
    paragraphs: [
      `Slot catalogue: ${catalog.slots.length} positions, as of ${formatDate(parseISO(catalog.date))}. Satellites move and retire, so check yours with the provider. The Inmarsat satellites at 98.0°W, 24.9°E and 143.5°E drift 3–5° north and south each day.`,
      `Magnetic model: World Magnetic Model ${MAGNETIC_MODEL_YEARS.first}, valid to the end of ${MAGNETIC_MODEL_YEARS.last}.`,
    ],
  },
  {
    title: 'Credits',
    paragraphs: [
      'Positions are checked against CelesTrak’s orbital elements and the OpenPLi satellite list. Slot labels and service names are model-labelled. The magnetic model is by NOAA and the British Geological Survey. Sun positions are by SunCalc.',
      'Nunito and Space Mono are used under the SIL Open Font License, and Ionicons under the MIT licence.',
    ],
  },
];

export default function AboutScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="About" leading={<MenuButton />} />}>
      <Card isFlush>
        <RooftopIllustration />
        <View style={[layout.spreadRow, styles.identity]}>
          <Logo />
          <Caption>{`Version ${packageJson.version}`}</Caption>
        </View>
      </Card>
      {SECTIONS.map(({ title, paragraphs }) => (
        <Card key={title}>
          <Heading>{title}</Heading>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { padding: CARD_PADDING },
});
