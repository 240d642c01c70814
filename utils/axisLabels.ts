import { findCompassPoint } from './formatNumbers';
import { estimateTextWidth, LABEL_FONT_SIZE } from './slotLabels';

import type { ChartProjection } from '@/geometry/chartProjection';
import { computeAzimuthTicks, computeElevationTicks, type Tick } from '@/geometry/chartTicks';
import type { Rect } from '@/geometry/labelLayout';

/** The height of the azimuth band under the plot. */
export const AXIS_HEIGHT = 24;

export interface Axes {
  azimuthTicks: Tick[];
  elevationTicks: Tick[];
  azimuthLabels: AxisLabel[];
  elevationLabels: AxisLabel[];
  minElevationY: number;
}

interface AxisLabel {
  key: string;
  text: string;
  rect: Rect;
  isCentered: boolean;
}

const LABEL_HEIGHT = 12;
const LEFT_INSET = 6;

function createElevationLabel(text: string, lineY: number): AxisLabel {
  const width = estimateTextWidth(text, LABEL_FONT_SIZE);
  const rect = { x: LEFT_INSET, y: lineY - LABEL_HEIGHT - 2, width, height: LABEL_HEIGHT };
  return { key: `elevation ${text}`, text, rect, isCentered: false };
}

/** Each label sits above its line. A tick's label yields to that of the minimum elevation. */
function layOutElevationLabels(
  ticks: readonly Tick[],
  minElevationDeg: number,
  projection: ChartProjection,
): AxisLabel[] {
  const minElevationY = projection.getY(minElevationDeg);
  const tickLabels = ticks
    .filter(({ position }) => Math.abs(position - minElevationY) > LABEL_HEIGHT + 2)
    .map(({ valueDeg, position }) => createElevationLabel(`${valueDeg}°`, position));
  return [...tickLabels, createElevationLabel(`min ${minElevationDeg}°`, minElevationY)].filter(
    ({ rect }) => rect.y >= 2 && rect.y + rect.height <= projection.height,
  );
}

/** Labels that would be cut by the chart's border or touch their left neighbor are left out. */
function layOutAzimuthLabels(ticks: readonly Tick[], projection: ChartProjection): AxisLabel[] {
  const labels: AxisLabel[] = [];
  let occupiedX = 0;
  for (const { valueDeg, position } of ticks) {
    const compassPoint = findCompassPoint(valueDeg);
    const text = compassPoint ? `${compassPoint} ${valueDeg}°` : `${valueDeg}°`;
    const width = estimateTextWidth(text, LABEL_FONT_SIZE);
    const x = position - width / 2;
    if (x < occupiedX + 2 || x + width > projection.width - 2) continue;

    const rect = { x, y: projection.height, width, height: AXIS_HEIGHT };
    labels.push({ key: `azimuth ${text}`, text, rect, isCentered: true });
    occupiedX = x + width;
  }
  return labels;
}

/** The parts of the plot that slot labels must avoid. */
export function getReservedAreas(axes: Axes, controlArea: Rect | undefined): Rect[] {
  return axes.elevationLabels.map((label) => label.rect).concat(controlArea ?? []);
}

export function layOutAxes(projection: ChartProjection, minElevationDeg: number): Axes {
  const azimuthTicks = computeAzimuthTicks(projection);
  const elevationTicks = computeElevationTicks(projection);
  return {
    azimuthTicks,
    elevationTicks,
    azimuthLabels: layOutAzimuthLabels(azimuthTicks, projection),
    elevationLabels: layOutElevationLabels(elevationTicks, minElevationDeg, projection),
    minElevationY: projection.getY(minElevationDeg),
  };
}
