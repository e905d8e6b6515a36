import { useCallback } from 'react';
import Toast from 'react-native-toast-message';
import { useShallow } from 'zustand/react/shallow';
import { addUnsyncedChange, useUnsyncedChangesStore } from '@/stores/unsyncedChangesStore';
import type { Change, UnsyncedChange } from '@/types/unsyncedChange';
import { getErrorCodeMessage } from '@/utils/errorMessages';
import { useActiveSession } from './useActiveSession';

export function useUnsyncedChanges(): UnsyncedChange[] {
  const { userId } = useActiveSession();
  return useUnsyncedChangesStore(
    useShallow(({ changes }) => changes.filter((change) => change.userId === userId)),
  );
}

/** Returns a stable function that applies a change at once and sends it when there is a connection. */
export function useApplyChange(): (change: Change) => void {
  const { userId, syncNow } = useActiveSession();
  return useCallback(
    (change) => {
      addUnsyncedChange({ ...change, userId }).catch(() =>
        Toast.show({
          type: 'error',
          text1: 'Not saved on this phone',
          text2: getErrorCodeMessage('storage_full'),
        }),
      );
      syncNow();
    },
    [userId, syncNow],
  );
}
