import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegalLinks } from '@/components/Legal/LegalLinks';
import {
  AppText,
  BikeDiagram,
  Button,
  Callout,
  FormContent,
  Logo,
  PageHeading,
  Screen,
} from '@/components/shared';
import { useExpiredEmail, useSignIn } from '@/hooks/useAuth';
import { useCredentialsForm } from '@/hooks/useCredentialsForm';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { colors, spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import { CredentialsFields } from './CredentialsFields';

const HIGHLIGHTED_PARTS = {
  chain: colors.accent,
  cassette: colors.accent,
  motor: colors.accent,
  rotor_front: colors.accent,
  rotor_rear: colors.accent,
  brake_pads_front: colors.accent,
  brake_pads_rear: colors.accent,
};

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const expiredEmail = useExpiredEmail();
  const form = useCredentialsForm(useSignIn(), expiredEmail ?? '');
  const isShortScreen = useIsShortScreen();

  return (
    <Screen hasGradient>
      <FormContent contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo />
          <AppText variant="title">Wearline</AppText>
        </View>
        <View style={styles.artwork}>
          {!isShortScreen && (
            <BikeDiagram partColors={HIGHLIGHTED_PARTS} maxWidth={expiredEmail ? 190 : 300} />
          )}
        </View>
        <PageHeading
          title="Know before you ride"
          message="Check worn parts and odd noises, then fix them step by step."
        />
        {expiredEmail && (
          <Callout
            tone="watch"
            icon="clock-alert-outline"
            title="You were signed out"
            message="Sign in again to continue. Anything waiting to be sent is still on this phone."
          />
        )}
        <CredentialsFields form={form} />
        <View style={styles.actions}>
          <Button label="Sign in" isPending={form.isPending} onPress={form.submit} />
          <Button
            label="E-mail me a sign-in link"
            variant="outlined"
            icon="email-outline"
            onPress={() => navigation.navigate('SignInLink', { email: form.email })}
          />
          <View>
            <Button
              label="New here? Create an account"
              variant="text"
              onPress={() => navigation.navigate('SignUp', { email: form.email })}
            />
            <LegalLinks />
          </View>
        </View>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: 0 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  artwork: { flexGrow: 1, justifyContent: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
