import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { audioMock, requestRecordingPermissionsAsync } from '@test/expoAudioMock';
import { BIKE_ID, buildUser } from '@test/factories';
import { mockApi } from '@test/mockApi';
import { setAppState, setPhoneOnline } from '@test/phone';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import type { AppServices } from '@/services/appServices';
import { deviceMediaStorage } from '@/services/localMediaStorage';
import { getQueuedScans } from '@/stores/scanQueueStore';
import { formatTimer } from '@/utils/recording';

afterEach(() => setAppState('active'));

async function openSoundScan(services: Partial<AppServices> = {}) {
  const api = mockApi({ user: buildUser({ isPro: true }) });
  await renderSignedInApp(services);
  await screen.findByText('Pro');
  await pressButton('Sound scan');
  await screen.findByRole('button', { name: 'Start recording' });
  return api;
}

async function startRecording(durationMs: number) {
  await pressButton('Start recording');
  await screen.findByRole('timer');
  audioMock.recorder.durationMillis = durationMs;
  await screen.findByRole('timer', { name: formatTimer(durationMs) });
}

async function recordSound(durationMs = 10_000) {
  await startRecording(durationMs);
  await pressButton('Stop recording');
}

async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

function findAnalyseButton() {
  return screen.findByRole('button', { name: 'Analyse' });
}

describe('setup', () => {
  it('gives the instruction for the selected noise condition', async () => {
    await openSoundScan();

    await selectOption('Braking');

    expect(await screen.findByText(/squeeze the brake/)).toBeVisible();
  });

  it.each(['Motor', 'Other'])('links to Battery safety for the area %s', async (area) => {
    await openSoundScan();

    await selectOption(area);
    await pressButton(/Battery safety/);

    expect(await screen.findByRole('heading', { name: 'Battery safety' })).toBeVisible();
  });
});

describe('microphone permission', () => {
  it('opens the system settings after a denial', async () => {
    const openAppSettings = jest.fn();
    await openSoundScan({ systemSettings: { openAppSettings } });
    audioMock.isPermissionGranted = false;

    await pressButton('Start recording');
    await pressButton('Open Settings');

    expect(openAppSettings).toHaveBeenCalled();
  });

  it('is rechecked on foreground', async () => {
    await openSoundScan();
    audioMock.isPermissionGranted = false;
    await pressButton('Start recording');
    await screen.findByText('Microphone access is off');

    audioMock.isPermissionGranted = true;
    setAppState('active');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeVisible();
  });

  it('does not use the released recorder when granted after the screen closed', async () => {
    await openSoundScan();
    let resolvePermission = (_permission: { granted: boolean }) => {};
    const permission = new Promise((resolve) => (resolvePermission = resolve));
    requestRecordingPermissionsAsync.mockReturnValueOnce(permission);
    await pressButton('Start recording');
    await pressButton('Close');
    await waitFor(() => expect(audioMock.recorder.isReleased).toBe(true));

    resolvePermission({ granted: true });
    await new Promise(setImmediate);

    expect(audioMock.recorder.callCountAfterRelease).toBe(0);
  });
});

describe('recording', () => {
  it('ignores a second tap while the recorder is starting', async () => {
    await openSoundScan();
    requestRecordingPermissionsAsync.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Start recording');
    await pressButton('Start recording');

    expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('refuses a recording shorter than 5 s', async () => {
    await openSoundScan();

    await recordSound(4_900);

    expect(await screen.findByText('That was too short')).toBeVisible();
  });

  it('accepts a recording of exactly 5 s', async () => {
    await openSoundScan();

    await recordSound(5_000);

    expect(await findAnalyseButton()).toBeVisible();
  });

  it('warns while the level is very low', async () => {
    await openSoundScan();
    audioMock.recorder.metering = -70;

    await startRecording(6_000);

    expect(screen.getByText('Very quiet. Move the phone closer')).toBeVisible();
  });

  it('stops itself at 30 s', async () => {
    await openSoundScan();
    await startRecording(20_000);

    audioMock.recorder.durationMillis = 30_020;

    await findAnalyseButton();
    expect(screen.getByText('0:30')).toBeVisible();
  });

  it('does not report the native time limit as an interruption', async () => {
    await openSoundScan();
    await startRecording(29_900);

    audioMock.recorder.finish();

    await findAnalyseButton();
    expect(screen.queryByText('The recording was interrupted')).toBeNull();
  });

  it('keeps a long enough recording when the app goes to the background', async () => {
    await openSoundScan();
    await startRecording(8_000);

    setAppState('background');

    expect(await screen.findByText(/We kept what was recorded/)).toBeVisible();
    expect(screen.getByText('0:08')).toBeVisible();
  });

  it('asks for a new recording when a call pauses it before 5 s', async () => {
    await openSoundScan();
    await startRecording(2_000);

    audioMock.recorder.isRecording = false;

    expect(await screen.findByText(/stopped it before 5 seconds/)).toBeVisible();
    expect(audioMock.recorder.stop).toHaveBeenCalled();
  });

  it('explains a recorder that fails to start', async () => {
    await openSoundScan();
    audioMock.recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Microphone busy'));

    await pressButton('Start recording');

    expect(await screen.findByText('We couldn’t record')).toBeVisible();
  });

  it('explains an encoder error during the recording', async () => {
    await openSoundScan();
    await startRecording(8_000);

    audioMock.recorder.emit({ isFinished: true, hasError: true, url: null });

    expect(await screen.findByText('We couldn’t record')).toBeVisible();
  });

  it('leaves the recording mode when the screen closes during a recording', async () => {
    await openSoundScan();
    await startRecording(2_000);

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(audioMock.mode.allowsRecording).toBe(false));
    expect(audioMock.recorder.callCountAfterRelease).toBe(0);
  });
});

describe('review', () => {
  it('plays the recorded file', async () => {
    await openSoundScan();
    await recordSound();

    await pressButton('Play recording');

    await waitFor(() => expect(audioMock.player.play).toHaveBeenCalled());
    expect(audioMock.player.replace).toHaveBeenCalledWith({ uri: audioMock.recorder.uri });
  });

  it('keeps the note across a new recording', async () => {
    await openSoundScan();
    await recordSound();
    await userEvent.paste(await screen.findByLabelText('Note (optional)'), 'Since Monday');

    await pressButton('Re-record');
    await recordSound(6_000);

    expect(await screen.findByDisplayValue('Since Monday')).toBeVisible();
  });

  it('asks before Close discards the recording', async () => {
    await openSoundScan();
    await recordSound();

    await pressButton('Close');

    expect(await screen.findByText('Discard this scan?')).toBeVisible();
  });

  it('queues the scan with its area, condition and note', async () => {
    await openSoundScan();
    setPhoneOnline(false);
    await selectOption('Brakes');
    await selectOption('Braking');
    await recordSound();
    await userEvent.paste(await screen.findByLabelText('Note (optional)'), ' Since Monday ');

    await pressButton('Analyse');
    await pressButton('Agree');

    await screen.findByText('Will analyse when online');
    expect(getQueuedScans()).toMatchObject([
      {
        kind: 'audio',
        bikeId: BIKE_ID,
        component: 'brakes',
        noiseCondition: 'braking',
        note: 'Since Monday',
      },
    ]);
  });

  it('queues nothing when consent is declined', async () => {
    await openSoundScan();
    await recordSound();

    await pressButton('Analyse');
    await pressButton('Not now');

    expect(getQueuedScans()).toEqual([]);
  });

  it('keeps the recording when the storage is full', async () => {
    const saveMedia = () => Promise.reject(new Error('ENOSPC'));
    await openSoundScan({ mediaStorage: { ...deviceMediaStorage, saveMedia } });
    await recordSound();

    await pressButton('Analyse');
    await pressButton('Agree');

    expect(await screen.findByText(/Your phone is out of space/)).toBeVisible();
    expect(await findAnalyseButton()).toBeEnabled();
  });

  it('opens the Paywall when Pro ended during the recording', async () => {
    const api = await openSoundScan();
    await recordSound();
    api.user = buildUser({ isPro: false });
    setPhoneOnline(false);
    setPhoneOnline(true);
    await screen.findByText('3 scans left');

    await pressButton('Analyse');

    expect(await screen.findByRole('heading', { name: 'Wearline Pro' })).toBeVisible();
  });
});

it('explains that the bike was deleted while the screen was open', async () => {
  const api = await openSoundScan();

  api.bikes = [];
  setPhoneOnline(false);
  setPhoneOnline(true);

  expect(await screen.findByText('This bike was deleted')).toBeVisible();
});
