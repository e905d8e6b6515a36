import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { logIn, requestSignInLink, signUp, type Credentials } from '@/api/auth';
import { createHttpClient } from '@/api/httpClient';
import { updatePreferences } from '@/stores/preferencesStore';
import { saveSession, useSessionStore } from '@/stores/sessionStore';
import { useServices } from './useServices';

export type CredentialsMutation = UseMutationResult<void, Error, Credentials>;

export function useSignIn(): CredentialsMutation {
  const { apiUrl } = useServices();
  return useMutation({
    mutationFn: async (credentials) =>
      saveSession(await logIn(createHttpClient(apiUrl), credentials)),
  });
}

export function useSignUp(): CredentialsMutation {
  const { apiUrl } = useServices();
  return useMutation({
    mutationFn: async (credentials) => {
      const auth = await signUp(createHttpClient(apiUrl), credentials);
      await Promise.all([
        updatePreferences(auth.user.id, { isFirstRunComplete: false }),
        saveSession(auth),
      ]);
    },
  });
}

/** Takes the e-mail address. */
export function useRequestSignInLink(): UseMutationResult<void, Error, string> {
  const { apiUrl } = useServices();
  return useMutation({ mutationFn: (email) => requestSignInLink(createHttpClient(apiUrl), email) });
}

/** The address of the session that the server ended, until the next sign-in. */
export function useExpiredEmail(): string | null {
  return useSessionStore((state) => state.expiredEmail);
}
