import { useState } from 'react';
import Toast from 'react-native-toast-message';
import { refetchAccountQueries } from '@/sync/queries';
import { getErrorMessage } from '@/utils/errorMessages';
import { useActiveSession } from './useActiveSession';

interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Pull to refresh: sends what is queued and fetches the account's data again. */
export function useRefresh(): Refresh {
  const { queryClient, syncNow } = useActiveSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshAccount(): Promise<void> {
    setIsRefreshing(true);
    syncNow();
    try {
      await refetchAccountQueries(queryClient);
    } catch (error) {
      Toast.show({ type: 'error', text1: 'Couldn’t refresh', text2: getErrorMessage(error) });
    }
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh: () => void refreshAccount() };
}
