import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyPicture } from '@/components/chart/SkyPicture';
import { AppText } from '@/components/common/AppText';
import { NO_GEOSTATIONARY_VIEW } from '@/constants/messages';
import { useChartPalette } from '@/context/ColorTokensContext';
import { createChartProjection } from '@/geometry/chartProjection';
import { createChartScene } from '@/geometry/chartScene';
import { fitViewport } from '@/geometry/chartViewport';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useSitePlan } from '@/hooks/useSitePlan';
import { CARD_PADDING } from '@/styles/layout';
import type { Site } from '@/types/site';

const PICTURE_HEIGHT = 112;

/** The site's own arc and skyline, with its name over a gradient. */
export const SitePicture = memo(function SitePicture({ site }: { site: Site }): ReactElement {
  const palette = useChartPalette();
  const width = useContentWidth();
  const plan = useSitePlan(site);
  const scene = createChartScene(plan, plan.nearbySlots);
  const viewport = fitViewport(scene.centerAzDeg, plan.arc.points);
  const projection = createChartProjection(viewport, {
    width,
    height: PICTURE_HEIGHT,
    paddingTop: 12,
  });

  return (
    <View>
      <SkyPicture scene={scene} projection={projection} />
      <LinearGradient colors={palette.titleScrim} style={styles.title}>
        {!plan.hasView && (
          <AppText variant="caption" color="onFill">
            {NO_GEOSTATIONARY_VIEW}
          </AppText>
        )}
        <AppText variant="title" color="onFill" numberOfLines={1}>
          {site.name}
        </AppText>
      </LinearGradient>
    </View>
  );
});

const styles = StyleSheet.create({
  title: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 20,
    paddingBottom: 8,
  },
});
