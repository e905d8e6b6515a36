import { buildScan, buildUser } from '@test/factories';
import { interceptApi, mockApi } from '@test/mockApi';
import { createCapturedFile } from '@test/phone';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PHOTO_BYTES = Buffer.from([0xff, 0xd8, 0x00, 0x80]);

async function renderProHome(scans = [buildScan()]) {
  mockApi({ user: buildUser({ isPro: true }), scans });
  interceptApi()
    .persist()
    .get(/thumbnail$/)
    .reply(200, PHOTO_BYTES);
  await renderSignedInApp();
  await screen.findByText('Shop report');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Shop report/ })).not.toHaveTextContent(/Pro/),
  );
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => ({ uri: createCapturedFile('print.pdf') }));
});

it('opens the Paywall for a free rider', async () => {
  mockApi({ scans: [buildScan()] });
  await renderSignedInApp();

  await pressButton(/Shop report/);

  expect(await screen.findByText(/^Shop reports are part of Pro/)).toBeOnTheScreen();
});

it('shares a PDF named after the bike', async () => {
  await renderProHome();

  await pressButton(/Shop report/);

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/Wearline-Commuter-\d{4}-\d\d-\d\d\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
});

it('inlines the photo of an open finding as base64', async () => {
  await renderProHome();

  await pressButton(/Shop report/);

  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.calls[0][0].html).toContain(
    `data:image/jpeg;base64,${PHOTO_BYTES.toString('base64')}`,
  );
});

it('says that a bike without results has nothing to report', async () => {
  await renderProHome([]);

  await pressButton(/Shop report/);

  expect(await screen.findByText('Nothing to report yet')).toBeOnTheScreen();
  expect(printToFileAsync).not.toHaveBeenCalled();
});

it('offers a retry after printing fails', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('Printing failed'));
  await renderProHome();
  await pressButton(/Shop report/);

  await pressButton(/Tap to try again/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});
