import {
  buildBike,
  buildScan,
  buildServiceRecord,
  buildUnsafeScan,
  getDateDaysAgo,
} from '@test/factories';
import { selectOption } from '@test/forms';
import { interceptApi, mockApi, type ApiState } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { openTab, pressButton, renderSignedInApp } from '@test/renderApp';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import type { Scan } from '@/types/api';

const UNSAFE_BANNER = 'Do not ride until fixed';

jest.mock('expo-haptics');

/** Opens `scan` from History, which also lists `state.scans`. */
async function openResult(scan: Scan, state: Partial<ApiState> = {}) {
  mockApi({ ...state, scans: [scan, ...(state.scans ?? [])] });
  await renderSignedInApp();
  await openTab('History');
  await pressButton(new RegExp(`${scan.headline}`));
  await screen.findByText('What to do');
}

async function chooseMenuItem(name: string) {
  await pressButton('More options');
  await userEvent.press(await screen.findByRole('menuitem', { name }));
}

it('shows the diagnosis, the note and the model name', async () => {
  await openResult(buildScan({ note: 'It skips on hills' }));

  expect(screen.getByRole('img', { name: 'Wear score 55 out of 100' })).toBeOnTheScreen();
  for (const text of [
    'Watch',
    'Ride with caution',
    'A dry, rusty chain can skip under motor load.',
    'The outer plates have orange patches.',
    'Very likely',
    'Clean and oil it',
    'Service soon',
    'It skips on hills',
    'AI model: test-model',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('plays no haptic for a result that was already done', async () => {
  await openResult(buildScan());

  expect(notificationAsync).not.toHaveBeenCalled();
});

it('limits Safe to the scanned part', async () => {
  await openResult(buildScan({ wearLevel: 'good', safetyRisk: 'safe' }));

  expect(screen.getByText('For this part only')).toBeOnTheScreen();
});

it('invites a measurement of a chain', async () => {
  await openResult(buildScan());

  expect(screen.getByRole('button', { name: /Measure it/ })).toBeOnTheScreen();
});

it('says what a photo of a belt cannot show, without inviting a measurement', async () => {
  await openResult(buildScan(), { bikes: [buildBike({ driveType: 'belt' })] });

  expect(screen.getByText(/can’t show belt tension/)).toBeOnTheScreen();
  expect(screen.queryByText(/Measure it/)).not.toBeOnTheScreen();
});

it('replaces a photo that cannot load offline with a placeholder', async () => {
  await openResult(buildScan());
  act(() => setPhoneOnline(false));

  fireEvent(screen.getByLabelText('Your photo'), 'error', { nativeEvent: { error: 'Offline' } });

  expect(screen.getByText('The photo will show when you’re online')).toBeOnTheScreen();
});

it('keeps the banner on an unsafe scan and lists its repair', async () => {
  const scan = buildUnsafeScan();
  const record = buildServiceRecord({ scanId: scan.id, note: 'New resin pads' });

  await openResult(scan, { serviceRecords: [record] });

  expect(screen.getByText(UNSAFE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('New resin pads')).toBeOnTheScreen();
});

it('offers no second repair for a resolved scan', async () => {
  const scan = buildUnsafeScan();
  const record = buildServiceRecord({ scanId: scan.id });

  await openResult(scan, { serviceRecords: [record] });

  expect(screen.queryByRole('button', { name: 'I fixed this' })).not.toBeOnTheScreen();
});

it('says when a recorded repair does not resolve the scan', async () => {
  const scan = buildUnsafeScan();
  const record = buildServiceRecord({ scanId: scan.id, serviceAction: 'serviced' });

  await openResult(scan, { serviceRecords: [record] });

  expect(screen.getByText(/doesn’t clear the warning/)).toBeOnTheScreen();
});

it('clears an earlier unsafe scan from Home with one tap on a later good Result', async () => {
  const unsafeScan = buildUnsafeScan({
    component: 'chain',
    wheelPosition: null,
    createdAt: getDateDaysAgo(5),
  });
  await openResult(buildScan({ wearLevel: 'good', safetyRisk: 'safe' }), { scans: [unsafeScan] });

  await pressButton('Replaced');

  await pressButton('Back');
  await openTab('Home');
  expect(await screen.findByRole('button', { name: /^Chain · Good/ })).toBeOnTheScreen();
  expect(screen.queryByText(UNSAFE_BANNER)).not.toBeOnTheScreen();
});

describe('menu', () => {
  it('deletes the scan after confirmation', async () => {
    const scan = buildScan();
    const deletion = interceptApi().delete(`/scans/${scan.id}`).reply(204);
    await openResult(scan);

    await chooseMenuItem('Delete scan');
    await pressButton('Delete scan');

    expect(await screen.findByText('Scan deleted')).toBeOnTheScreen();
    expect(deletion.isDone()).toBe(true);
  });

  it('warns before deleting an unresolved unsafe scan', async () => {
    await openResult(buildUnsafeScan());

    await chooseMenuItem('Delete scan');

    expect(await screen.findByText(/the bike stays unsafe/)).toBeOnTheScreen();
  });

  it('says that deleting needs a connection', async () => {
    await openResult(buildScan());
    act(() => setPhoneOnline(false));

    await chooseMenuItem('Delete scan');
    await pressButton('Delete scan');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('refuses to move a rotor scan to a bike with rim brakes', async () => {
    const rimBike = buildBike({ id: 'rim-bike', nickname: 'Weekender', brakeType: 'rim' });
    await openResult(buildScan({ component: 'rotor_front' }), { bikes: [buildBike(), rimBike] });
    await chooseMenuItem('Move to another bike');

    await selectOption(/Weekender/);

    expect(await screen.findByText(/doesn’t have this part/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move scan' })).toBeDisabled();
  });

  it('offers no move to a rider with one bike', async () => {
    await openResult(buildScan());

    await pressButton('More options');

    expect(await screen.findAllByRole('menuitem')).toHaveLength(1);
  });
});
