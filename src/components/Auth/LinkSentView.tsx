import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { Button, EmptyView, FieldMessage, ScrollContent } from '@/components/shared';
import { useRequestSignInLink } from '@/hooks/useAuth';
import { getErrorMessage } from '@/utils/errorMessages';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@/utils/signInLinks';

interface LinkSentViewProps {
  email: string;
  onChangeEmail: () => void;
}

export function LinkSentView({ email, onChangeEmail }: LinkSentViewProps): ReactElement {
  const requestLink = useRequestSignInLink();

  function resendLink(): void {
    requestLink.mutate(email, {
      onSuccess: () =>
        Toast.show({ type: 'success', text1: 'New link sent', text2: 'Check your spam too.' }),
    });
  }

  return (
    <ScrollContent>
      <EmptyView
        icon="email-check-outline"
        title="Check your e-mail"
        message={`We sent a link to\n${email}\n\nOpen it on this phone.\nIt works once, for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.`}
      >
        <FieldMessage error={requestLink.error && getErrorMessage(requestLink.error)} />
        <Button
          label="Resend link"
          variant="accent-outlined"
          isPending={requestLink.isPending}
          onPress={resendLink}
        />
        <Button label="Use another e-mail" variant="text" onPress={onChangeEmail} />
      </EmptyView>
    </ScrollContent>
  );
}
