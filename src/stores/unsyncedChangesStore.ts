import type { UnsyncedChange } from '@/types/unsyncedChange';
import { createPersistedStore } from './createPersistedStore';

/** Holds the changes of every user, oldest first: they outlive an expired session. */
export const useUnsyncedChangesStore = createPersistedStore<{ changes: UnsyncedChange[] }>(
  'unsynced-changes',
  { changes: [] },
);

function getTargetId(change: UnsyncedChange): string {
  switch (change.type) {
    case 'step_completion':
      return change.stepId;
    case 'create_service_record':
      return change.record.id;
    case 'delete_service_record':
      return change.recordId;
    case 'delete_scan':
      return change.scanId;
  }
}

export function getUnsyncedChanges(): UnsyncedChange[] {
  return useUnsyncedChangesStore.getState().changes;
}

/** The change replaces an earlier one to the same step, record or scan. */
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
