import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { audioMock } from '@test/expoAudioMock';
import { BIKE_ID, buildUser } from '@test/factories';
import { selectOption } from '@test/forms';
import { setPhoneOnline } from '@test/phone';
import { pressButton } from '@test/renderApp';
import { findAnalyseButton, openSoundScan, recordSound } from '@test/soundScan';
import { deviceMediaStorage } from '@/services/localMediaStorage';
import { getQueuedScans } from '@/stores/scanQueueStore';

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
