import { createMockBilling, ENTITLEMENT } from '@test/billing';
import { buildScan, buildServiceRecord, buildUser, getDateDaysAgo } from '@test/factories';
import { selectOption } from '@test/forms';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { openTab, pressButton, renderSignedInApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { BillingError, unavailableBillingService, type BillingService } from '@/services/billing';

const PRO_USER = buildUser({ isPro: true });

async function openPaywall(billing: BillingService) {
  const api = mockApi();
  await renderSignedInApp({ billing });
  await openTab('Settings');
  await pressButton('Get Pro');
  return api;
}

async function pressPurchase() {
  await screen.findByText('Annual');
  await pressButton('Purchase');
}

it('shows the store’s prices and the annual saving', async () => {
  await openPaywall(createMockBilling());

  expect(await screen.findByRole('radio', { name: /Annual/, checked: true })).toHaveTextContent(
    /Save 40%.*3\.00 a month.*\$36\.00 \/ year/,
  );
  expect(screen.getByText('$5.00 / month')).toBeOnTheScreen();
});

it('purchases the selected plan', async () => {
  const billing = createMockBilling();
  interceptApi().post('/subscription').reply(200, PRO_USER);
  await openPaywall(billing);

  await selectOption(/Monthly/);
  await pressPurchase();

  await screen.findByText('Pro is on');
  expect(billing.purchase.mock.calls).toEqual([['monthly']]);
});

it('returns to the previous screen when the server accepts the receipt', async () => {
  interceptApi().post('/subscription', ENTITLEMENT).reply(200, PRO_USER);
  await openPaywall(createMockBilling());

  await pressPurchase();

  expect(await screen.findByText('Unlimited scans')).toBeOnTheScreen();
  expect(screen.queryByText('Wearline Pro')).not.toBeOnTheScreen();
});

it('continues to the sound scan of the area that the rider chose', async () => {
  const scan = buildScan({ kind: 'audio', component: 'motor', createdAt: getDateDaysAgo(40) });
  const record = buildServiceRecord({ component: 'motor' });
  interceptApi().post('/subscription').reply(200, PRO_USER);
  mockApi({ scans: [scan], serviceRecords: [record] });
  await renderSignedInApp({ billing: createMockBilling() });
  await pressButton(/^Motor noise/);

  await pressPurchase();

  expect(await screen.findByRole('radio', { name: 'Motor', checked: true })).toBeOnTheScreen();
});

it.each([
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
  ['store_unavailable', 'The store isn’t available'],
] as const)('explains a purchase that ends with %s', async (reason, expectedTitle) => {
  const billing = createMockBilling();
  billing.purchase.mockRejectedValue(new BillingError(reason));
  await openPaywall(billing);

  await pressPurchase();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('resends an undelivered receipt without a second purchase', async () => {
  const billing = createMockBilling();
  interceptApi().post('/subscription').reply(503, buildApiError('database_unavailable'));
  interceptApi().post('/subscription', ENTITLEMENT).reply(200, PRO_USER);
  await openPaywall(billing);
  await pressPurchase();
  await screen.findByText('Paid, but Pro isn’t on yet');

  await pressButton('Send receipt again');

  await screen.findByText('Pro is on');
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

it('says when the purchase belongs to another account', async () => {
  const billing = createMockBilling();
  billing.restore.mockResolvedValue(ENTITLEMENT);
  interceptApi().post('/subscription').reply(409, buildApiError('receipt_in_use'));
  await openPaywall(billing);

  await pressButton('Restore');

  expect(await screen.findByText(/belongs to another Wearline account/)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openPaywall(createMockBilling());

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('restores from the server when the store is unavailable', async () => {
  const api = await openPaywall(unavailableBillingService);
  api.user = PRO_USER;

  await pressButton('Restore');

  expect(await screen.findByText('Pro is on')).toBeOnTheScreen();
});

it('offers no purchase when the store is unavailable', async () => {
  await openPaywall(unavailableBillingService);

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Purchase' })).not.toBeOnTheScreen();
});

it('disables Purchase while offline', async () => {
  await openPaywall(createMockBilling());
  await screen.findByText('Annual');

  setPhoneOnline(false);

  await screen.findByText('You’re offline');
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
});
