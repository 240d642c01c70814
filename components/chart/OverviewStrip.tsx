import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { ChartText } from './ChartText';
import { GestureSurface } from './GestureSurface';
import { SkyPicture } from './SkyPicture';

import { IconButton } from '@/components/common/IconButton';
import { useChartPalette } from '@/context/ColorTokensContext';
import { normalizeAzimuthDeg } from '@/geometry/angles';
import { type ChartProjection, createChartProjection } from '@/geometry/chartProjection';
import type { ChartScene } from '@/geometry/chartScene';
import { createFullSkyViewport, type Viewport } from '@/geometry/chartViewport';
import { layout, TOUCH_TARGET } from '@/styles/layout';
import { findCompassPoint } from '@/utils/formatNumbers';

interface OverviewStripProps {
  scene: ChartScene;
  viewport: Viewport;
  width: number;
  onSelectAzimuth: (azDeg: number) => void;
  onZoom: (scale: number) => void;
}

const ZOOM_STEP = 1.8;

const CompassLabels = memo(function CompassLabels({
  projection,
}: {
  projection: ChartProjection;
}): ReactElement {
  const palette = useChartPalette();
  return (
    <View aria-hidden style={layout.overlay}>
      <Svg width={projection.width} height={projection.height}>
        {[-180, -90, 0, 90, 180].map((offsetDeg) => (
          <ChartText
            key={offsetDeg}
            x={projection.getX(offsetDeg * 0.95)}
            y={9}
            fill={palette.text}
            fontSize={10}
          >
            {findCompassPoint(normalizeAzimuthDeg(projection.viewport.centerAzDeg + offsetDeg)) ??
              ''}
          </ChartText>
        ))}
      </Svg>
    </View>
  );
});

const ZoomButton = memo(function ZoomButton(props: {
  isZoomIn: boolean;
  onZoom: (scale: number) => void;
}): ReactElement {
  const { isZoomIn, onZoom } = props;
  return (
    <IconButton
      label={isZoomIn ? 'Zoom in' : 'Zoom out'}
      icon={isZoomIn ? 'add' : 'remove'}
      color="onFill"
      onPress={() => onZoom(isZoomIn ? ZOOM_STEP : 1 / ZOOM_STEP)}
    />
  );
});

/** The whole sky with the viewport framed. With its buttons it replaces pinch and pan by taps. */
export const OverviewStrip = memo(function OverviewStrip(props: OverviewStripProps): ReactElement {
  const { scene, viewport, width, onSelectAzimuth, onZoom } = props;
  const palette = useChartPalette();
  const projection = useMemo(
    () =>
      createChartProjection(createFullSkyViewport(scene.centerAzDeg), {
        width: width - 2 * TOUCH_TARGET,
        height: TOUCH_TARGET,
        paddingTop: 3,
      }),
    [scene.centerAzDeg, width],
  );
  const tapGesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onStart((event) => onSelectAzimuth(projection.unprojectPoint(event).azDeg)),
    [projection, onSelectAzimuth],
  );
  const frame = {
    left: projection.getX(viewport.leftDeg),
    width: viewport.widthDeg * projection.pixelsPerAzDeg,
    borderColor: palette.line,
    backgroundColor: palette.highlight,
  };

  return (
    <View style={[styles.strip, { backgroundColor: palette.axis }]}>
      <ZoomButton isZoomIn={false} onZoom={onZoom} />
      <View>
        <SkyPicture scene={scene} projection={projection} hidesMarkers />
        <View style={[styles.frame, frame]} />
        <CompassLabels projection={projection} />
        <GestureSurface gesture={tapGesture} touchAction="pan-y" />
      </View>
      <ZoomButton isZoomIn onZoom={onZoom} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  frame: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    borderWidth: 1,
    borderRadius: 5,
    pointerEvents: 'none',
  },
});
