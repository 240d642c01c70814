import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlignProps } from './alignProps';

import { SkyPicture } from '@/components/chart/SkyPicture';
import { Card } from '@/components/common/Card';
import { useChartPalette } from '@/context/ColorTokensContext';
import { type ChartProjection, createChartProjection } from '@/geometry/chartProjection';
import { createSceneWithPins, fitScene } from '@/geometry/chartScene';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useAlignState } from '@/hooks/useStoreState';
import { selectHeadingDeg } from '@/stores/alignStore';

const PLOT_SIZE = { height: 92, paddingTop: 10 };

function HeadingCursor({ projection }: { projection: ChartProjection }): ReactElement | null {
  const palette = useChartPalette();
  const x = useAlignState((state) => {
    const headingDeg = selectHeadingDeg(state);
    return headingDeg === null ? null : Math.round(projection.projectPoint(headingDeg, 0).x);
  });
  if (x === null) return null;
  return (
    <View
      style={[styles.cursor, { backgroundColor: palette.line, transform: [{ translateX: x }] }]}
    />
  );
}

/** The arc with the current heading as a cursor. Only the cursor renders with the heading. */
export function HeadingChart({ plan, target }: Omit<AlignProps, 'field'>): ReactElement | null {
  const width = useContentWidth();
  if (!plan.hasView) return null;

  const scene = createSceneWithPins(plan);
  const projection = createChartProjection(fitScene(scene), { ...PLOT_SIZE, width });
  return (
    <Card isFlush>
      <SkyPicture scene={scene} projection={projection} selectedSlotId={target.slotId} />
      <HeadingCursor projection={projection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2 },
});
