import type { Tone } from '@/theme';
import { WEAR_LEVEL_LABELS } from '@/utils/labels';
import type { PartStatus } from '@/utils/partConditions';

export const PART_STATUS_STYLES: Record<PartStatus, { label: string; tone: Tone }> = {
  danger: { label: WEAR_LEVEL_LABELS.danger, tone: 'danger' },
  watch: { label: WEAR_LEVEL_LABELS.watch, tone: 'watch' },
  good: { label: WEAR_LEVEL_LABELS.good, tone: 'good' },
  new: { label: 'New', tone: 'good' },
  unchecked: { label: 'Not checked', tone: 'neutral' },
};
