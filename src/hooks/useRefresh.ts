import { useState } from 'react';
import Toast from 'react-native-toast-message';
import { createAccountQueries, type QueryDefinition } from '@/sync/queries';
import { getErrorMessage } from '@/utils/errorMessages';
import { useActiveSession } from './useActiveSession';

interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Pull to refresh: sends what is queued and fetches the account's data again. */
export function useRefresh(): Refresh {
  const { http, queryClient, syncNow } = useActiveSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchAccountQueries(): Promise<void> {
    const queries: QueryDefinition<unknown>[] = Object.values(createAccountQueries(http));
    setIsRefreshing(true);
    syncNow();
    try {
      await Promise.all(
        queries.map(({ queryKey }) =>
          queryClient.refetchQueries({ queryKey }, { throwOnError: true }),
        ),
      );
    } catch (error) {
      Toast.show({ type: 'error', text1: 'Couldn’t refresh', text2: getErrorMessage(error) });
    }
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh: () => void refetchAccountQueries() };
}
