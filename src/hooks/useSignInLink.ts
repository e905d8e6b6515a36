import { noop } from '@tanstack/react-query';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import Toast from 'react-native-toast-message';
import { logOut, verifySignInLink } from '@/api/auth';
import { createHttpClient } from '@/api/httpClient';
import { saveSession, useSessionStore } from '@/stores/sessionStore';
import type { LinkAuthResponse } from '@/types/api';
import { getErrorCode } from '@/utils/errors';
import { getSignInToken } from '@/utils/signInLinks';
import { useServices } from './useServices';

type SignInLinkState =
  | { status: 'idle' | 'verifying' | 'password_revoked' | 'reauthenticated' }
  | { status: 'failed'; token: string; error: unknown }
  | { status: 'other_account'; auth: LinkAuthResponse };

interface SignInLink {
  state: SignInLinkState;
  verifyToken: (token: string) => Promise<void>;
  dismiss: () => void;
}

/** Verifies the link that launched the app, and each link opened while it runs. */
export function useSignInLink(): SignInLink {
  const { apiUrl } = useServices();
  const [state, setState] = useState<SignInLinkState>({ status: 'idle' });
  // The system can deliver one link both as the launch URL and as an event.
  const isVerifying = useRef(false);

  function revokeSession(token: string): void {
    logOut(createHttpClient(apiUrl, { token, onUnauthorised: noop })).catch(noop);
  }

  function startSession(auth: LinkAuthResponse): void {
    const previousSession = useSessionStore.getState().session;
    // A session that cannot be written still holds until the app closes.
    saveSession(auth).catch(noop);
    if (previousSession) revokeSession(previousSession.token);

    if (auth.passwordRevoked) setState({ status: 'password_revoked' });
    else setState({ status: previousSession ? 'reauthenticated' : 'idle' });
  }

  function handleVerified(auth: LinkAuthResponse): void {
    const { session } = useSessionStore.getState();
    if (session && session.userId !== auth.user.id) setState({ status: 'other_account', auth });
    else startSession(auth);
  }

  function handleFailure(token: string, error: unknown): void {
    const { session } = useSessionStore.getState();
    // Android repeats the launch URL when the app is reopened from the recent apps.
    if (session && getErrorCode(error) === 'link_used') {
      Toast.show({ type: 'info', text1: 'You’re already signed in', text2: session.email });
      setState({ status: 'idle' });
    } else {
      setState({ status: 'failed', token, error });
    }
  }

  async function verifyToken(token: string): Promise<void> {
    if (isVerifying.current) return;
    isVerifying.current = true;
    setState({ status: 'verifying' });
    await verifySignInLink(createHttpClient(apiUrl), token).then(handleVerified, (error) =>
      handleFailure(token, error),
    );
    isVerifying.current = false;
  }

  function dismiss(): void {
    if (state.status === 'other_account') revokeSession(state.auth.token);
    setState({ status: 'idle' });
  }

  const handleUrl = useEffectEvent((url: string | null) => {
    const token = url && getSignInToken(url);
    if (token && state.status !== 'other_account') void verifyToken(token);
  });

  useEffect(() => {
    void getInitialURL().then((url) => handleUrl(url));
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  // The other account's session starts when the current one ends, by choice or by a 401.
  const handleSignedOut = useEffectEvent(() => {
    if (state.status === 'other_account') startSession(state.auth);
  });

  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        if (!session) handleSignedOut();
      }),
    [],
  );

  return { state, verifyToken, dismiss };
}
