import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { fillFields, findField } from './support/forms';
import { fetchSignInPath, requestSignInPath } from './support/signInLinks';

test('a new rider signs up, adds a bike and reaches Home', async ({ page, phone }) => {
  await phone.launch();
  await phone.tapButton(/Create an account/);
  await fillFields(page, { 'E-mail': ` ${randomUUID()}@Example.com `, Password: randomUUID() });
  await phone.tapButton('Sign up');

  await fillFields(page, { Nickname: 'Commuter' });
  await phone.tapButton('Add bike');

  await expect(phone.findText('3 scans left')).toBeVisible();
});

test('a mailed link signs a new rider in', async ({ api, page, phone }) => {
  const email = `${randomUUID()}@example.com`;
  await phone.launch();
  await fillFields(page, { 'E-mail': email });
  await phone.tapButton('E-mail me a sign-in link');
  await phone.tapButton('Send link');
  await expect(phone.findText('Check your e-mail')).toBeVisible();

  await phone.restart(await fetchSignInPath(api, email));

  await expect(phone.findText('Add your bike')).toBeVisible();
});

test('a link works only once', async ({ api, phone }) => {
  const path = await requestSignInPath(api, `${randomUUID()}@example.com`);
  await phone.launch();
  await phone.restart(path);
  await expect(phone.findText('Add your bike')).toBeVisible();

  await phone.launch();
  await phone.restart(path);

  await expect(phone.findText('This link was already used')).toBeVisible();
});

test('the first link replaces a forgotten password', async ({ api, page, phone }) => {
  const { email } = (await api.createAccount()).user;
  const password = randomUUID();
  await phone.launch();
  await phone.restart(await requestSignInPath(api, email));
  await expect(phone.findText('Your old password was removed')).toBeVisible();

  await phone.tapButton('Set a password');
  await fillFields(page, { 'New password': password });
  await phone.tapButton('Save password');

  await expect(phone.findText('Password saved')).toBeVisible();
  await api.send(null, 'POST', '/auth/login', { data: { email, password } });
});

test('a link for another account switches after a confirmation', async ({ api, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  await phone.restart(await requestSignInPath(api, `${randomUUID()}@example.com`));

  await phone.tapButton('Switch account');

  await expect(phone.findText('Add your bike')).toBeVisible();
});

test('an ended session returns to Sign in with an explanation', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.send(account, 'POST', '/auth/logout');

  await phone.launch(account);

  await expect(phone.findText('You were signed out')).toBeVisible();
  await expect(findField(page, 'E-mail')).toHaveValue(account.user.email);
});
