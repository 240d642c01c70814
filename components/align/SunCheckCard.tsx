import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlignProps } from './alignProps';
import { ShadowCorrection } from './ShadowCorrection';

import { AppText, Caption } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { NavigationRow } from '@/components/common/NavigationRow';
import { Notice } from '@/components/common/Notice';
import { SUN_WARNING } from '@/constants/messages';
import { computeTurnDeg } from '@/geometry/heading';
import { castsUsableShadow, getSunPosition } from '@/geometry/sun';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { CARD_PADDING, layout } from '@/styles/layout';
import { describeShadowBearing } from '@/utils/formatHeading';
import { formatAzimuth } from '@/utils/formatNumbers';

/** Below 70° the sun's azimuth changes by less than 0.2° in this time. */
const CLOCK_INTERVAL_MS = 15_000;

export function SunCheckCard({ plan: { site }, target }: AlignProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const sun = getSunPosition(site, useCurrentTime(CLOCK_INTERVAL_MS));
  const isUsable = castsUsableShadow(sun);

  return (
    <Card isFlush>
      <NavigationRow
        icon="sunny-outline"
        label="Sun check"
        detail="A bearing from your shadow, with no compass"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={[layout.stack, styles.content]}>
          {isUsable ? (
            <>
              <AppText variant="title" color="heading">
                {describeShadowBearing(computeTurnDeg(sun.azDeg, target.azTrueDeg))}
              </AppText>
              <Caption>{`At this site the sun is now at azimuth ${formatAzimuth(sun.azDeg)}. ${SUN_WARNING}`}</Caption>
              <Divider />
            </>
          ) : (
            <Notice
              title={
                sun.elDeg <= 0
                  ? 'The sun is down at this site'
                  : 'The sun is too high for a useful shadow'
              }
              message="This check works while the sun is up and below 70°."
            />
          )}
          <ShadowCorrection site={site} isSunUsable={isUsable} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: CARD_PADDING, paddingTop: 2 },
});
