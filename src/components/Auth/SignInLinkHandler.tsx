import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ConfirmationModal, Logo, Spinner } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSignInLink } from '@/hooks/useSignInLink';
import { colors, spacing } from '@/theme';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@/utils/signInLinks';
import { LinkFailureModal } from './LinkFailureModal';
import { SwitchAccountModal } from './SwitchAccountModal';

const PASSWORD_OFFERS = {
  password_revoked: {
    title: 'Your old password was removed',
    message:
      'This link is the first proof that the e-mail is yours. To be safe, we removed the earlier password and signed out other phones.',
  },
  reauthenticated: {
    title: 'You’re signed in again',
    message: `For the next ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes you can set a new password without the old one.`,
  },
};

/** Shows the progress and outcome of a sign-in link above whichever screen is open. */
export function SignInLinkHandler({ isSignedIn }: { isSignedIn: boolean }): ReactElement | null {
  const navigation = useRootNavigation();
  const { state, verifyToken, dismiss } = useSignInLink();

  switch (state.status) {
    case 'idle':
      return null;
    case 'verifying':
      return (
        <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.progress]}>
          <Logo size={72} />
          <AppText variant="title" role="heading">
            Signing you in…
          </AppText>
          <Spinner label="Checking the link" />
        </View>
      );
    case 'failed':
      return (
        <LinkFailureModal
          error={state.error}
          onRetry={() => void verifyToken(state.token)}
          onRequestLink={() => {
            dismiss();
            navigation.navigate('SignInLink', { isSent: false });
          }}
          onCancel={dismiss}
        />
      );
    case 'other_account':
      return isSignedIn ? <SwitchAccountModal auth={state.auth} onCancel={dismiss} /> : null;
    case 'password_revoked':
    case 'reauthenticated':
      return (
        <ConfirmationModal
          isVisible={isSignedIn}
          icon="shield-key-outline"
          {...PASSWORD_OFFERS[state.status]}
          confirmLabel="Set a password"
          cancelLabel="Not now"
          onConfirm={() => {
            dismiss();
            navigation.navigate('Password', { isReauthenticated: true });
          }}
          onCancel={dismiss}
        />
      );
  }
}

const styles = StyleSheet.create({
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    backgroundColor: colors.background,
  },
});
