import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  AppBar,
  Button,
  FieldMessage,
  FormContent,
  IconBox,
  PageHeading,
  Screen,
} from '@/components/shared';
import { useRequestSignInLink } from '@/hooks/useAuth';
import type { RootScreenProps } from '@/types/navigation';
import { getEmailError, getRejectedEmailError, normaliseEmail } from '@/utils/credentials';
import { getErrorMessage } from '@/utils/errorMessages';
import { EmailField } from './EmailField';
import { LinkSentView } from './LinkSentView';

export function SignInLinkScreen({
  navigation,
  route,
}: RootScreenProps<'SignInLink'>): ReactElement {
  const [email, setEmail] = useState(route.params.email ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const requestLink = useRequestSignInLink();
  const inputError = getEmailError(email);
  const rejectedEmailError = getRejectedEmailError(requestLink.error);

  function submit(): void {
    setIsSubmitted(true);
    if (inputError || requestLink.isPending) return;
    Keyboard.dismiss();
    requestLink.mutate(normaliseEmail(email), {
      onSuccess: () => navigation.setParams({ isSent: true }),
    });
  }

  return (
    <Screen hasGradient header={<AppBar isBorderless onBack={navigation.goBack} />}>
      {route.params.isSent ? (
        <LinkSentView
          email={normaliseEmail(email)}
          onChangeEmail={() => navigation.setParams({ isSent: false })}
        />
      ) : (
        <FormContent>
          <IconBox icon="email-fast-outline" size={56} hasGlow />
          <PageHeading
            title="Sign in with a link"
            message="No password needed. If you forgot yours, you can set a new one in Settings afterwards."
          />
          <EmailField
            value={email}
            error={isSubmitted ? (inputError ?? rejectedEmailError) : null}
            returnKeyType="send"
            onChangeText={(text) => {
              setEmail(text);
              if (requestLink.isError) requestLink.reset();
            }}
            onSubmitEditing={submit}
          />
          {requestLink.isError && !rejectedEmailError && (
            <FieldMessage error={getErrorMessage(requestLink.error)} />
          )}
          <Button label="Send link" isPending={requestLink.isPending} onPress={submit} />
        </FormContent>
      )}
    </Screen>
  );
}
