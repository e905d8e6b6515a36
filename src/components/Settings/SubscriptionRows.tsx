import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import {
  getRestoreErrorNotice,
  NOTHING_TO_RESTORE_NOTICE,
} from '@/components/Paywall/billingNotices';
import { Divider, Icon, IconBox, ListRow, Spinner } from '@/components/shared';
import { useRestorePurchase } from '@/hooks/useBilling';
import { useServices } from '@/hooks/useServices';
import { colors } from '@/theme';

function showRestoreResult(isPro: boolean): void {
  const { title, message } = NOTHING_TO_RESTORE_NOTICE;
  if (isPro) Toast.show({ type: 'success', text1: 'Pro is restored' });
  else Toast.show({ type: 'info', text1: title, text2: message });
}

function showRestoreError(error: Error): void {
  const { title, message } = getRestoreErrorNotice(error);
  Toast.show({ type: 'error', text1: title, text2: message });
}

function showStoreError(): void {
  Toast.show({
    type: 'error',
    text1: 'The store didn’t open',
    text2: 'Open it yourself and go to Subscriptions.',
  });
}

export function SubscriptionRows(): ReactElement {
  const { systemSettings } = useServices();
  const restorePurchase = useRestorePurchase();

  return (
    <>
      <ListRow
        title="Manage subscription"
        role="link"
        leading={<IconBox icon="credit-card-outline" />}
        trailing={<Icon name="open-in-new" size={18} color={colors.textSecondary} />}
        onPress={() => void systemSettings.openSubscriptionSettings().catch(showStoreError)}
      />
      <Divider isInset />
      <ListRow
        title="Restore purchase"
        leading={<IconBox icon="restore" />}
        trailing={restorePurchase.isPending && <Spinner label="Restoring" />}
        isDisabled={restorePurchase.isPending}
        onPress={() =>
          restorePurchase.mutate(undefined, {
            onSuccess: showRestoreResult,
            onError: showRestoreError,
          })
        }
      />
    </>
  );
}
