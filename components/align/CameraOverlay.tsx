import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { AlignProps } from './alignProps';
import { CAPTION_HEIGHTS } from './CameraCaption';

import { LabelLayer } from '@/components/chart/LabelLayer';
import { MarkerLayer } from '@/components/chart/MarkerLayer';
import { ObstructionLayer } from '@/components/chart/ObstructionLayer';
import {
  type Camera,
  computeEdgeArrow,
  createCamera,
  projectDirection,
  projectPolyline,
} from '@/geometry/cameraProjection';
import { type CameraScene, createCameraScene, projectCameraScene } from '@/geometry/cameraScene';
import type { Size } from '@/geometry/chartProjection';
import { createSceneWithPins } from '@/geometry/chartScene';
import type { PlannedSlot } from '@/geometry/sitePlan';
import { buildCirclesPath, buildPolylinePath } from '@/geometry/svgPaths';
import { convertToVector } from '@/geometry/vectors';
import { useAlignState } from '@/hooks/useStoreState';
import { selectCameraPose } from '@/stores/alignStore';
import { CAMERA_CHART_PALETTE as palette } from '@/styles/chartPalettes';
import { layout } from '@/styles/layout';
import { layOutSlotLabels } from '@/utils/slotLabels';

interface SkyLayersProps {
  scene: CameraScene;
  camera: Camera;
  target: PlannedSlot;
}

const ARROW_INSET = { width: 24, height: CAPTION_HEIGHTS.top + 22 };
const CROSSHAIR_SIZE = 68;
const ARROW_PATH = 'M0 -16L14 12L0 5L-14 12Z';

function SkyLayers({ scene, camera, target }: SkyLayersProps): ReactElement {
  const frame = projectCameraScene(scene, camera);
  const { width, height } = camera;
  const labels = layOutSlotLabels({
    markers: frame.markers,
    selectedSlotId: target.slotId,
    // Longitudes would flicker in and out as the hand moves.
    hasLongitudes: false,
    bounds: camera,
    reservedAreas: [
      {
        x: width / 2 - CROSSHAIR_SIZE / 2,
        y: height / 2 - CROSSHAIR_SIZE / 2,
        width: CROSSHAIR_SIZE,
        height: CROSSHAIR_SIZE,
      },
      { x: 0, y: 0, width, height: CAPTION_HEIGHTS.top },
      { x: 0, y: height - CAPTION_HEIGHTS.bottom, width, height: CAPTION_HEIGHTS.bottom },
    ],
  });
  const isTargetInView = frame.markers.some(
    ({ planned, y }) =>
      planned.slotId === target.slotId &&
      y > CAPTION_HEIGHTS.top &&
      y < height - CAPTION_HEIGHTS.bottom,
  );
  const arrow = computeEdgeArrow(
    camera,
    convertToVector(target.azTrueDeg, target.elDeg),
    ARROW_INSET,
  );

  return (
    <>
      <ObstructionLayer paths={frame} palette={palette} />
      <Path d={frame.arcPath} fill="none" stroke={palette.control} strokeWidth={4} />
      <Path d={frame.arcPath} fill="none" stroke={palette.line} strokeWidth={2} />
      <LabelLayer labels={labels} palette={palette} />
      <MarkerLayer
        markers={frame.markers}
        radius={5.5}
        palette={palette}
        selectedSlotId={target.slotId}
      />
      {!isTargetInView && (
        <Path
          testID="target-arrow"
          d={ARROW_PATH}
          fill={palette.pinPill}
          stroke={palette.axis}
          strokeWidth={1.5}
          transform={`translate(${arrow.x} ${arrow.y}) rotate(${arrow.angleDeg})`}
        />
      )}
    </>
  );
}

function TraceLayer({ camera }: { camera: Camera }): ReactElement | null {
  const corners = useAlignState((state) => state.tracedCorners);
  if (!corners?.length) return null;

  const directions = corners.map(({ azDeg, elDeg }) => convertToVector(azDeg, elDeg));
  const linePath = directions
    .map((direction, index) =>
      buildPolylinePath(
        projectPolyline(camera, [direction, directions[index + 1] ?? camera.forward]),
      ),
    )
    .join('');
  const points = directions.flatMap((direction) => projectDirection(camera, direction) ?? []);
  return (
    <>
      <Path d={linePath} fill="none" stroke={palette.pinRing} strokeWidth={2.5} />
      <Path
        d={buildCirclesPath(points, 6)}
        fill={palette.selectedPill}
        stroke={palette.pinRing}
        strokeWidth={2.5}
      />
    </>
  );
}

/** A sibling of the preview, because expo-camera does not support children. */
export function CameraOverlay({
  plan,
  target,
  size,
}: Omit<AlignProps, 'field'> & { size: Size }): ReactElement {
  const pose = useAlignState(selectCameraPose);
  const scene = useMemo(() => createCameraScene(createSceneWithPins(plan)), [plan]);
  const camera = pose && createCamera(pose, size);
  const crosshairPath = `M${size.width / 2} ${size.height / 2}m-34 0h14m40 0h14m-34 -34v14m0 40v14m0 -35v2`;

  return (
    <View
      accessible
      role="img"
      aria-label="Camera view with the target marker"
      style={layout.overlay}
    >
      <Svg {...size}>
        {camera && <SkyLayers scene={scene} camera={camera} target={target} />}
        {camera && <TraceLayer camera={camera} />}
        <Path d={crosshairPath} stroke={palette.control} strokeWidth={5} strokeLinecap="round" />
        <Path d={crosshairPath} stroke={palette.line} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
