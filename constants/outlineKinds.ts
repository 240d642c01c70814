import type { OutlineKind } from '@/types/sky';

export const OUTLINE_KIND_LABELS: Record<OutlineKind, string> = {
  skyline: 'Skyline',
  overhang: 'Overhang',
};
