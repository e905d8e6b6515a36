import { useState, type ReactElement } from 'react';
import { ConfirmationModal, IconBox, ListRow } from '@/components/shared';
import { useSignOut } from '@/hooks/useAccount';

export function SignOutRow(): ReactElement {
  const { dataLossWarning, signOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title="Sign out"
        leading={<IconBox icon="logout" />}
        onPress={() => (dataLossWarning ? setIsConfirming(true) : void signOut())}
      />
      <ConfirmationModal
        isVisible={isConfirming}
        isDestructive
        icon="cloud-off-outline"
        title="Sign out?"
        message={dataLossWarning ?? 'Everything has been sent now, so nothing will be lost.'}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={() => void signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
