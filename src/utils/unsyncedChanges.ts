import type { Guide, ServiceRecord } from '@/types/api';
import type { Change } from '@/types/unsyncedChange';
import { sortNewestFirst } from './sorting';

/** Never before the step's last change, which would otherwise win on a phone whose clock is behind. */
export function getStepChangeTime(lastUpdatedAt: string | null): string {
  const now = new Date().toISOString();
  return lastUpdatedAt && lastUpdatedAt > now ? lastUpdatedAt : now;
}

/** The guide with each unsynced completion that the server will accept: none older than its step. */
export function applyStepChanges(guide: Guide, changes: readonly Change[]): Guide {
  const stepChanges = changes.filter((change) => change.type === 'step_completion');
  const steps = guide.steps.map((step) => {
    const change = stepChanges.find(({ stepId }) => stepId === step.id);
    const isApplicable = change && change.updatedAt >= (step.updatedAt ?? '');
    return isApplicable ? { ...step, done: change.done, updatedAt: change.updatedAt } : step;
  });
  return { ...guide, steps };
}

/** The records with the unsynced creations and deletions, newest first. */
export function applyServiceRecordChanges(
  records: readonly ServiceRecord[],
  changes: readonly Change[],
): ServiceRecord[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const change of changes) {
    if (change.type === 'create_service_record') recordsById.set(change.record.id, change.record);
    if (change.type === 'delete_service_record') recordsById.delete(change.recordId);
  }
  return sortNewestFirst([...recordsById.values()], (record) => record.performedAt);
}
