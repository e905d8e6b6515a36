import { useState, type ReactElement } from 'react';
import { Callout, ConfirmationModal, IconBox, ListRow } from '@/components/shared';
import { useDeleteAccount } from '@/hooks/useAccount';
import { useUser } from '@/hooks/useUser';
import { colors } from '@/theme';
import { getErrorMessage } from '@/utils/errorMessages';

export function DeleteAccountRow(): ReactElement {
  const deleteAccount = useDeleteAccount();
  const isPro = useUser().data?.isPro;
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deleteAccount.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        title="Delete account"
        titleColor={colors.danger}
        leading={<IconBox icon="trash-can-outline" tone="danger" />}
        onPress={openConfirmation}
      />
      <ConfirmationModal
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
        title="Delete your account?"
        message="Your bikes, scans, guides and repairs will all be deleted. You can’t undo this."
        confirmLabel="Delete everything"
        isPending={deleteAccount.isPending}
        error={deleteAccount.error && getErrorMessage(deleteAccount.error)}
        onConfirm={() => deleteAccount.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        <Callout
          tone={isPro ? 'watch' : 'neutral'}
          icon="credit-card-outline"
          message={
            isPro
              ? 'The store keeps billing you for Pro until you cancel it under Manage subscription.'
              : 'If you have a subscription, the store keeps billing you until you cancel it there.'
          }
        />
      </ConfirmationModal>
    </>
  );
}
