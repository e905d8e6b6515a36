import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegalLinks } from '@/components/Legal/LegalLinks';
import {
  AppBar,
  AppText,
  Button,
  FormContent,
  Logo,
  PageHeading,
  Screen,
} from '@/components/shared';
import { useSignUp } from '@/hooks/useAuth';
import { useCredentialsForm } from '@/hooks/useCredentialsForm';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { RootScreenProps } from '@/types/navigation';
import { CredentialsFields } from './CredentialsFields';

export function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>): ReactElement {
  const form = useCredentialsForm(useSignUp(), route.params.email);
  const isShortScreen = useIsShortScreen();

  return (
    <Screen hasGradient header={<AppBar isBorderless onBack={navigation.goBack} />}>
      <FormContent>
        {!isShortScreen && <Logo size={56} />}
        <PageHeading
          title="Create your account"
          message="Get free photo scans every month, each with its own repair guide."
        />
        <CredentialsFields form={form} isNewPassword />
        <Button label="Sign up" isPending={form.isPending} onPress={form.submit} />
        <Button label="Have an account? Sign in" variant="text" onPress={navigation.goBack} />
        <View style={styles.legal}>
          <AppText variant="caption" align="center">
            By signing up you accept the Terms.
          </AppText>
          <LegalLinks />
        </View>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legal: { marginTop: 'auto' },
});
