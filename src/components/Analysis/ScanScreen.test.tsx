import {
  buildAnalysingScan,
  buildQueuedScan,
  buildScan,
  buildUser,
  getDateDaysAgo,
} from '@test/factories';
import { buildApiError, interceptApi, mockApi, type ApiState } from '@test/mockApi';
import { createCapturedFile, setPhoneOnline } from '@test/phone';
import { openTab, pressButton, renderSignedInApp } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { deviceMediaStorage } from '@/services/localMediaStorage';
import { addQueuedScan, getQueuedScans } from '@/stores/scanQueueStore';
import type { Scan } from '@/types/api';
import type { AppErrorCode } from '@/types/scan';
import { getMediaFileName } from '@/utils/scans';

jest.mock('expo-haptics');

afterEach(() => jest.useRealTimers());

async function openScan(state: Partial<ApiState>) {
  const api = mockApi(state);
  await renderSignedInApp();
  await openTab('History');
  await pressButton(/^Chain/);
  return api;
}

async function queueRefusedScan(errorCode: AppErrorCode) {
  const queuedScan = buildQueuedScan({ errorCode });
  await deviceMediaStorage.saveMedia(createCapturedFile(), getMediaFileName(queuedScan));
  await addQueuedScan(queuedScan);
  return queuedScan;
}

function buildFailedScan(overrides: Partial<Scan> = {}) {
  return buildAnalysingScan({ status: 'failed', errorCode: 'model_unavailable', ...overrides });
}

function reconnect() {
  act(() => setPhoneOnline(false));
  act(() => setPhoneOnline(true));
}

describe('analysing', () => {
  async function openTimedOutScan() {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    await openScan({ scans: [buildAnalysingScan()] });
    await screen.findByText('Uploaded');
    act(() => jest.advanceTimersByTime(45_000));
  }

  it('shows the Result with a haptic when the analysis finishes', async () => {
    const scan = buildAnalysingScan();
    const api = await openScan({ scans: [scan] });
    await screen.findByText('Looking at your chain…');

    api.scans = [buildScan({ id: scan.id, updatedAt: getDateDaysAgo(0) })];

    expect(await screen.findByText('Likely issues')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith('warning');
  });

  it('leaves the scan analysing on Save for later', async () => {
    await openTimedOutScan();

    await pressButton('Save for later');

    expect(await screen.findByRole('button', { name: /^Chain.*Analysing/ })).toBeOnTheScreen();
  });

  it('waits again on Retry', async () => {
    await openTimedOutScan();

    await pressButton('Retry');

    expect(await screen.findByText('Looking at your chain…')).toBeOnTheScreen();
  });
});

describe('failed analysis', () => {
  it('gives the reason for an unrecognised photo and the unchanged quota', async () => {
    const scan = buildFailedScan({ errorCode: 'unrecognised', unrecognisedReason: 'Too dark.' });

    await openScan({ user: buildUser({ scansUsed: 1 }), scans: [scan] });

    expect(await screen.findByText('Too dark.')).toBeOnTheScreen();
    expect(screen.getByText('This didn’t use a scan. You have 2 left.')).toBeOnTheScreen();
  });

  it('starts a retake for the same part', async () => {
    await openScan({ scans: [buildFailedScan({ errorCode: 'unrecognised' })] });

    await pressButton('Retake photo');

    expect(await screen.findByText('Which part?')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Chain' })).toBeChecked();
  });

  it('analyses again after a model failure', async () => {
    const scan = buildFailedScan();
    interceptApi()
      .post(`/scans/${scan.id}/retry`)
      .reply(202, buildAnalysingScan({ id: scan.id, updatedAt: getDateDaysAgo(0) }));
    await openScan({ scans: [scan] });

    await pressButton('Try again');

    expect(await screen.findByText('Looking at your chain…')).toBeOnTheScreen();
  });

  it('opens the Paywall when the retry exceeds the quota', async () => {
    const scan = buildFailedScan();
    interceptApi().post(`/scans/${scan.id}/retry`).reply(402, buildApiError('quota_exceeded'));
    await openScan({ scans: [scan] });

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Wearline Pro' })).toBeOnTheScreen();
  });
});

describe('refused upload', () => {
  it('is sent again on Try again', async () => {
    const { id } = await queueRefusedScan('rate_limited');
    const upload = interceptApi().post('/scans').reply(202, buildAnalysingScan({ id }));
    await openScan({});

    await pressButton('Try again');

    await waitFor(() => expect(upload.isDone()).toBe(true));
  });

  it('is sent again unaided when the account becomes Pro', async () => {
    const { id } = await queueRefusedScan('quota_exceeded');
    const upload = interceptApi().post('/scans').reply(202, buildAnalysingScan({ id }));
    const api = await openScan({ user: buildUser({ scansUsed: 3 }) });
    await screen.findByRole('button', { name: 'Get Pro' });

    api.user = buildUser({ isPro: true });
    reconnect();

    await waitFor(() => expect(upload.isDone()).toBe(true));
  });

  it('offers a retake instead of a resend for a damaged file', async () => {
    await queueRefusedScan('media_corrupt');

    await openScan({});

    expect(await screen.findByRole('button', { name: 'Retake photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });

  it('is deleted without a connection', async () => {
    await queueRefusedScan('rate_limited');
    await openScan({});
    act(() => setPhoneOnline(false));

    await pressButton('Delete');
    await pressButton('Delete scan');

    expect(await screen.findByText('Scan deleted')).toBeOnTheScreen();
    expect(getQueuedScans()).toEqual([]);
  });
});

it('says so when the open scan is deleted on another phone', async () => {
  const api = await openScan({ scans: [buildScan()] });
  await screen.findByText('Likely issues');

  api.scans = [];
  reconnect();

  expect(await screen.findByText('This scan is gone')).toBeOnTheScreen();
});
