import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';

import type { ChartPalette } from '@/styles/chartPalettes';
import { layout } from '@/styles/layout';

export const SkyBackground = memo(function SkyBackground({
  palette,
}: {
  palette: ChartPalette;
}): ReactElement {
  return <LinearGradient colors={palette.sky} style={layout.overlay} />;
});
