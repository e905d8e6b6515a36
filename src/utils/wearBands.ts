import type { WearLevel } from '@/types/api';

export const MIN_DANGER_SCORE = 70;
export const MAX_WEAR_SCORE = 100;

/** For drawing only: a scan's `wearLevel` comes from the server. */
export const WEAR_BANDS: { level: WearLevel; minScore: number; maxScore: number }[] = [
  { level: 'good', minScore: 0, maxScore: 39 },
  { level: 'watch', minScore: 40, maxScore: 69 },
  { level: 'danger', minScore: MIN_DANGER_SCORE, maxScore: MAX_WEAR_SCORE },
];
