import type { ColorName } from './colorTokens';

import type { SlotStatus } from '@/types/slot';

export const STATUS_COLORS: Record<SlotStatus, { foreground: ColorName; background: ColorName }> = {
  clear: { foreground: 'clear', background: 'clearTint' },
  marginal: { foreground: 'marginal', background: 'marginalTint' },
  blocked: { foreground: 'blocked', background: 'blockedTint' },
  belowHorizon: { foreground: 'secondaryText', background: 'tile' },
};
