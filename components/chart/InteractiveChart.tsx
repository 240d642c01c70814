import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { ArcChart, type ArcChartProps } from './ArcChart';
import { GestureSurface } from './GestureSurface';
import { OverviewStrip } from './OverviewStrip';
import { getViewSwitchArea, VIEW_SWITCH_SIZE, ViewSwitch } from './ViewSwitch';

import { useChartPalette } from '@/context/ColorTokensContext';
import { findNearestArcPoint } from '@/geometry/arcCurve';
import { type ChartProjection, createChartProjection } from '@/geometry/chartProjection';
import type { ChartScene } from '@/geometry/chartScene';
import {
  centerViewport,
  isPointVisible,
  type Viewport,
  zoomViewport,
} from '@/geometry/chartViewport';
import { type ChartGestureHandlers, useChartGestures } from '@/hooks/useChartGestures';
import { useChartViewport } from '@/hooks/useChartViewport';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { SkyPoint } from '@/types/sky';

interface InteractiveChartProps
  extends
    ChartGestureHandlers,
    Pick<ArcChartProps, 'scene' | 'selectedSlotId' | 'hidesSlotLabels'> {
  /** Replaces scene in the overview strip, which then need not redraw during a drag. */
  overviewScene?: ChartScene;
  fittedViewport: Viewport;
  /** Kept in view when it changes, and the center of the zoom buttons. */
  focusPoint: SkyPoint | null;
  plotHeight: number;
  renderOverlay?: (projection: ChartProjection) => ReactNode;
}

/** An ArcChart that zooms and pans, with its view switch and overview strip. */
export function InteractiveChart(props: InteractiveChartProps): ReactElement {
  const {
    scene,
    overviewScene = scene,
    fittedViewport,
    focusPoint,
    plotHeight,
    onTap,
    onDragStart,
  } = props;
  const palette = useChartPalette();
  const width = useContentWidth();
  const { view, viewport, selectView, updateViewport } = useChartViewport(
    fittedViewport,
    focusPoint,
  );
  const projection = useMemo(
    () =>
      createChartProjection(viewport, {
        width,
        height: plotHeight,
        paddingTop: VIEW_SWITCH_SIZE.height,
      }),
    [viewport, width, plotHeight],
  );
  const gesture = useChartGestures(projection, updateViewport, { onTap, onDragStart });

  const zoomChart = useStableCallback((scale: number) => {
    const middle = projection.unprojectPoint({ x: width / 2, y: plotHeight / 2 });
    const candidates = [focusPoint, findNearestArcPoint(scene.arc, middle.azDeg)];
    const focus = candidates.find((point) => point && isPointVisible(viewport, point)) ?? middle;
    updateViewport((current) => {
      const zoomed = zoomViewport(current, scale, focus);
      return scale > 1 ? centerViewport(zoomed, focus) : zoomed;
    });
  });

  const showAzimuth = useStableCallback((azDeg: number) => {
    const elDeg = findNearestArcPoint(scene.arc, azDeg)?.elDeg ?? 0;
    updateViewport((current) => centerViewport(current, { azDeg, elDeg }));
  });

  return (
    <View>
      <View>
        <ArcChart
          scene={scene}
          projection={projection}
          palette={palette}
          selectedSlotId={props.selectedSlotId}
          hidesSlotLabels={props.hidesSlotLabels}
          controlArea={getViewSwitchArea(width)}
        >
          {props.renderOverlay?.(projection)}
        </ArcChart>
        <GestureSurface gesture={gesture} touchAction={onDragStart ? 'none' : 'pan-y'} />
      </View>
      <ViewSwitch value={view} onChange={selectView} />
      <OverviewStrip
        scene={overviewScene}
        viewport={viewport}
        width={width}
        onSelectAzimuth={showAzimuth}
        onZoom={zoomChart}
      />
    </View>
  );
}
