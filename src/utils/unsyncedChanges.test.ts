import { buildGuide, buildServiceRecord, getDateDaysAgo } from '@test/factories';
import { applyServiceRecordChanges, applyStepChanges } from './unsyncedChanges';

function buildGuideWithStep(stepOverrides) {
  const guide = buildGuide();
  return { ...guide, steps: [{ ...guide.steps[0], ...stepOverrides }] };
}

function buildStepChange(guide, updatedAt) {
  return {
    type: 'step_completion',
    guideId: guide.id,
    stepId: guide.steps[0].id,
    done: true,
    updatedAt,
  };
}

describe('applyStepChanges', () => {
  it('keeps an unsynced completion over a refetched step that is older', () => {
    const guide = buildGuideWithStep({ done: false, updatedAt: getDateDaysAgo(2) });

    const { steps } = applyStepChanges(guide, [buildStepChange(guide, getDateDaysAgo(1))]);

    expect(steps[0].done).toBe(true);
  });

  it('prefers a newer completion from a second phone to an older unsynced one', () => {
    const guide = buildGuideWithStep({ done: false, updatedAt: getDateDaysAgo(1) });

    const { steps } = applyStepChanges(guide, [buildStepChange(guide, getDateDaysAgo(2))]);

    expect(steps[0].done).toBe(false);
  });

  it('ignores the completions of a replaced guide', () => {
    const guide = buildGuide({ version: 2 });

    expect(applyStepChanges(guide, [buildStepChange(buildGuide(), getDateDaysAgo(0))])).toEqual(
      guide,
    );
  });
});

describe('applyServiceRecordChanges', () => {
  it('lists a record once when it is both unsynced and on the server', () => {
    const record = buildServiceRecord();

    expect(
      applyServiceRecordChanges([record], [{ type: 'create_service_record', record }]),
    ).toEqual([record]);
  });

  it('hides a record whose deletion is unsynced', () => {
    const record = buildServiceRecord();

    expect(
      applyServiceRecordChanges([record], [{ type: 'delete_service_record', recordId: record.id }]),
    ).toEqual([]);
  });
});
