import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { fillFields, findField } from './support/forms';

test('deleting a bike removes it and its scans from History', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  const deletedBike = await api.createBike(account, { nickname: 'Commuter' });
  const keptBike = await api.createBike(account, { nickname: 'Weekender' });
  await api.createScan(account, deletedBike, { component: 'chain' });
  await api.createScan(account, deletedBike, { component: 'chain' });
  await api.createScan(account, keptBike, { component: 'cassette' });
  const chainScans = page.getByRole('button', { name: /^Chain/ });
  await phone.launch(account);
  await phone.openTab('History');
  await expect(chainScans).toHaveCount(2);

  await phone.openTab('Settings');
  await phone.tapButton(/^Commuter/);
  await phone.tapButton('Delete this bike');
  await expect(phone.findText(/^Its 2 scans will be deleted too/)).toBeVisible();
  await phone.tapButton('Delete bike');
  await phone.openTab('History');

  await expect(page.getByRole('button', { name: /^Cassette/ })).toHaveCount(1);
  await expect(chainScans).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Commuter/ })).toHaveCount(0);
  expect((await api.send(account, 'GET', '/scans')).items).toHaveLength(1);
});

test('swiping a bike reveals Delete', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  await phone.launch(account);
  await phone.openTab('Settings');

  await phone.swipeRowLeft(/^Commuter/);
  await phone.tapButton('Delete');
  await phone.tapButton('Delete bike');

  await expect(phone.findText('You need one to start scanning')).toBeVisible();
});

test('a changed password signs the rider in', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createBike(account);
  const newPassword = randomUUID();
  await phone.launch(account);
  await phone.openTab('Settings');

  await phone.tapButton('Change password');
  await fillFields(page, { 'Current password': account.password, 'New password': newPassword });
  await phone.tapButton('Save password');
  await phone.tapButton('Sign out');
  await fillFields(page, { 'E-mail': account.user.email, Password: newPassword });
  await phone.tapButton('Sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a deleted account is signed out and cannot sign in again', async ({ api, page, phone }) => {
  const account = await api.createAccount();
  await api.createScan(account, await api.createBike(account));
  await phone.launch(account);
  await phone.openTab('Settings');

  await phone.tapButton('Delete account');
  await phone.tapButton('Delete everything');
  await expect(findField(page, 'Password')).toBeVisible();
  await fillFields(page, { 'E-mail': account.user.email, Password: account.password });
  await phone.tapButton('Sign in');

  await expect(phone.findText('That e-mail and password don’t match.')).toBeVisible();
});
