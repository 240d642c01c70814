import { memo, type ReactElement, useId } from 'react';
import { Circle, ClipPath, Path, Rect } from 'react-native-svg';

import { ChartText } from '@/components/chart/ChartText';
import { VIEW_SWITCH_SIZE } from '@/components/chart/ViewSwitch';
import { useChartPalette } from '@/context/ColorTokensContext';
import { clamp } from '@/geometry/angles';
import { type ChartProjection, isOnScreen, type ScreenPoint } from '@/geometry/chartProjection';
import { buildObstructionPaths } from '@/geometry/obstructionPaths';
import { buildOutlineEdges } from '@/geometry/outlineEdges';
import type { Outline, SkyPoint } from '@/types/sky';
import { formatAngle, formatAzimuth } from '@/utils/formatNumbers';

interface VertexLayerProps {
  outline: Outline;
  selectedIndex: number | null;
  isDragging: boolean;
  projection: ChartProjection;
}

interface HandleProps extends ScreenPoint {
  vertexNumber: number;
  isSelected: boolean;
  /** A handle that is close to its neighbor shrinks and loses its number. */
  isCompact: boolean;
}

const HANDLE_RADIUS = 10;
const READOUT = { width: 112, height: 26, lift: 62 };

const Handle = memo(function Handle({
  x,
  y,
  vertexNumber,
  isSelected,
  isCompact,
}: HandleProps): ReactElement {
  const palette = useChartPalette();
  return (
    <>
      {isSelected && <Circle cx={x} cy={y} r={21} fill={palette.pinRing} fillOpacity={0.3} />}
      <Circle
        cx={x}
        cy={y}
        r={isCompact ? 3.5 : HANDLE_RADIUS}
        fill={isSelected ? palette.pinPill : palette.selectedPill}
        stroke={palette.pinRing}
        strokeWidth={2}
      />
      {!isCompact && (
        <ChartText x={x} y={y} fill={palette.pillText}>
          {String(vertexNumber)}
        </ChartText>
      )}
    </>
  );
});

/** Above the finger, or beside it when there is no room above. */
function Readout({
  vertex,
  projection,
}: {
  vertex: SkyPoint;
  projection: ChartProjection;
}): ReactElement {
  const palette = useChartPalette();
  const handle = projection.projectPoint(vertex.azDeg, vertex.elDeg);
  const y = Math.max(4, handle.y - READOUT.lift);
  const maxRight =
    projection.width - (y < VIEW_SWITCH_SIZE.height ? VIEW_SWITCH_SIZE.width : 0) - 4;
  const sideShift = handle.x > projection.width / 3 ? -READOUT.width : READOUT.width;
  const centerX = handle.x + (handle.y < READOUT.lift ? sideShift * 0.8 : 0);
  const x = clamp(centerX - READOUT.width / 2, 4, maxRight - READOUT.width);

  return (
    <>
      <Rect
        x={x}
        y={y}
        width={READOUT.width}
        height={READOUT.height}
        rx={READOUT.height / 2}
        fill={palette.selectedPill}
      />
      <ChartText
        x={x + READOUT.width / 2}
        y={y + READOUT.height / 2}
        fill={palette.pillText}
        fontSize={13}
      >
        {`${formatAzimuth(vertex.azDeg)} · ${formatAngle(vertex.elDeg)}`}
      </ChartText>
    </>
  );
}

/** The outline being edited, with a numbered handle on each vertex. */
export function VertexLayer({
  outline,
  selectedIndex,
  isDragging,
  projection,
}: VertexLayerProps): ReactElement {
  const palette = useChartPalette();
  const clipId = useId();
  const { strokePath } = buildObstructionPaths(buildOutlineEdges([outline]), projection);
  const points = outline.vertices.map(({ azDeg, elDeg }) => projection.projectPoint(azDeg, elDeg));
  const isCrowded = (point: ScreenPoint, index: number): boolean =>
    [points[index - 1], points[index + 1]].some(
      (neighbor) =>
        neighbor && Math.hypot(neighbor.x - point.x, neighbor.y - point.y) < 2 * HANDLE_RADIUS,
    );

  return (
    <>
      <ClipPath id={clipId}>
        <Rect width={projection.width} height={projection.height} />
      </ClipPath>
      <Path
        d={strokePath}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={palette.pinRing}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {points.map(
        (point, index) =>
          isOnScreen(point, projection) && (
            <Handle
              key={index}
              {...point}
              vertexNumber={index + 1}
              isSelected={index === selectedIndex}
              isCompact={index !== selectedIndex && isCrowded(point, index)}
            />
          ),
      )}
      {isDragging && selectedIndex !== null && (
        <Readout vertex={outline.vertices[selectedIndex]} projection={projection} />
      )}
    </>
  );
}
