import type { Tone } from '@/theme';
import type { PartStatus } from '@/utils/partConditions';

export const PART_STATUS_TONES: Record<PartStatus, Tone> = {
  danger: 'danger',
  watch: 'watch',
  good: 'good',
  new: 'good',
  unchecked: 'neutral',
};
