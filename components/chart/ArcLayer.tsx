import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ArcCurve } from '@/geometry/arcCurve';
import type { ChartProjection } from '@/geometry/chartProjection';
import { buildPolylinePath } from '@/geometry/svgPaths';
import type { ChartPalette } from '@/styles/chartPalettes';
import type { SkyPoint } from '@/types/sky';

interface ArcLayerProps {
  arc: ArcCurve;
  projection: ChartProjection;
  palette: ChartPalette;
}

/** The arc from horizon to horizon: solid inside the arc window, faint outside it. */
export const ArcLayer = memo(function ArcLayer({
  arc,
  projection,
  palette,
}: ArcLayerProps): ReactElement {
  const buildPath = (points: SkyPoint[]): string =>
    buildPolylinePath(points.map((point) => projection.projectPoint(point.azDeg, point.elDeg)));

  return (
    <>
      <Path
        d={buildPath(arc.points)}
        fill="none"
        stroke={palette.line}
        strokeOpacity={0.45}
        strokeDasharray="2 4"
      />
      <Path d={buildPath(arc.windowPoints)} fill="none" stroke={palette.line} strokeWidth={1.5} />
    </>
  );
});
