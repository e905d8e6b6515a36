import { act, screen, userEvent } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { buildGuide, buildScan, getDateDaysAgo } from '@test/factories';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import type { Guide } from '@/types/api';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

const SCAN_ID = '33333333-3333-4333-8333-333333333333';

function buildScanGuide(overrides: Partial<Guide> = {}, doneCount = 0) {
  const guide = buildGuide({ scanId: SCAN_ID, ...overrides });
  return {
    ...guide,
    steps: guide.steps.map((step) => ({ ...step, done: step.order <= doneCount })),
  };
}

async function openGuide(guide: Guide | null = buildScanGuide()) {
  const api = mockApi({ scans: [buildScan({ id: SCAN_ID, guide })] });
  await renderSignedInApp();
  await pressButton(/^Chain.*Watch/);
  await pressButton('Repair guide');
  await screen.findByText(/This guide is advice only/);
  return api;
}

function getStep(order: number) {
  return screen.getByRole('checkbox', { name: new RegExp(`^Step ${order}\\.`) });
}

function interceptGeneration() {
  return interceptApi().post(`/scans/${SCAN_ID}/guide`);
}

async function regenerateGuide() {
  await pressButton('Regenerate guide');
  await pressButton('Regenerate');
}

describe('overview', () => {
  it('shows the difficulty, time, tools and parts', async () => {
    await openGuide(buildScanGuide({ difficulty: 'hard', estMinutes: 75 }));

    for (const text of ['Hard', '1 h 15 min', 'Degreaser', 'Rag', 'Chain oil']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('does not rate the damaged-battery guide as easy', async () => {
    await openGuide(buildScanGuide({ procedureId: 'damaged_battery', difficulty: 'easy' }));

    expect(screen.getByText('Never repair a battery yourself')).toBeVisible();
    expect(screen.queryByText('Easy')).toBeNull();
  });

  it('opens Battery safety from the battery warning', async () => {
    await openGuide();

    await pressButton(/Switch off the bike and remove the battery/);

    expect(await screen.findByRole('heading', { name: 'Battery safety' })).toBeVisible();
  });

  it('keeps the screen awake', async () => {
    await openGuide();

    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('checklist', () => {
  it('counts a completed step', async () => {
    await openGuide();

    await userEvent.press(getStep(2));

    expect(await screen.findByText('1/6')).toBeVisible();
    expect(getStep(2)).toBeChecked();
  });

  it('reverts a completed step on a second press', async () => {
    await openGuide(buildScanGuide({}, 2));

    await userEvent.press(getStep(2));

    expect(await screen.findByText('1/6')).toBeVisible();
  });

  it('gives haptic feedback for a completion', async () => {
    await openGuide();

    await userEvent.press(getStep(1));

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('re-renders only the step that was completed', async () => {
    await openGuide();
    await userEvent.press(getStep(6));
    await screen.findByText('1/6');
    // React creates new props for a host element whenever its component renders.
    const previousProps = screen.getAllByRole('checkbox').map(({ props }) => props);

    await userEvent.press(getStep(1));
    await screen.findByText('2/6');

    const renderedFlags = screen
      .getAllByRole('checkbox')
      .map(({ props }, index) => props !== previousProps[index]);
    expect(renderedFlags).toEqual([true, false, false, false, false, false]);
  });

  it('hides the tip of a completed step but keeps its warning', async () => {
    const [step] = buildGuide().steps;
    await openGuide(buildScanGuide({ steps: [{ ...step, tip: 'A tip', warning: 'A warning' }] }));
    expect(screen.getByText('A tip')).toBeVisible();

    await userEvent.press(getStep(1));
    await screen.findByText('1/1');

    expect(screen.queryByText('A tip')).toBeNull();
    expect(screen.getByText('A warning')).toBeVisible();
  });

  it('shows the completed state after the last step', async () => {
    await openGuide(buildScanGuide({}, 5));

    await userEvent.press(getStep(6));

    expect(await screen.findByText('All steps done')).toBeVisible();
  });

  it('shows the repair as recorded after "I fixed this" is saved', async () => {
    await openGuide();

    await pressButton('I fixed this');
    await pressButton('Save repair');

    expect(await screen.findByText('Repair recorded')).toBeVisible();
  });
});

describe('regeneration', () => {
  it('replaces the guide after confirmation', async () => {
    await openGuide(buildScanGuide({}, 3));
    interceptGeneration().reply(200, buildScanGuide({ version: 2 }));

    await regenerateGuide();

    expect(await screen.findByText('Chain · Version 2 · Commuter')).toBeVisible();
    expect(screen.getByText('0/6')).toBeVisible();
  });

  it('keeps the guide when the confirmation is cancelled', async () => {
    await openGuide(buildScanGuide({}, 3));
    const generation = interceptGeneration().reply(200, buildScanGuide({ version: 2 }));

    await pressButton('Regenerate guide');
    await pressButton('Cancel');

    expect(screen.getByText('3/6')).toBeVisible();
    expect(generation.isDone()).toBe(false);
  });

  it('keeps the guide and its completions when the model fails', async () => {
    await openGuide(buildScanGuide({}, 3));
    interceptGeneration().reply(503, buildApiError('model_unavailable'));

    await regenerateGuide();

    expect(await screen.findByText(/This guide and your ticks were kept/)).toBeVisible();
    expect(screen.getByText('3/6')).toBeVisible();
  });

  it('shows the new guide without an error when only the response was lost', async () => {
    const api = await openGuide();
    const guide = buildScanGuide({ version: 2 });
    api.scans = [{ ...api.scans[0], guide, updatedAt: getDateDaysAgo(0) }];
    interceptGeneration().replyWithError('socket hang up');

    await regenerateGuide();

    expect(await screen.findByText(/Version 2/)).toBeVisible();
    expect(screen.queryByText(/were kept/)).toBeNull();
  });

  it('is disabled with an explanation while offline', async () => {
    await openGuide();

    act(() => setPhoneOnline(false));

    expect(await screen.findByText(/Regenerating needs a connection/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Regenerate guide' })).toBeDisabled();
  });
});

describe('before the first guide exists', () => {
  it('shows the guide when the background job finishes', async () => {
    const api = await openGuide(null);
    await screen.findByText('Writing your guide…');

    api.scans = [{ ...api.scans[0], guide: buildScanGuide(), updatedAt: getDateDaysAgo(0) }];

    expect(await screen.findByText('0/6')).toBeVisible();
  });

  it('explains that the guide needs a connection while offline', async () => {
    await openGuide(null);

    act(() => setPhoneOnline(false));

    expect(await screen.findByText('This guide isn’t on your phone yet')).toBeVisible();
  });
});

it('explains that the scan was deleted while the guide was open', async () => {
  const api = await openGuide();

  api.scans = [];
  setPhoneOnline(false);
  setPhoneOnline(true);

  expect(await screen.findByText('This scan is gone')).toBeVisible();
});
