import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { CHART_STATUSES } from '@/constants/statuses';
import type { SlotMarker } from '@/geometry/chartScene';
import { buildCirclesPath, buildMarkersPath } from '@/geometry/svgPaths';
import type { ChartPalette } from '@/styles/chartPalettes';

interface MarkerLayerProps {
  markers: readonly SlotMarker[];
  radius: number;
  palette: ChartPalette;
  selectedSlotId?: string | null;
}

/** A status marker for each slot, ringed if the slot is pinned or selected. */
export function MarkerLayer({
  markers,
  radius,
  palette,
  selectedSlotId,
}: MarkerLayerProps): ReactElement {
  const pinnedMarkers = markers.filter(({ planned }) => planned.isPinned);
  const selectedMarkers = markers.filter(({ planned }) => planned.slotId === selectedSlotId);
  const lineWidth = radius / 2.4;

  return (
    <>
      {CHART_STATUSES.map((status) => {
        const centers = markers.filter(({ planned }) => planned.status === status);
        if (centers.length === 0) return null;
        // All outlines go under all fills, so markers 0.1° apart merge and do not cross-hatch.
        const { fill, stroke } = palette.markers[status];
        const outlineWidth = status === 'blocked' ? lineWidth : lineWidth / 2;
        return (
          <Fragment key={status}>
            <Path d={buildMarkersPath(status, centers, radius)} fill={stroke} />
            <Path d={buildMarkersPath(status, centers, radius - outlineWidth)} fill={fill} />
          </Fragment>
        );
      })}
      {pinnedMarkers.length > 0 && (
        <Path
          d={buildCirclesPath(pinnedMarkers, radius * 1.8)}
          fill="none"
          stroke={palette.pinRing}
          strokeWidth={lineWidth}
        />
      )}
      {selectedMarkers.length > 0 && (
        <Path
          d={buildCirclesPath(selectedMarkers, radius * 2.6)}
          fill="none"
          stroke={palette.selectedPill}
          strokeWidth={lineWidth}
        />
      )}
    </>
  );
}
