import type { EvaluationOutcome, PhotoEvaluation } from './evaluate-photo.js';
import { type Label, LABELS } from './labelled-photos.js';
import { getPercentile } from './percentile.js';

const COLUMN_WIDTH = 14;
const ERROR_OUTCOMES: EvaluationOutcome[] = [
  'invalid_model_response',
  'model_unavailable',
  'file_refused',
];

export type LabelledEvaluation = PhotoEvaluation & { label: Label };

function countOutcomes(
  evaluations: LabelledEvaluation[],
  outcomes: readonly EvaluationOutcome[],
): number {
  return evaluations.filter(({ outcome }) => outcomes.includes(outcome)).length;
}

function formatShare(count: number, totalCount: number): string {
  if (totalCount === 0) return 'not measured';
  return `${count} of ${totalCount} (${((100 * count) / totalCount).toFixed(1)}%)`;
}

function formatRow(heading: string, cells: (string | number)[]): string {
  return (
    heading.padEnd(COLUMN_WIDTH) + cells.map((cell) => `${cell}`.padStart(COLUMN_WIDTH)).join('')
  );
}

function formatConfusionMatrix(evaluations: LabelledEvaluation[]): string[] {
  const rows = LABELS.map((label) => {
    const labelEvaluations = evaluations.filter((evaluation) => evaluation.label === label);
    const counts = LABELS.map((outcome) => countOutcomes(labelEvaluations, [outcome]));
    return formatRow(label, [...counts, countOutcomes(labelEvaluations, ERROR_OUTCOMES)]);
  });
  return [
    'Confusion matrix (rows: label; columns: result)',
    formatRow('', [...LABELS, 'error']),
    ...rows,
  ];
}

function formatLatency(evaluations: LabelledEvaluation[]): string {
  const latenciesMs = evaluations.flatMap(({ latencyMs }) => latencyMs ?? []);
  if (latenciesMs.length === 0) return 'not measured';

  const formatPercentile = (percent: number): string =>
    `${(getPercentile(latenciesMs, percent) / 1000).toFixed(1)} s`;
  return `median ${formatPercentile(50)}, p95 ${formatPercentile(95)}, maximum ${formatPercentile(100)}`;
}

export function formatEvaluationReport(evaluations: LabelledEvaluation[]): string {
  const correctCount = evaluations.filter(({ label, outcome }) => label === outcome).length;
  const dangerEvaluations = evaluations.filter(({ label }) => label === 'danger');
  const missedCount = countOutcomes(dangerEvaluations, ['good', 'watch']);
  const invalidCount = countOutcomes(evaluations, ['invalid_model_response']);
  const validCount = evaluations.filter(({ latencyMs }) => latencyMs !== null).length;

  return [
    ...formatConfusionMatrix(evaluations),
    '',
    `Correct results:  ${formatShare(correctCount, countOutcomes(evaluations, LABELS))}`,
    `Missed danger:    ${formatShare(missedCount, missedCount + countOutcomes(dangerEvaluations, ['danger']))}`,
    `Invalid replies:  ${formatShare(invalidCount, invalidCount + validCount)}`,
    `Failed requests:  ${countOutcomes(evaluations, ['model_unavailable'])}`,
    `Refused files:    ${countOutcomes(evaluations, ['file_refused'])}`,
    `Latency:          ${formatLatency(evaluations)}`,
  ].join('\n');
}
