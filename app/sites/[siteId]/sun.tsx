import { addDays } from 'date-fns/addDays';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText, Caption, Heading } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SlotRoute, type SlotScreenProps } from '@/components/common/SiteRoute';
import { SunPassDrawing } from '@/components/drawings/AlignDrawings';
import { SHORT_DISCLAIMER, SUN_WARNING } from '@/constants/messages';
import { useServices } from '@/context/ServicesContext';
import { getSkyPoint } from '@/geometry/chartScene';
import {
  castsUsableShadow,
  findSunAzimuthCrossings,
  findSunPasses,
  getSunPosition,
  groupSunPasses,
} from '@/geometry/sun';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDateRange, formatTime, formatUtcOffset, formatWeekday } from '@/utils/formatDates';
import { formatAzimuth } from '@/utils/formatNumbers';
import { formatSlotName } from '@/utils/formatSlots';

const CROSSING_SEARCH_DAY_COUNT = 7;
const PASS_SEARCH_DAY_COUNT = 366;
const SHOWN_SEASON_COUNT = 2;
const CLOCK_INTERVAL_MS = 10 * 60_000;

export default function SunRoute(): ReactElement {
  return <SlotRoute screen={SunScreen} />;
}

function SunScreen({ plan: { site }, planned }: SlotScreenProps): ReactElement {
  const timeZone = useServices().getTimeZone();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);

  const { crossing, seasons } = useMemo(() => {
    const crossingRange = { start: now, end: addDays(now, CROSSING_SEARCH_DAY_COUNT) };
    const passRange = { start: now, end: addDays(now, PASS_SEARCH_DAY_COUNT) };
    return {
      crossing: findSunAzimuthCrossings(site, planned.azTrueDeg, crossingRange).at(0),
      seasons: groupSunPasses(findSunPasses(site, getSkyPoint(planned), passRange)).slice(
        0,
        SHOWN_SEASON_COUNT,
      ),
    };
  }, [site, planned, now]);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Sun check" subtitle={formatSlotName(planned.slot)} />}
    >
      <Notice tone="warning" title={SUN_WARNING} />
      <Card>
        <Heading>A bearing from shadows</Heading>
        {crossing ? (
          <>
            <SunTime time={crossing} dates={formatWeekday(crossing)} />
            <AppText>
              {`The sun is then at azimuth ${formatAzimuth(planned.azTrueDeg)}, so the shadow of anything upright points directly away from the satellite.`}
            </AppText>
            {!castsUsableShadow(getSunPosition(site, crossing)) && (
              <Caption>The sun will be high and the shadow short. Use a long plumb line.</Caption>
            )}
          </>
        ) : (
          <AppText>{`The sun is not at this slot’s azimuth in daylight in the next ${CROSSING_SEARCH_DAY_COUNT} days.`}</AppText>
        )}
      </Card>
      <Card>
        <Heading>The line of sight from sunshine</Heading>
        <SunPassDrawing />
        {seasons.map((passes) => (
          <SunTime
            key={passes[0].getTime()}
            time={passes[Math.floor(passes.length / 2)]}
            dates={formatDateRange(passes[0], passes[passes.length - 1])}
          />
        ))}
        <AppText>
          {seasons.length > 0
            ? 'On these days the sun passes within 1° of the slot. If the whole dish position is in sunshine at that time, the line of sight is open to within that degree.'
            : 'The sun does not pass within 1° of this slot in the next year.'}
        </AppText>
      </Card>

      <Caption isCentered>
        {`Times are in this phone’s time zone${timeZone ? `, ${timeZone}` : ''}. ${SHORT_DISCLAIMER}`}
      </Caption>
    </ScrollScreen>
  );
}

function SunTime({ time, dates }: { time: Date; dates: string }): ReactElement {
  return (
    <View accessible>
      <AppText variant="bodyBold" color="secondaryText">
        {dates}
      </AppText>
      <AppText variant="display" color="heading">
        {formatTime(time)} <AppText color="secondaryText">{formatUtcOffset(time)}</AppText>
      </AppText>
    </View>
  );
}
