import type { ReactElement } from 'react';
import { Callout, ConfirmationModal } from '@/components/shared';
import { useSignOut } from '@/hooks/useAccount';
import { useActiveSession } from '@/hooks/useActiveSession';
import type { LinkAuthResponse } from '@/types/api';

interface SwitchAccountModalProps {
  auth: LinkAuthResponse;
  onCancel: () => void;
}

/** Confirming signs out. `useSignInLink` then starts the session of `auth`. */
export function SwitchAccountModal({ auth, onCancel }: SwitchAccountModalProps): ReactElement {
  const { email } = useActiveSession();
  const { dataLossWarning, signOut } = useSignOut();

  return (
    <ConfirmationModal
      isVisible
      isAnimated={false}
      icon="account-switch-outline"
      title="Switch account?"
      message={`This link is for ${auth.user.email}. Switching signs you out of ${email}.`}
      confirmLabel="Switch account"
      onConfirm={() => void signOut()}
      onCancel={onCancel}
    >
      {dataLossWarning && <Callout tone="watch" message={dataLossWarning} />}
      {auth.passwordRevoked && (
        <Callout
          tone="neutral"
          message="Opening the link removed that account’s old password. You can set a new one after switching."
        />
      )}
    </ConfirmationModal>
  );
}
