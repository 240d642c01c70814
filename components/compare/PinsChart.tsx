import type { ReactElement } from 'react';

import { ArcChart } from '@/components/chart/ArcChart';
import { Card } from '@/components/common/Card';
import { useChartPalette } from '@/context/ColorTokensContext';
import { createChartProjection } from '@/geometry/chartProjection';
import { createChartScene, getSkyPoint } from '@/geometry/chartScene';
import { fitViewport } from '@/geometry/chartViewport';
import { isAboveHorizon, type SitePlan } from '@/geometry/sitePlan';
import { useContentWidth } from '@/hooks/useContentWidth';

const PLOT_SIZE = { height: 156, paddingTop: 30 };

/** The arc, fitted to the pinned slots that are above the horizon. */
export function PinsChart({ plan }: { plan: SitePlan }): ReactElement | null {
  const palette = useChartPalette();
  const width = useContentWidth();
  const slots = plan.pinnedSlots.filter(isAboveHorizon);
  if (slots.length === 0) return null;

  const scene = createChartScene(plan, slots);
  const viewport = fitViewport(scene.centerAzDeg, slots.map(getSkyPoint));
  return (
    <Card isFlush>
      <ArcChart
        scene={scene}
        projection={createChartProjection(viewport, { ...PLOT_SIZE, width })}
        palette={palette}
      />
    </Card>
  );
}
