import type { Tone } from '@/theme';
import type { PartStatus } from '@/utils/partConditions';

export const PART_STATUS_STYLES: Record<PartStatus, { label: string; tone: Tone }> = {
  danger: { label: 'Danger', tone: 'danger' },
  watch: { label: 'Watch', tone: 'watch' },
  good: { label: 'Good', tone: 'good' },
  new: { label: 'New', tone: 'good' },
  unchecked: { label: 'Not checked', tone: 'neutral' },
};
