import { screen } from '@testing-library/react-native';
import type { AppServices } from '@/services/appServices';
import { formatTimer } from '@/utils/recording';
import { audioMock } from './expoAudioMock';
import { buildUser } from './factories';
import { mockApi } from './mockApi';
import { pressButton, renderSignedInApp } from './renderApp';

export async function openSoundScan(services: Partial<AppServices> = {}) {
  const api = mockApi({ user: buildUser({ isPro: true }) });
  await renderSignedInApp(services);
  await screen.findByText('Pro');
  await pressButton('Sound scan');
  await screen.findByRole('button', { name: 'Start recording' });
  return api;
}

export async function startRecording(durationMs: number) {
  await pressButton('Start recording');
  await screen.findByRole('timer');
  audioMock.recorder.durationMillis = durationMs;
  await screen.findByRole('timer', { name: formatTimer(durationMs) });
}

export async function recordSound(durationMs = 10_000) {
  await startRecording(durationMs);
  await pressButton('Stop recording');
}

export function findAnalyseButton() {
  return screen.findByRole('button', { name: 'Analyse' });
}
