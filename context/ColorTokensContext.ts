import { createContext, use } from 'react';

import { type ChartPalette, DARK_CHART_PALETTE, LIGHT_CHART_PALETTE } from '@/styles/chartPalettes';
import { type ColorTokens, LIGHT_TOKENS } from '@/styles/colorTokens';

export const ColorTokensContext = createContext<ColorTokens>(LIGHT_TOKENS);

export function useColorTokens(): ColorTokens {
  return use(ColorTokensContext);
}

export function useChartPalette(): ChartPalette {
  return useColorTokens().scheme === 'dark' ? DARK_CHART_PALETTE : LIGHT_CHART_PALETTE;
}
