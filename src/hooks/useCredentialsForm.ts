import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  getEmailError,
  getPasswordError,
  getRejectedEmailError,
  normaliseEmail,
} from '@/utils/credentials';
import { getErrorMessage } from '@/utils/errorMessages';
import type { CredentialsMutation } from './useAuth';

export interface CredentialsForm {
  email: string;
  password: string;
  setEmail: (email: string) => void;
  setPassword: (password: string) => void;
  emailError: string | null;
  passwordError: string | null;
  /** A failure that belongs to neither field. */
  formError: string | null;
  isPending: boolean;
  submit: () => void;
}

/** The state of Sign in and Sign up. Errors show from the first submission on. */
export function useCredentialsForm(
  mutation: CredentialsMutation,
  initialEmail: string,
): CredentialsForm {
  const [values, setValues] = useState({ email: initialEmail, password: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { email, password } = values;
  const emailError = getEmailError(email);
  const passwordError = getPasswordError(password);
  const rejectedEmailError = getRejectedEmailError(mutation.error);
  // The screen stays until the session has started, which follows the mutation.
  const isPending = mutation.isPending || mutation.isSuccess;

  function updateValues(update: Partial<typeof values>): void {
    setValues((currentValues) => ({ ...currentValues, ...update }));
    if (mutation.isError) mutation.reset();
  }

  function submit(): void {
    setIsSubmitted(true);
    if (emailError || passwordError || isPending) return;
    Keyboard.dismiss();
    mutation.mutate({ email: normaliseEmail(email), password });
  }

  return {
    email,
    password,
    setEmail: (text) => updateValues({ email: text }),
    setPassword: (text) => updateValues({ password: text }),
    emailError: isSubmitted ? (emailError ?? rejectedEmailError) : null,
    passwordError: isSubmitted ? passwordError : null,
    formError: mutation.error && !rejectedEmailError ? getErrorMessage(mutation.error) : null,
    isPending,
    submit,
  };
}
