import type { UnsyncedChange } from '@/types/unsyncedChange';
import { createPersistedStore } from './createPersistedStore';

/** Holds the changes of every user, oldest first: they outlive an expired session. */
export const useUnsyncedChangesStore = createPersistedStore<{ changes: UnsyncedChange[] }>(
  'unsynced-changes',
  { changes: [] },
);

function getTargetId(change: UnsyncedChange): string {
  if (change.type === 'step_completion') return change.stepId;
  return change.type === 'create_service_record' ? change.record.id : change.recordId;
}

export function getUnsyncedChanges(): UnsyncedChange[] {
  return useUnsyncedChangesStore.getState().changes;
}

/** The change replaces an earlier one to the same step or record. */
export async function addUnsyncedChange(change: UnsyncedChange): Promise<void> {
  const otherChanges = getUnsyncedChanges().filter(
    (otherChange) => getTargetId(otherChange) !== getTargetId(change),
  );
  await useUnsyncedChangesStore.setState({ changes: [...otherChanges, change] });
}

export async function removeUnsyncedChanges(
  isMatch: (change: UnsyncedChange) => boolean,
): Promise<void> {
  await useUnsyncedChangesStore.setState({
    changes: getUnsyncedChanges().filter((change) => !isMatch(change)),
  });
}
