import type { ReactElement } from 'react';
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
  const lineWidth = radius / 2.2;

  return (
    <>
      {CHART_STATUSES.map((status) => {
        const centers = markers.filter(({ planned }) => planned.status === status);
        const isHollow = status === 'blocked';
        return centers.length === 0 ? null : (
          <Path
            key={status}
            d={buildMarkersPath(status, centers, isHollow ? radius - lineWidth / 2 : radius)}
            strokeWidth={isHollow ? lineWidth : lineWidth / 2}
            {...palette.markers[status]}
          />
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
