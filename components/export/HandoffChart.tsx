import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArcChart } from '@/components/chart/ArcChart';
import { createChartProjection } from '@/geometry/chartProjection';
import { createSceneWithPins, fitScene } from '@/geometry/chartScene';
import type { SitePlan } from '@/geometry/sitePlan';
import { useContentWidth } from '@/hooks/useContentWidth';
import { PAPER_CHART_PALETTE } from '@/styles/chartPalettes';
import { CARD_PADDING } from '@/styles/layout';
import { AXIS_HEIGHT } from '@/utils/axisLabels';

const PLOT_SIZE = { width: 420, height: 196, paddingTop: 34 };
/** The capture has the view's own size, so this gives 350 dpi in print on a 2× screen. */
const PRINT_SCALE = 2;
const CAPTURE_SIZE = {
  width: PLOT_SIZE.width * PRINT_SCALE,
  height: (PLOT_SIZE.height + AXIS_HEIGHT) * PRINT_SCALE,
};

/** The chart that is printed. It is laid out large and only displayed small. */
export const HandoffChart = memo(function HandoffChart(props: {
  plan: SitePlan;
  captureRef: Ref<View>;
}): ReactElement {
  const { plan, captureRef } = props;
  const displayScale = (useContentWidth() - 2 * CARD_PADDING) / CAPTURE_SIZE.width;
  const scene = createSceneWithPins(plan);
  const projection = createChartProjection(fitScene(scene), PLOT_SIZE);

  return (
    <View style={[styles.frame, { height: CAPTURE_SIZE.height * displayScale }]}>
      <View collapsable={false} style={[styles.scaled, { transform: [{ scale: displayScale }] }]}>
        <View ref={captureRef} collapsable={false}>
          <ArcChart
            scene={scene}
            projection={projection}
            palette={PAPER_CHART_PALETTE}
            scale={PRINT_SCALE}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  scaled: { ...CAPTURE_SIZE, position: 'absolute', transformOrigin: 'top left' },
});
