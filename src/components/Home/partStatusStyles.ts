import type { Tone } from '@/theme';
import { PART_STATUS_LABELS, type PartStatus } from '@/utils/partConditions';

export const PART_STATUS_STYLES: Record<PartStatus, { label: string; tone: Tone }> = {
  danger: { label: PART_STATUS_LABELS.danger, tone: 'danger' },
  watch: { label: PART_STATUS_LABELS.watch, tone: 'watch' },
  good: { label: PART_STATUS_LABELS.good, tone: 'good' },
  new: { label: PART_STATUS_LABELS.new, tone: 'good' },
  unchecked: { label: PART_STATUS_LABELS.unchecked, tone: 'neutral' },
};
