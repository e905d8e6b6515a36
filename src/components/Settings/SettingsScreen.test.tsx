import { createMockBilling } from '@test/billing';
import { buildQueuedScan, buildUser } from '@test/factories';
import { fillFields } from '@test/forms';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { openTab, pressButton, renderSignedInApp } from '@test/renderApp';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { addQueuedScan, getQueuedScans } from '@/stores/scanQueueStore';

async function openSettings(user = buildUser()) {
  const api = mockApi({ user });
  await renderSignedInApp({ billing: createMockBilling() });
  await openTab('Settings');
  await screen.findByText(/^(Free plan|Active until)/);
  return api;
}

function findSignInButton() {
  return screen.findByRole('button', { name: 'Sign in' });
}

describe('the plan', () => {
  it('shows the scans left on the free plan', async () => {
    await openSettings(buildUser({ scansUsed: 1 }));

    expect(screen.getByText('Free plan · 2 of 3 scans left')).toBeOnTheScreen();
  });

  it('links to the subscriptions page of the platform’s store', async () => {
    await openSettings();

    await userEvent.press(screen.getByRole('link', { name: 'Manage subscription' }));

    const expectedHost = Platform.select({ ios: 'apps.apple.com', default: 'play.google.com' });
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });

  it('restores a purchase that only the server knows', async () => {
    const api = await openSettings();
    api.user = buildUser({ isPro: true });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/^Active until/)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('revokes the session on the server', async () => {
    const logout = interceptApi().post('/auth/logout').reply(204);
    await openSettings();

    await pressButton('Sign out');

    await waitFor(() => expect(logout.isDone()).toBe(true));
  });

  it('works offline', async () => {
    await openSettings();
    setPhoneOnline(false);

    await pressButton('Sign out');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('erases an unsent scan only after a confirmation', async () => {
    await addQueuedScan(buildQueuedScan({ errorCode: 'quota_exceeded' }));
    await openSettings();

    await pressButton('Sign out');
    await screen.findByText('1 unsent scan on this phone will be lost.');
    expect(getQueuedScans()).toHaveLength(1);
    await pressButton('Sign out anyway');

    await waitFor(() => expect(getQueuedScans()).toEqual([]));
  });
});

describe('deleting the account', () => {
  it('warns a Pro rider that billing continues', async () => {
    await openSettings(buildUser({ isPro: true }));

    await pressButton('Delete account');

    expect(await screen.findByText(/keeps billing you for Pro/)).toBeOnTheScreen();
  });

  it('signs out after the server has deleted it', async () => {
    interceptApi().delete('/account').reply(204);
    await openSettings();

    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('shows a failure in the confirmation', async () => {
    await openSettings();
    setPhoneOnline(false);

    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(await screen.findByRole('alert', { name: /needs a connection/ })).toBeOnTheScreen();
  });
});

describe('the password', () => {
  async function submitPasswordChange() {
    await openSettings();
    await pressButton('Change password');
    await fillFields({ 'Current password': 'old secret', 'New password': 'new secret' });
    await pressButton('Save password');
  }

  async function submitFirstPassword() {
    await openSettings(buildUser({ hasPassword: false }));
    await pressButton('Set a password');
    await fillFields({ 'New password': 'new secret' });
    await pressButton('Save password');
  }

  it('sends the current and the new password', async () => {
    interceptApi()
      .put('/account/password', { currentPassword: 'old secret', newPassword: 'new secret' })
      .reply(204);

    await submitPasswordChange();

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  });

  it('shows a wrong current password as that field’s error', async () => {
    interceptApi().put('/account/password').reply(403, buildApiError('wrong_password'));

    await submitPasswordChange();

    expect(await screen.findByHintText(/isn’t your current/)).toHaveDisplayValue('old secret');
  });

  it('offers Change password once a first one is set', async () => {
    interceptApi().put('/account/password', { newPassword: 'new secret' }).reply(204);

    await submitFirstPassword();

    expect(await screen.findByRole('button', { name: 'Change password' })).toBeOnTheScreen();
  });

  it('offers a sign-in link when the server requires reauthentication', async () => {
    interceptApi().put('/account/password').reply(403, buildApiError('reauthentication_required'));
    await submitFirstPassword();

    await pressButton('E-mail me a sign-in link');

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('rider@example.com');
  });
});
