import { useMemo } from 'react';

import { useSettings, useSlotState } from './useStoreState';

import { computeSitePlan, type SitePlan } from '@/geometry/sitePlan';
import type { Site } from '@/types/site';

export function useSitePlan(site: Site): SitePlan {
  const slots = useSlotState((state) => state.slots);
  const settings = useSettings();
  return useMemo(() => computeSitePlan(site, slots, settings), [site, slots, settings]);
}
