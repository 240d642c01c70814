import { useMemo, useState } from 'react';

import { useStableCallback } from './useStableCallback';

import { createFullSkyViewport, revealPoint, type Viewport } from '@/geometry/chartViewport';
import type { SkyPoint } from '@/types/sky';

export type ChartView = 'arc' | 'fullSky';

interface ChartViewport {
  view: ChartView;
  viewport: Viewport;
  /** Also undoes any zoom and pan. */
  selectView: (view: ChartView) => void;
  updateViewport: (update: (viewport: Viewport) => Viewport) => void;
}

/** The viewport of an interactive chart. It starts at fittedViewport and follows focusPoint. */
export function useChartViewport(
  fittedViewport: Viewport,
  focusPoint: SkyPoint | null,
): ChartViewport {
  const [view, setView] = useState<ChartView>('arc');
  const [customViewport, setCustomViewport] = useState<Viewport | null>(null);
  const baseViewport = useMemo(
    () => (view === 'arc' ? fittedViewport : createFullSkyViewport(fittedViewport.centerAzDeg)),
    [view, fittedViewport],
  );

  // Compared by value: pinning a slot recomputes the plan, and must not undo the zoom.
  const keys = { fit: JSON.stringify(fittedViewport), focus: JSON.stringify(focusPoint) };
  const [previousKeys, setPreviousKeys] = useState(keys);
  if (keys.fit !== previousKeys.fit) {
    setPreviousKeys(keys);
    setCustomViewport(null);
  } else if (keys.focus !== previousKeys.focus) {
    setPreviousKeys(keys);
    if (customViewport && focusPoint) setCustomViewport(revealPoint(customViewport, focusPoint));
  }

  const selectView = useStableCallback((nextView: ChartView) => {
    setView(nextView);
    setCustomViewport(null);
  });

  const updateViewport = useStableCallback((update: (viewport: Viewport) => Viewport) =>
    setCustomViewport((current) => update(current ?? baseViewport)),
  );

  return { view, viewport: customViewport ?? baseViewport, selectView, updateViewport };
}
