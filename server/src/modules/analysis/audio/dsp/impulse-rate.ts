import type { Click, ClickDetection } from './clicks.js';
import { getMedian, getNeighbourhood, getSum } from './statistics.js';

/** Intervals are compared with their neighbours, because a wheel spun by hand slows down. */
const NEIGHBOUR_RADIUS = 4;
const MAX_LOCAL_DEVIATION = 0.18;
/** Bounds that drift, so that a run of missed clicks does not pass as a slower rhythm. */
const MAX_OVERALL_DEVIATION = 0.45;
/** Nothing on a bike repeats more slowly than the chain loop, about once in 3 s. */
const MAX_INTERVAL_SEC = 4;
const MIN_REGULAR_SHARE = 0.7;
const PROMINENCE_THRESHOLDS = [0, 5, 15, 50];

/** Reciprocal of the mean inter-onset interval, leaving out those around a missed or extra click. */
function findRegularRateHz(clicks: Click[], minIntervalCount: number): number | null {
  if (clicks.length <= minIntervalCount) return null;

  const intervalsSec = Float64Array.from(
    clicks.slice(1),
    (click, index) => click.timeSec - (clicks[index]?.timeSec ?? 0),
  );
  const medianIntervalSec = getMedian(intervalsSec);
  if (medianIntervalSec > MAX_INTERVAL_SEC) return null;

  const regularIntervalsSec = intervalsSec.filter((intervalSec, index) => {
    const localMedianSec = getMedian(getNeighbourhood(intervalsSec, index, NEIGHBOUR_RADIUS));
    return (
      Math.abs(intervalSec / localMedianSec - 1) <= MAX_LOCAL_DEVIATION &&
      Math.abs(intervalSec / medianIntervalSec - 1) <= MAX_OVERALL_DEVIATION
    );
  });

  const requiredCount = Math.max(minIntervalCount, MIN_REGULAR_SHARE * intervalsSec.length);
  if (regularIntervalsSec.length < requiredCount) return null;
  return regularIntervalsSec.length / getSum(regularIntervalsSec);
}

/**
 * Repetition rate of the clicks, or null when they have no rhythm. All clicks are tried first, so
 * that alternating loud and soft clicks do not give half the rate; then only the stronger ones, so
 * that faint rattles between them do not hide it.
 */
export function findImpulseRateHz({ clicks, isImpulsive }: ClickDetection): number | null {
  const minIntervalCount = isImpulsive ? 2 : 3;
  for (const [attemptIndex, threshold] of PROMINENCE_THRESHOLDS.entries()) {
    const selectedClicks = clicks.filter((click) => click.prominence >= threshold);
    // Each attempt is another chance of a coincidence, so each needs one more interval.
    const rateHz = findRegularRateHz(selectedClicks, minIntervalCount + attemptIndex);
    if (rateHz !== null) return rateHz;
  }
  return null;
}
