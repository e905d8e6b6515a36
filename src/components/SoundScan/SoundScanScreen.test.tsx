import { screen, waitFor } from '@testing-library/react-native';
import { audioMock, requestRecordingPermissionsAsync } from '@test/expoAudioMock';
import { selectOption } from '@test/forms';
import { setAppState, setPhoneOnline } from '@test/phone';
import { pressButton } from '@test/renderApp';
import { findAnalyseButton, openSoundScan, recordSound, startRecording } from '@test/soundScan';

afterEach(() => setAppState('active'));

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

it('explains that the bike was deleted while the screen was open', async () => {
  const api = await openSoundScan();

  api.bikes = [];
  setPhoneOnline(false);
  setPhoneOnline(true);

  expect(await screen.findByText('This bike was deleted')).toBeVisible();
});
