import { buildQueuedScan, buildUser } from '@test/factories';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { pressButton, renderApp, renderSignedInApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addQueuedScan } from '@/stores/scanQueueStore';
import { useSessionStore } from '@/stores/sessionStore';

const LINK_URL = 'wearline://sign-in?token=link-token';
const OTHER_USER = buildUser({ id: 'other-user', email: 'other@example.com' });

function interceptVerification() {
  return interceptApi().post('/auth/link/verify', { token: 'link-token' });
}

function buildLinkAuth(overrides = {}) {
  return { token: 'link-session', user: buildUser(), passwordRevoked: false, ...overrides };
}

function setLaunchUrl() {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(LINK_URL);
}

async function openLinkWhileRunning() {
  const { mock } = jest.mocked(Linking.addEventListener);
  await waitFor(() => expect(mock.calls).not.toHaveLength(0));
  mock.calls.forEach(([, listener]) => listener({ url: LINK_URL }));
}

function getSessionToken() {
  return useSessionStore.getState().session?.token;
}

beforeEach(() => {
  mockApi();
});

describe('without a session', () => {
  it('signs in with the link that launched the app', async () => {
    interceptVerification().reply(200, buildLinkAuth());
    setLaunchUrl();

    renderApp();

    expect(await screen.findByLabelText('History')).toBeOnTheScreen();
  });

  it('verifies a link once when it is delivered twice', async () => {
    const reply = jest.fn(() => buildLinkAuth());
    interceptVerification().twice().reply(200, reply);
    renderApp();

    await Promise.all([openLinkWhileRunning(), openLinkWhileRunning()]);

    await screen.findByLabelText('History');
    expect(reply).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['link_expired', 'This link has expired'],
    ['link_used', 'This link was already used'],
    ['link_invalid', 'This link doesn’t work'],
  ])('offers a new link after %s', async (code, expectedTitle) => {
    interceptVerification().reply(400, buildApiError(code));
    setLaunchUrl();
    renderApp();
    await screen.findByText(expectedTitle);

    await pressButton('Get a new link');

    expect(await screen.findByRole('button', { name: 'Send link' })).toBeOnTheScreen();
  });

  it('retries the same link after a server error', async () => {
    interceptVerification().reply(503, buildApiError('database_unavailable'));
    interceptVerification().reply(200, buildLinkAuth());
    setLaunchUrl();
    renderApp();

    await pressButton('Try again');

    expect(await screen.findByLabelText('History')).toBeOnTheScreen();
  });

  it('offers to set a password when the link revoked it', async () => {
    interceptVerification().reply(200, buildLinkAuth({ passwordRevoked: true }));
    setLaunchUrl();
    renderApp();
    await screen.findByText('Your old password was removed');

    await pressButton('Set a password');

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
  });
});

describe('with a session', () => {
  async function openLinkOfOtherAccount() {
    interceptVerification().reply(200, buildLinkAuth({ user: OTHER_USER }));
    await renderSignedInApp();
    await openLinkWhileRunning();
    await screen.findByText('Switch account?');
  }

  it('replaces the session when the link is for the same account', async () => {
    interceptVerification().reply(200, buildLinkAuth());
    await renderSignedInApp();

    await openLinkWhileRunning();

    await screen.findByText('You’re signed in again');
    expect(getSessionToken()).toBe('link-session');
  });

  it('switches to another account after a confirmation', async () => {
    await openLinkOfOtherAccount();

    await pressButton('Switch account');

    await waitFor(() => expect(getSessionToken()).toBe('link-session'));
  });

  it('revokes the other account’s session when the switch is cancelled', async () => {
    const logout = interceptApi()
      .matchHeader('Authorization', 'Bearer link-session')
      .post('/auth/logout')
      .reply(204);
    await openLinkOfOtherAccount();

    await pressButton('Cancel');

    await waitFor(() => expect(logout.isDone()).toBe(true));
    expect(getSessionToken()).toBe('test-token');
  });

  it('warns that a switch loses unsent scans', async () => {
    await addQueuedScan(buildQueuedScan({ errorCode: 'quota_exceeded' }));

    await openLinkOfOtherAccount();

    expect(screen.getByText('1 unsent scan on this phone will be lost.')).toBeOnTheScreen();
  });

  it('stays signed in when the link was already used', async () => {
    interceptVerification().reply(400, buildApiError('link_used'));
    setLaunchUrl();

    await renderSignedInApp();

    expect(await screen.findByText('You’re already signed in')).toBeOnTheScreen();
  });
});
