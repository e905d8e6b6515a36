import { screen, waitFor } from '@testing-library/react-native';
import { audioMock } from '@test/expoAudioMock';
import { buildScan } from '@test/factories';
import { API_URL, mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { pressButton, renderSignedInApp } from '@test/renderApp';

const scan = buildScan({
  kind: 'audio',
  component: 'drivetrain',
  noiseCondition: 'pedalling',
  durationSec: 8,
  acousticFeatures: {
    levelDbfs: -30,
    soundPattern: 'periodic_clicks',
    impulseRateHz: 1,
    dominantFrequencyHz: null,
    envelope: [0.1, 1, 0.1, 1],
  },
});

async function openResult() {
  mockApi({ scans: [scan] });
  await renderSignedInApp();
  await pressButton(/^Drivetrain noise/);
  await screen.findByRole('button', { name: 'Play recording' });
}

async function startPlayback() {
  await pressButton('Play recording');
  await screen.findByText('0:00');
}

it('describes what was measured', async () => {
  await openResult();

  expect(screen.getByText(/a regular click, about 60 times a minute/)).toBeVisible();
});

it('streams the recording with the Bearer header', async () => {
  await openResult();

  await startPlayback();

  expect(audioMock.player.replace).toHaveBeenCalledWith({
    uri: `${API_URL}/scans/${scan.id}/media`,
    headers: { Authorization: 'Bearer test-token' },
  });
});

it('plays even when the phone is in silent mode', async () => {
  await openResult();

  await startPlayback();

  expect(audioMock.mode).toMatchObject({ playsInSilentMode: true, allowsRecording: false });
});

it('shows the playback position', async () => {
  await openResult();
  await startPlayback();

  audioMock.player.emit({ playing: true, currentTime: 3.2, duration: 8 });

  expect(await screen.findByText('0:03')).toBeVisible();
});

it('offers to play again at the end', async () => {
  await openResult();
  await startPlayback();

  audioMock.player.emit({ playing: false, didJustFinish: true });

  expect(await screen.findByRole('button', { name: 'Play recording' })).toBeEnabled();
});

it('stops when another screen opens', async () => {
  await openResult();
  await startPlayback();

  await pressButton('Repair guide');

  await waitFor(() => expect(audioMock.player.pause).toHaveBeenCalled());
});

it('does not use the released player when the screen closes during playback', async () => {
  await openResult();
  await startPlayback();

  await pressButton('Back');

  await waitFor(() => expect(audioMock.player.isReleased).toBe(true));
  expect(audioMock.player.callCountAfterRelease).toBe(0);
});

it('explains a playback error', async () => {
  await openResult();
  await startPlayback();

  audioMock.player.emit({ playing: false, error: 'Source error' });

  expect(await screen.findByText(/The recording didn’t play/)).toBeVisible();
});

it('disables playback of a remote recording while offline', async () => {
  await openResult();

  setPhoneOnline(false);

  expect(await screen.findByText('Playing this recording needs a connection.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play recording' })).toBeDisabled();
});
