import { DARK_TOKENS, LIGHT_TOKENS } from './colorTokens';

import type { ChartStatus } from '@/types/slot';

export interface ChartPalette {
  /** Top to bottom. */
  sky: readonly [string, string];
  /** Darkens the lower part of a picture, under its title. */
  titleScrim: readonly [string, string];
  grid: string;
  line: string;
  text: string;
  axis: string;
  control: string;
  highlight: string;
  obstructionFill: string;
  obstructionStroke: string;
  markers: Record<ChartStatus, { fill: string; stroke: string }>;
  pinRing: string;
  pinPill: string;
  selectedPill: string;
  pillText: string;
}

const MARKER_OUTLINE = '#062B5C';

export const LIGHT_CHART_PALETTE: ChartPalette = {
  sky: ['#062B5C', '#2A79C6'],
  titleScrim: ['rgba(6, 20, 38, 0)', 'rgba(6, 20, 38, 0.8)'],
  grid: 'rgba(255, 255, 255, 0.13)',
  line: '#FFFFFF',
  text: '#FFFFFF',
  axis: '#0B1626',
  control: 'rgba(6, 20, 38, 0.72)',
  highlight: 'rgba(255, 255, 255, 0.16)',
  obstructionFill: 'rgba(9, 20, 36, 0.84)',
  obstructionStroke: '#A9C3DD',
  markers: {
    clear: { fill: DARK_TOKENS.clear, stroke: MARKER_OUTLINE },
    marginal: { fill: DARK_TOKENS.marginal, stroke: MARKER_OUTLINE },
    blocked: { fill: MARKER_OUTLINE, stroke: DARK_TOKENS.blocked },
  },
  pinRing: LIGHT_TOKENS.accent,
  pinPill: LIGHT_TOKENS.accent,
  selectedPill: '#FFFFFF',
  pillText: LIGHT_TOKENS.onAccent,
};

export const DARK_CHART_PALETTE: ChartPalette = {
  ...LIGHT_CHART_PALETTE,
  sky: ['#061426', '#16406F'],
  obstructionFill: 'rgba(3, 8, 16, 0.8)',
};

/** Over the camera, the obstruction is translucent so that it can be compared with the real one. */
export const CAMERA_CHART_PALETTE: ChartPalette = {
  ...LIGHT_CHART_PALETTE,
  obstructionFill: 'rgba(198, 40, 40, 0.3)',
  obstructionStroke: DARK_TOKENS.blocked,
};

/** Statuses differ in shape and lightness as well as hue, so they survive a monochrome printer. */
export const PAPER_CHART_PALETTE: ChartPalette = {
  ...LIGHT_CHART_PALETTE,
  sky: ['#FFFFFF', '#FFFFFF'],
  grid: '#E1E8EE',
  line: LIGHT_TOKENS.secondaryText,
  text: LIGHT_TOKENS.text,
  axis: LIGHT_TOKENS.tile,
  obstructionFill: 'rgba(76, 93, 107, 0.24)',
  obstructionStroke: LIGHT_TOKENS.secondaryText,
  markers: {
    clear: { fill: LIGHT_TOKENS.clear, stroke: '#FFFFFF' },
    marginal: { fill: DARK_TOKENS.marginal, stroke: LIGHT_TOKENS.text },
    blocked: { fill: '#FFFFFF', stroke: LIGHT_TOKENS.blocked },
  },
  pinRing: LIGHT_TOKENS.heading,
  pinPill: LIGHT_TOKENS.heading,
  pillText: '#FFFFFF',
};
