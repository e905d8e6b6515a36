import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { FieldMessage, TextField } from '@/components/shared';
import type { CredentialsForm } from '@/hooks/useCredentialsForm';
import { PASSWORD_HINT } from '@/utils/credentials';
import { EmailField } from './EmailField';

interface CredentialsFieldsProps {
  form: CredentialsForm;
  isNewPassword?: boolean;
}

export function CredentialsFields({
  form,
  isNewPassword = false,
}: CredentialsFieldsProps): ReactElement {
  const passwordInput = useRef<TextInput>(null);

  return (
    <>
      <EmailField
        value={form.email}
        error={form.emailError}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={form.setEmail}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label="Password"
        isPassword
        value={form.password}
        error={form.passwordError}
        hint={isNewPassword ? PASSWORD_HINT : undefined}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onChangeText={form.setPassword}
        onSubmitEditing={form.submit}
      />
      <FieldMessage error={form.formError} />
    </>
  );
}
