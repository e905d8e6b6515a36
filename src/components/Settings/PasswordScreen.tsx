import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import Toast from 'react-native-toast-message';
import {
  AppBar,
  AppText,
  Button,
  Callout,
  DiscardChangesModal,
  FieldMessage,
  FormContent,
  Screen,
  TextField,
} from '@/components/shared';
import { useChangePassword } from '@/hooks/useAccount';
import { useActiveSession } from '@/hooks/useActiveSession';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUser } from '@/hooks/useUser';
import { colors } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import { getPasswordError, PASSWORD_HINT } from '@/utils/credentials';
import { getErrorMessage } from '@/utils/errorMessages';
import { getErrorCode } from '@/utils/errors';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@/utils/signInLinks';

export function PasswordScreen({ navigation, route }: RootScreenProps<'Password'>): ReactElement {
  const { email } = useActiveSession();
  const hasPassword = useUser().data?.hasPassword ?? true;
  const changePassword = useChangePassword();
  const [currentPassword, setCurrentPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const newPasswordInput = useRef<TextInput>(null);
  const discardGuard = useDiscardGuard(newPassword !== '');

  const isCurrentPasswordShown = hasPassword && !route.params?.isReauthenticated;
  const newPasswordError = getPasswordError(newPassword);
  const errorCode = changePassword.error && getErrorCode(changePassword.error);
  const errorMessage = changePassword.error && getErrorMessage(changePassword.error);
  const isWrongPassword = errorCode === 'wrong_password';
  const isLinkRequired = errorCode === 'reauthentication_required';

  function submit(): void {
    setIsSubmitted(true);
    if (newPasswordError || changePassword.isPending) return;
    Keyboard.dismiss();
    changePassword.mutate(
      { currentPassword: currentPassword || undefined, newPassword },
      {
        onSuccess: () => {
          Toast.show({ type: 'success', text1: 'Password saved' });
          discardGuard.allowLeaving();
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      header={
        <AppBar
          title={isCurrentPasswordShown ? 'Change password' : 'Set a password'}
          subtitle={email}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {!isWrongPassword && !isLinkRequired && <FieldMessage error={errorMessage} />}
          <Button label="Save password" isPending={changePassword.isPending} onPress={submit} />
        </>
      }
    >
      <FormContent>
        {isCurrentPasswordShown ? (
          <TextField
            label="Current password"
            isPassword
            value={currentPassword}
            error={isWrongPassword ? errorMessage : null}
            hint={`Not needed within ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes of signing in with a link.`}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={setCurrentPassword}
            onSubmitEditing={() => newPasswordInput.current?.focus()}
          />
        ) : (
          <AppText color={colors.textSecondary}>
            With a password you can sign in without waiting for an e-mail.
          </AppText>
        )}
        <TextField
          ref={newPasswordInput}
          label="New password"
          isPassword
          value={newPassword}
          error={isSubmitted ? newPasswordError : null}
          hint={`${PASSWORD_HINT} Saving signs out your other phones.`}
          autoComplete="new-password"
          returnKeyType="done"
          onChangeText={setNewPassword}
          onSubmitEditing={submit}
        />
        {isLinkRequired && (
          <Callout
            tone="watch"
            icon="shield-key-outline"
            title="First confirm that it’s you"
            message={
              isCurrentPasswordShown
                ? 'Enter your current password, or open a sign-in link from your e-mail.'
                : 'Open a sign-in link from your e-mail, then set your password.'
            }
          />
        )}
        {(isLinkRequired || isCurrentPasswordShown) && (
          <Button
            label={isLinkRequired ? 'E-mail me a sign-in link' : 'Forgot your password?'}
            variant={isLinkRequired ? 'outlined' : 'text'}
            onPress={() => navigation.navigate('SignInLink', { email })}
          />
        )}
      </FormContent>
      <DiscardChangesModal guard={discardGuard} message="Your new password hasn’t been saved." />
    </Screen>
  );
}
