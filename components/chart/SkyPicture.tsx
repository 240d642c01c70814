import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { ArcLayer } from './ArcLayer';
import { MarkerLayer } from './MarkerLayer';
import { ObstructionLayer } from './ObstructionLayer';
import { SkyBackground } from './SkyBackground';

import { useChartPalette } from '@/context/ColorTokensContext';
import type { ChartProjection } from '@/geometry/chartProjection';
import { type ChartScene, projectSlots } from '@/geometry/chartScene';
import { buildObstructionPaths } from '@/geometry/obstructionPaths';

interface SkyPictureProps {
  scene: ChartScene;
  projection: ChartProjection;
  hidesMarkers?: boolean;
  selectedSlotId?: string;
}

const MARKER_RADIUS = 3;

/** A small chart without axes or labels. */
export const SkyPicture = memo(function SkyPicture(props: SkyPictureProps): ReactElement {
  const { scene, projection, hidesMarkers, selectedSlotId } = props;
  const palette = useChartPalette();
  const markers = hidesMarkers ? [] : projectSlots(scene.slots, projection);

  return (
    <View aria-hidden testID="sky-picture">
      <SkyBackground palette={palette} />
      <View>
        <Svg width={projection.width} height={projection.height}>
          <ObstructionLayer
            paths={buildObstructionPaths(scene.edges, projection)}
            palette={palette}
          />
          <ArcLayer arc={scene.arc} projection={projection} palette={palette} />
          <MarkerLayer
            markers={markers}
            radius={MARKER_RADIUS}
            palette={palette}
            selectedSlotId={selectedSlotId}
          />
        </Svg>
      </View>
    </View>
  );
});
