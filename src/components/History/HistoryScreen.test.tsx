import {
  buildAnalysingScan,
  buildBike,
  buildQueuedScan,
  buildServiceRecord,
  buildUnsafeScan,
  buildUser,
} from '@test/factories';
import { selectOption } from '@test/forms';
import { type ApiState, mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { findButton, openTab, pressButton, renderSignedInApp } from '@test/renderApp';
import { buildResult } from '@test/resultFactories';
import { act, screen } from '@testing-library/react-native';
import { addQueuedScan } from '@/stores/scanQueueStore';

const weekender = buildBike({ id: 'weekender-id', nickname: 'Weekender' });
const risingScans = [buildResult(20, 40), buildResult(35, 20), buildResult(50, 0)];

async function renderHistory(state: Partial<ApiState>) {
  const api = mockApi(state);
  await renderSignedInApp();
  await openTab('History');
  return api;
}

describe('timeline', () => {
  it('offers a first scan when it is empty', async () => {
    await renderHistory({});

    expect(await findButton('Scan a part')).toBeOnTheScreen();
  });

  it('heads each month with its name', async () => {
    const scans = ['2025-03-15T12:00:00.000Z', '2025-01-15T12:00:00.000Z'].map((createdAt) =>
      buildResult(20, 0, { createdAt }),
    );

    await renderHistory({ scans });

    const headings = await screen.findAllByRole('heading', { name: /2025/ });
    expect(headings.map(({ props }) => props.children)).toEqual(['March 2025', 'January 2025']);
  });

  it('opens the Result of a scan', async () => {
    await renderHistory({ scans: [buildResult(55, 1, { safetySummary: 'The chain can skip.' })] });

    await pressButton(/Surface rust/);

    expect(await screen.findByText('The chain can skip.')).toBeOnTheScreen();
  });

  it('lists a failed scan', async () => {
    const scan = buildAnalysingScan({ status: 'failed', errorCode: 'unrecognised' });

    await renderHistory({ scans: [scan] });

    expect(await findButton(/^Chain · Failed/)).toHaveTextContent(/Not recognised/);
  });

  it('lists a scan that waits for a connection', async () => {
    await renderHistory({});
    await screen.findByText('No history yet');

    setPhoneOnline(false);
    await addQueuedScan(buildQueuedScan());

    expect(await findButton(/^Chain.*Will analyse when online/)).toBeOnTheScreen();
  });

  it('lists a scan once while it is both queued and on the server', async () => {
    const scan = buildResult(55, 1);
    await renderHistory({ scans: [scan] });
    await findButton(/Surface rust/);

    setPhoneOnline(false);
    await act(() => addQueuedScan(buildQueuedScan({ id: scan.id })));

    expect(screen.getAllByRole('button', { name: /^Chain · / })).toHaveLength(1);
  });

  it('marks an unsafe result with little wear as unsafe', async () => {
    await renderHistory({ scans: [buildResult(15, 1, { safetyRisk: 'unsafe' })] });

    expect(await findButton(/^Chain · Unsafe/)).toBeOnTheScreen();
  });

  it('shows a scan from another phone after a pull to refresh', async () => {
    const api = await renderHistory({});
    await screen.findByText('No history yet');

    api.scans = [buildResult(55, 0)];
    act(() => screen.getByTestId('timeline').props.refreshControl.props.onRefresh());

    expect(await findButton(/Surface rust/)).toBeOnTheScreen();
  });

  it('mounts only the rows near the screen with 2,000 scans', async () => {
    const scans = Array.from({ length: 2000 }, (_, index) => buildResult(55, index / 4));

    await renderHistory({ scans });

    expect((await screen.findAllByText(/Surface rust/)).length).toBeLessThan(50);
  });
});

describe('filters', () => {
  const twoBikes = {
    bikes: [buildBike(), weekender],
    scans: [buildResult(55, 1), buildResult(12, 2, { bikeId: weekender.id, headline: 'Clean' })],
  };

  it('starts with the active bike', async () => {
    await renderHistory(twoBikes);

    await findButton(/Surface rust/);
    expect(screen.queryByText(/Clean/)).not.toBeOnTheScreen();
  });

  it('names the bike of each scan for all bikes', async () => {
    await renderHistory(twoBikes);

    await pressButton('Commuter, filter by bike');
    await selectOption('All bikes');

    expect(await findButton(/Weekender · Clean/)).toBeOnTheScreen();
    expect(await findButton(/Commuter · Surface rust/)).toBeOnTheScreen();
  });

  it('does not change the active bike', async () => {
    await renderHistory(twoBikes);

    await pressButton('Commuter, filter by bike');
    await selectOption(/Weekender/);
    await findButton(/Clean/);
    await openTab('Home');

    expect(await findButton('Commuter, change bike')).toBeOnTheScreen();
  });

  it('shows only the selected part', async () => {
    await renderHistory({ scans: [buildResult(55, 1), buildUnsafeScan()] });

    await selectOption('Front brake pads');

    expect(await findButton(/Worn to the metal/)).toBeOnTheScreen();
    expect(screen.queryByText(/Surface rust/)).not.toBeOnTheScreen();
  });
});

describe('trend', () => {
  it('opens from its preview, with a spoken summary', async () => {
    await renderHistory({ scans: risingScans });

    await pressButton('Trend: Chain · Watch');

    const name = /^Chain wear chart with 3 results\. First: 20, Good, .* Latest: 50, Watch/;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it('says when it starts for a part without a result', async () => {
    await renderHistory({ serviceRecords: [buildServiceRecord()] });

    await selectOption('Chain');

    expect(await screen.findByText(/starts with this part’s first result/)).toBeOnTheScreen();
  });

  it('has a legend when a result is measured', async () => {
    await renderHistory({ scans: [...risingScans, buildResult(40, 5, { kind: 'measurement' })] });

    await selectOption('Chain');

    expect(await screen.findByText('Measured')).toBeOnTheScreen();
  });

  it('shows the forecast to a Pro rider', async () => {
    await renderHistory({ user: buildUser({ isPro: true }), scans: risingScans });

    await selectOption('Chain');

    expect(await screen.findByText(/reaches Danger around/)).toBeOnTheScreen();
  });

  it('links a free rider to the Paywall instead of the forecast', async () => {
    await renderHistory({ scans: risingScans });
    await selectOption('Chain');
    expect(screen.queryByText(/reaches Danger around/)).not.toBeOnTheScreen();

    await pressButton(/with Pro/);

    expect(await screen.findByRole('heading', { name: 'Wearline Pro' })).toBeOnTheScreen();
  });

  it('does not mention Pro when there is no forecast', async () => {
    await renderHistory({ scans: risingScans.slice(1) });

    await selectOption('Chain');

    await screen.findByRole('img', { name: /2 results/ });
    expect(screen.queryByText(/with Pro/)).not.toBeOnTheScreen();
  });
});
