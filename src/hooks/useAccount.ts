import { noop, useMutation, type UseMutationResult } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';
import { changePassword, deleteAccount, type PasswordChange } from '@/api/account';
import { logOut } from '@/api/auth';
import { queryKeys } from '@/sync/queries';
import type { User } from '@/types/api';
import { describeUnsyncedData } from '@/utils/dataLoss';
import { useActiveSession } from './useActiveSession';
import { useQueuedScans } from './useScanQueue';
import { useUnsyncedChanges } from './useUnsyncedChanges';

interface SignOut {
  /** What signing out would lose, or null. */
  dataLossWarning: string | null;
  signOut: () => Promise<void>;
}

export function useSignOut(): SignOut {
  const { http, endAndErase } = useActiveSession();
  const queuedScans = useQueuedScans();
  const changes = useUnsyncedChanges();

  return {
    dataLossWarning: describeUnsyncedData(queuedScans.length, changes.length),
    signOut: () => {
      // Not awaited, so that it works offline. The server then expires the session by itself.
      logOut(http).catch(noop);
      return endAndErase();
    },
  };
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const { http, queryClient } = useActiveSession();
  return useMutation({
    mutationFn: (change) => changePassword(http, change),
    onSuccess: () =>
      queryClient.setQueryData<User>(
        queryKeys.user,
        (user) => user && { ...user, hasPassword: true },
      ),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { http, endAndErase } = useActiveSession();
  return useMutation({
    mutationFn: () => deleteAccount(http),
    onSuccess: async () => {
      await endAndErase();
      Toast.show({ type: 'success', text1: 'Your account is deleted' });
    },
  });
}
