import { randomUUID } from 'node:crypto';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { fillFields } from '../support/forms';
import { requestSignInPath } from '../support/signInLinks';

test('sign in and the legal pages', async ({ api, page, phone }) => {
  await phone.launch();
  await expect(phone.findText('Know before you ride')).toBeVisible();
  await captureScreen(page, 'auth-sign-in');

  await fillFields(page, { 'E-mail': 'rider@example', Password: 'short' });
  await phone.tapButton('Sign in');
  await captureScreen(page, 'auth-sign-in-invalid');

  await fillFields(page, { 'E-mail': 'nobody@example.com', Password: randomUUID() });
  await phone.tapButton('Sign in');
  await expect(phone.findText('That e-mail and password don’t match.')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');

  await phone.tapButton('Terms');
  await captureScreen(page, 'legal-terms');
  await phone.tapButton('Back');
  await phone.tapButton('Privacy');
  await captureScreen(page, 'legal-privacy');

  const account = await api.createAccount();
  await api.send(account, 'POST', '/auth/logout');
  await phone.launch(account);
  await expect(phone.findText('You were signed out')).toBeVisible();
  await captureScreen(page, 'auth-session-expired');
});

test('sign up and the first bike', async ({ api, page, phone }) => {
  const { email } = (await api.createAccount()).user;
  await phone.launch();
  await phone.tapButton(/Create an account/);
  await captureScreen(page, 'auth-sign-up');

  await fillFields(page, { 'E-mail': email, Password: randomUUID() });
  await phone.tapButton('Sign up');
  await expect(phone.findText(/already has an account/)).toBeVisible();
  await captureScreen(page, 'auth-sign-up-taken');

  await fillFields(page, { 'E-mail': `new-${email}` });
  await phone.tapButton('Sign up');
  await expect(phone.findText('Add your bike')).toBeVisible();
  await captureScreen(page, 'bikes-first');

  await phone.tapButton('Add bike');
  await captureScreen(page, 'bikes-first-invalid');

  await fillFields(page, { Nickname: 'Commuter', 'Make (optional)': 'Tern' });
  await page.getByRole('radio', { name: 'Hub' }).click();
  await phone.tapButton('More details');
  await page.getByRole('radio', { name: 'Belt' }).click();
  await phone.goOffline();
  await phone.tapButton('Add bike');
  await expect(phone.findText(/needs a connection/)).toBeVisible();
  await captureScreen(page, 'bikes-first-offline');
});

test('the sign-in link', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch();
  await fillFields(page, { 'E-mail': account.user.email });
  await phone.tapButton('E-mail me a sign-in link');
  await captureScreen(page, 'auth-link-form');

  await phone.tapButton('Send link');
  await expect(phone.findText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'auth-link-sent');

  const path = await requestSignInPath(api, account.user.email);
  await phone.restart(path);
  await expect(phone.findText('Your old password was removed')).toBeVisible();
  await captureScreen(page, 'auth-link-password-revoked');

  await phone.restart(await requestSignInPath(api, account.user.email));
  await expect(phone.findText('You’re signed in again')).toBeVisible();
  await captureScreen(page, 'auth-link-reauthenticated');

  await phone.restart(await requestSignInPath(api, `other-${account.user.email}`));
  await expect(phone.findText('Switch account?')).toBeVisible();
  await captureScreen(page, 'auth-link-switch');

  await phone.launch();
  await phone.restart(path);
  await expect(phone.findText('This link was already used')).toBeVisible();
  await captureScreen(page, 'auth-link-used');
});

test('a link that cannot be verified', async ({ api, page, phone }) => {
  await phone.launch();
  await phone.goOffline();
  await phone.restart('/sign-in?token=sample');
  await expect(phone.findText('We couldn’t sign you in')).toBeVisible();
  await captureScreen(page, 'auth-link-offline');

  await page.route(`${api.url}/auth/link/verify`, () => {});
  await phone.tapButton('Try again');
  await captureScreen(page, 'auth-link-verifying');

  await page.route(`${api.url}/auth/link/verify`, (route) =>
    route.fulfill({ status: 400, json: { code: 'link_expired', message: 'The link has expired' } }),
  );
  await phone.restart('/sign-in?token=sample');
  await expect(phone.findText('This link has expired')).toBeVisible();
  await captureScreen(page, 'auth-link-expired');
});
