import {
  buildAnalysingScan,
  buildBike,
  buildQueuedScan,
  buildServiceRecord,
  buildUnsafeScan,
  buildUser,
  getDateDaysAgo,
} from '@test/factories';
import { selectOption } from '@test/forms';
import { mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { findButton, pressButton, renderSignedInApp } from '@test/renderApp';
import { buildResult } from '@test/resultFactories';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { updatePreferences } from '@/stores/preferencesStore';
import { addQueuedScan } from '@/stores/scanQueueStore';

const UNSAFE_TITLE = 'Do not ride until fixed';
const FRONT_PADS = { component: 'brake_pads', wheelPosition: 'front' } as const;
const weekender = buildBike({ id: 'weekender-id', nickname: 'Weekender' });

describe('states', () => {
  it('suggests a photo of the chain for a bike without scans', async () => {
    mockApi();

    await renderSignedInApp();

    expect(
      await screen.findByText('No scans yet — start with a photo of your chain.'),
    ).toBeOnTheScreen();
  });

  it('offers to add a bike after the last one is deleted', async () => {
    const { user } = mockApi({ bikes: [] });
    await updatePreferences(user.id, { isFirstRunComplete: true });

    await renderSignedInApp();

    expect(await findButton('Add a bike')).toBeOnTheScreen();
  });

  it('loads on "Try again" after a server error', async () => {
    const api = mockApi({ scans: [buildResult(55, 3)], failureStatus: 500 });
    await renderSignedInApp();
    await findButton('Try again');

    api.failureStatus = undefined;
    await pressButton('Try again');

    expect(await findButton(/^Chain · Watch/)).toBeOnTheScreen();
  });
});

describe('parts', () => {
  it('shows the level, score and age of the latest result', async () => {
    mockApi({ scans: [buildResult(55, 3)] });

    await renderSignedInApp();

    expect(await findButton('Chain · Watch · Wear 55 · 3 days ago')).toBeOnTheScreen();
  });

  it('does not take a late upload of an older photo as the latest', async () => {
    const lateUpload = buildResult(20, 10, { updatedAt: getDateDaysAgo(0) });
    mockApi({ scans: [buildResult(55, 3), lateUpload] });

    await renderSignedInApp();

    expect(await findButton(/^Chain/)).toHaveAccessibleName(/Wear 55/);
  });

  it('marks an old result "Check again"', async () => {
    mockApi({ scans: [buildResult(55, 40)] });

    await renderSignedInApp();

    expect(await findButton(/^Chain/)).toHaveTextContent(/Check again/);
  });

  it('marks a result "Check again" after a service', async () => {
    const record = buildServiceRecord({ serviceAction: 'serviced' });
    mockApi({ scans: [buildResult(55, 3)], serviceRecords: [record] });

    await renderSignedInApp();

    expect(await findButton(/^Chain/)).toHaveTextContent(/Check again/);
  });

  it('shows a replaced part as new', async () => {
    mockApi({ scans: [buildResult(80, 3)], serviceRecords: [buildServiceRecord()] });

    await renderSignedInApp();

    expect(await findButton('Chain · New · Replaced today')).toBeOnTheScreen();
  });

  it('counts the parts by status', async () => {
    mockApi({ scans: [buildResult(55, 3), buildUnsafeScan()] });

    await renderSignedInApp();

    const name = 'Parts of your bike: 1 Danger, 1 Watch, 6 Not checked';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it('opens the latest Result from a part of the diagram', async () => {
    const scan = buildResult(55, 3, { safetySummary: 'The chain can skip.' });
    mockApi({ scans: [scan] });
    await renderSignedInApp();

    await userEvent.press(await screen.findByTestId('bike-part-chain'));

    expect(await screen.findByText('The chain can skip.')).toBeOnTheScreen();
  });

  it('shows the results of the selected bike', async () => {
    const scans = [buildResult(55, 3), buildResult(12, 3, { bikeId: weekender.id })];
    mockApi({ bikes: [buildBike(), weekender], scans });
    await renderSignedInApp();

    await pressButton('Commuter, change bike');
    await selectOption(/Weekender/);

    expect(await findButton(/^Chain · Good · Wear 12/)).toBeOnTheScreen();
  });
});

describe('unsafe banner', () => {
  it('is not hidden by good rear pads when the front pads are unsafe', async () => {
    const rearScan = buildResult(10, 1, { ...FRONT_PADS, wheelPosition: 'rear' });
    mockApi({ scans: [buildUnsafeScan({ createdAt: getDateDaysAgo(3) }), rearScan] });

    await renderSignedInApp();

    expect(await screen.findByText(UNSAFE_TITLE)).toBeOnTheScreen();
    expect(await findButton(/^Front brake pads · Danger/)).toBeOnTheScreen();
  });

  it('stays after a later good photo, whose row reads "Not fixed"', async () => {
    const unsafeScan = buildUnsafeScan({ createdAt: getDateDaysAgo(3) });
    mockApi({ scans: [unsafeScan, buildResult(10, 1, FRONT_PADS)] });

    await renderSignedInApp();

    expect(await screen.findByText(UNSAFE_TITLE)).toBeOnTheScreen();
    expect(await findButton('Front brake pads · Not fixed · Unsafe 3 days ago')).toBeOnTheScreen();
  });

  it('stays after a backdated service record', async () => {
    const scan = buildUnsafeScan({ createdAt: getDateDaysAgo(3) });
    const performedAt = getDateDaysAgo(4);
    const record = buildServiceRecord({ ...FRONT_PADS, scanId: scan.id, performedAt });
    mockApi({ scans: [scan], serviceRecords: [record] });

    await renderSignedInApp();

    expect(await screen.findByText(UNSAFE_TITLE)).toBeOnTheScreen();
  });

  it('is cleared by a later replacement', async () => {
    mockApi({ scans: [buildUnsafeScan()], serviceRecords: [buildServiceRecord(FRONT_PADS)] });

    await renderSignedInApp();

    await findButton(/^Front brake pads · New/);
    expect(screen.queryByText(UNSAFE_TITLE)).not.toBeOnTheScreen();
  });

  it('of another bike is one tap away', async () => {
    mockApi({
      bikes: [buildBike(), weekender],
      scans: [buildUnsafeScan({ bikeId: weekender.id })],
    });
    await renderSignedInApp();

    await pressButton(/Weekender, isn’t safe to ride/);

    expect(await screen.findByText(UNSAFE_TITLE)).toBeOnTheScreen();
  });
});

describe('unfinished scans', () => {
  it('says that a queued scan waits for a connection', async () => {
    mockApi();
    await renderSignedInApp();
    await findButton(/^Chain/);

    setPhoneOnline(false);
    await addQueuedScan(buildQueuedScan());

    expect(await findButton(/Will analyse when online/)).toHaveTextContent(/Chain · Commuter/);
  });

  it('lists several refused scans', async () => {
    mockApi();
    await addQueuedScan(buildQueuedScan({ errorCode: 'quota_exceeded' }));
    await addQueuedScan(buildQueuedScan({ errorCode: 'media_corrupt', component: 'cassette' }));
    await renderSignedInApp();

    await pressButton(/Couldn’t be analysed/);

    expect(await screen.findAllByRole('button', { name: /Not analysed/ })).toHaveLength(2);
  });

  it('removes the progress banner when the analysis finishes', async () => {
    const scan = buildAnalysingScan();
    const api = mockApi({ scans: [scan] });
    await renderSignedInApp();
    await screen.findByText('Analysis in progress');

    api.scans = [buildResult(55, 0, { id: scan.id })];

    await waitFor(() => expect(screen.queryByText('Analysis in progress')).not.toBeOnTheScreen());
  });
});

describe('actions', () => {
  it('opens the Paywall from "Sound scan" for a free rider', async () => {
    mockApi();
    await renderSignedInApp();

    await pressButton('Sound scan');

    expect(await screen.findByRole('heading', { name: 'Wearline Pro' })).toBeOnTheScreen();
  });

  it('opens the recorder from "Sound scan" for a Pro rider', async () => {
    mockApi({ user: buildUser({ isPro: true }) });
    await renderSignedInApp();
    await screen.findByText('Pro');

    await pressButton('Sound scan');

    expect(await screen.findByRole('heading', { name: 'Sound scan' })).toBeOnTheScreen();
  });

  it('offers no measurement for a bike with a belt and rim brakes', async () => {
    mockApi({ bikes: [buildBike({ driveType: 'belt', brakeType: 'rim' })] });

    await renderSignedInApp();

    await findButton(/^Belt/);
    expect(screen.queryByText('Measure a part')).not.toBeOnTheScreen();
  });
});
