import type { ChartStatus, SlotStatus } from '@/types/slot';

export const CHART_STATUSES: ChartStatus[] = ['clear', 'marginal', 'blocked'];

export const STATUS_LABELS: Record<SlotStatus, string> = {
  clear: 'Clear',
  marginal: 'Marginal',
  blocked: 'Blocked',
  belowHorizon: 'Below horizon',
};
