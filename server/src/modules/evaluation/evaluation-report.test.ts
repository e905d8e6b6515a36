import { expect, it } from 'vitest';
import { formatEvaluationReport } from './evaluation-report.js';

function createEvaluation(label, outcome, latencyMs: number | null = 1000) {
  return { label, outcome, latencyMs };
}

it('counts each result in the row of its label', () => {
  const report = formatEvaluationReport([
    createEvaluation('watch', 'good'),
    createEvaluation('watch', 'danger'),
    createEvaluation('watch', 'danger'),
    createEvaluation('watch', 'model_unavailable', null),
  ]);

  expect(report).toMatch(/^ +good +watch +danger +unrecognised +error$/m);
  expect(report).toMatch(/^watch +1 +0 +2 +0 +1$/m);
});

it('counts danger rated good or watch as missed, among danger photos that got a level', () => {
  const outcomes = [
    'good',
    'watch',
    'danger',
    'danger',
    'danger',
    'unrecognised',
    'model_unavailable',
  ];

  const report = formatEvaluationReport(
    outcomes.map((outcome) => createEvaluation('danger', outcome)),
  );

  expect(report).toMatch(/Missed danger: +2 of 5 \(40\.0%\)/);
});

it('gives no missed-danger rate when no photo is labelled danger', () => {
  expect(formatEvaluationReport([createEvaluation('good', 'good')])).toMatch(
    /Missed danger: +not measured/,
  );
});

it('counts invalid replies among the replies that arrived', () => {
  const report = formatEvaluationReport([
    createEvaluation('good', 'good'),
    createEvaluation('good', 'invalid_model_response', null),
    createEvaluation('good', 'model_unavailable', null),
  ]);

  expect(report).toMatch(/Invalid replies: +1 of 2 \(50\.0%\)/);
});

it('reports nearest-rank latency percentiles', () => {
  const evaluations = Array.from({ length: 20 }, (_, index) =>
    createEvaluation('good', 'good', (20 - index) * 1000),
  );

  expect(formatEvaluationReport(evaluations)).toContain(
    'median 10.0 s, p95 19.0 s, maximum 20.0 s',
  );
});
