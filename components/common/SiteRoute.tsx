import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { NotFoundScreen } from './NotFoundScreen';

import {
  findPlannedSlot,
  isAboveHorizon,
  type PlannedSlot,
  type SitePlan,
} from '@/geometry/sitePlan';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useSitePlan } from '@/hooks/useSitePlan';
import { useSiteState } from '@/hooks/useStoreState';
import type { Site } from '@/types/site';

export interface SiteScreenProps {
  site: Site;
}

export interface SlotScreenProps {
  plan: SitePlan;
  planned: PlannedSlot;
}

interface RouteProps<ScreenProps> {
  screen: ComponentType<ScreenProps>;
}

const SITE_NOT_FOUND = (
  <NotFoundScreen title="Site not found" message="It may have been deleted." />
);

function useRouteSite(): Site | undefined {
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const site = useLastDefined(useSiteState((state) => state.sites.find(({ id }) => id === siteId)));
  return site?.id === siteId ? site : undefined;
}

/** Passes the site named by the route's siteId parameter to screen. */
export function SiteRoute({ screen: SiteScreen }: RouteProps<SiteScreenProps>): ReactElement {
  const site = useRouteSite();
  return site ? <SiteScreen key={site.id} site={site} /> : SITE_NOT_FOUND;
}

/** Passes the plan and the visible slot named by the route's siteId and slotId to screen. */
export function SlotRoute({ screen }: RouteProps<SlotScreenProps>): ReactElement {
  const site = useRouteSite();
  return site ? <SlotResolver site={site} screen={screen} /> : SITE_NOT_FOUND;
}

function SlotResolver({
  site,
  screen: SlotScreen,
}: SiteScreenProps & RouteProps<SlotScreenProps>): ReactElement {
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const plan = useSitePlan(site);
  const planned = findPlannedSlot(plan.slots, slotId);
  if (planned && isAboveHorizon(planned)) return <SlotScreen plan={plan} planned={planned} />;
  return (
    <NotFoundScreen
      title="Slot not available"
      message="It is hidden, deleted or below this site’s horizon."
    />
  );
}
