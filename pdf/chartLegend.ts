import { CHART_STATUSES, STATUS_LABELS } from '@/constants/statuses';
import { buildCirclesPath, buildMarkersPath } from '@/geometry/svgPaths';
import { PAPER_CHART_PALETTE } from '@/styles/chartPalettes';

/** A symbol in a 16 by 16 view box. */
export interface LegendEntry {
  label: string;
  path: string;
  fill: string;
  stroke: string;
  dashPattern: string;
}

export function buildLegendEntries(): LegendEntry[] {
  const palette = PAPER_CHART_PALETTE;
  const centers = [{ x: 8, y: 8 }];
  const plainSymbol = { fill: 'none', stroke: palette.line, dashPattern: 'none' };
  return [
    ...CHART_STATUSES.map((status) => ({
      ...plainSymbol,
      ...palette.markers[status],
      label: STATUS_LABELS[status],
      path: buildMarkersPath(status, centers, 4.5),
    })),
    {
      ...plainSymbol,
      label: 'Pinned',
      path: buildCirclesPath(centers, 7),
      stroke: palette.pinRing,
    },
    {
      ...plainSymbol,
      label: 'Obstruction',
      path: 'M1 15V7L8 2L15 7V15Z',
      fill: palette.obstructionFill,
      stroke: palette.obstructionStroke,
    },
    { ...plainSymbol, label: 'Min. elevation', path: 'M0 8H16', dashPattern: '3 3' },
  ];
}
