import { useMemo, useRef } from 'react';
import {
  type ComposedGesture,
  Gesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';

import type { ChartProjection, ScreenPoint } from '@/geometry/chartProjection';
import { panViewport, type Viewport, zoomViewport } from '@/geometry/chartViewport';
import type { SkyPoint } from '@/types/sky';

/** Receives the rest of a drag that began on a handle. */
export interface Drag {
  move: (translation: ScreenPoint) => void;
  end: () => void;
}

export interface ChartGestureHandlers {
  onTap: (point: ScreenPoint, projection: ChartProjection) => void;
  /**
   * Returns a Drag to take over the gesture, or null to pan the chart. A chart with this handler
   * takes drags in every direction, so they never scroll the page.
   */
  onDragStart?: (point: ScreenPoint, projection: ChartProjection) => Drag | null;
}

const PAGE_SCROLL_THRESHOLD = 10;
const DRAG_THRESHOLD = 4;

export function useChartGestures(
  projection: ChartProjection,
  updateViewport: (update: (viewport: Viewport) => Viewport) => void,
  { onTap, onDragStart }: ChartGestureHandlers,
): ComposedGesture {
  const touchDownRef = useRef<ScreenPoint>({ x: 0, y: 0 });
  const pinchFocusRef = useRef<SkyPoint | null>(null);
  const dragRef = useRef<Drag | null>(null);
  const takesAllDrags = onDragStart !== undefined;

  const handleTap = useStableCallback((point: ScreenPoint) => onTap(point, projection));

  const recordTouchDown = useStableCallback(({ x, y }: ScreenPoint) => {
    touchDownRef.current = { x, y };
  });

  const handlePanStart = useStableCallback(() => {
    dragRef.current = onDragStart?.(touchDownRef.current, projection) ?? null;
  });

  const handlePan = useStableCallback(
    (event: ScreenPoint & { changeX: number; changeY: number }) => {
      if (dragRef.current) {
        dragRef.current.move({
          x: event.x - touchDownRef.current.x,
          y: event.y - touchDownRef.current.y,
        });
        return;
      }
      const rightDeg = -event.changeX / projection.pixelsPerAzDeg;
      const upDeg = event.changeY / projection.pixelsPerElDeg;
      updateViewport((viewport) => panViewport(viewport, rightDeg, upDeg));
    },
  );

  const handlePanEnd = useStableCallback(() => {
    dragRef.current?.end();
    dragRef.current = null;
  });

  // The focus is fixed when the second finger lands; the live focal point jumps when one lifts.
  const recordPinchFocus = useStableCallback(({ allTouches }: GestureTouchEvent) => {
    const [first, second = first] = allTouches;
    pinchFocusRef.current = projection.unprojectPoint({
      x: (first.x + second.x) / 2,
      y: (first.y + second.y) / 2,
    });
  });

  const handlePinch = useStableCallback(({ scaleChange }: { scaleChange: number }) => {
    const focus = pinchFocusRef.current;
    if (focus) updateViewport((viewport) => zoomViewport(viewport, scaleChange, focus));
  });

  return useMemo(() => {
    // The handlers call geometry and React state, so they run on the JavaScript thread.
    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .runOnJS(true)
      .maxDistance(PAGE_SCROLL_THRESHOLD)
      .onStart(handleTap);
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onTouchesDown(recordPinchFocus)
      .onChange(handlePinch);
    const pan = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(recordTouchDown)
      .onStart(handlePanStart)
      .onChange(handlePan)
      .onEnd(handlePanEnd);
    if (takesAllDrags) {
      pan.minDistance(DRAG_THRESHOLD);
    } else {
      pan
        .activeOffsetX([-PAGE_SCROLL_THRESHOLD, PAGE_SCROLL_THRESHOLD])
        .failOffsetY([-PAGE_SCROLL_THRESHOLD, PAGE_SCROLL_THRESHOLD]);
    }
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  }, [
    takesAllDrags,
    handleTap,
    recordTouchDown,
    handlePanStart,
    handlePan,
    handlePanEnd,
    recordPinchFocus,
    handlePinch,
  ]);
}
