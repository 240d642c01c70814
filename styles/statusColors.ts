import type { SlotStatus } from '@/types/slot';

import type { ColorName } from './colorTokens';

export const STATUS_COLORS: Record<SlotStatus, { foreground: ColorName; background: ColorName }> = {
  clear: { foreground: 'clear', background: 'clearTint' },
  marginal: { foreground: 'marginal', background: 'marginalTint' },
  blocked: { foreground: 'blocked', background: 'blockedTint' },
  belowHorizon: { foreground: 'secondaryText', background: 'tile' },
};
