import { act, screen } from '@testing-library/react-native';
import type { AppServices } from '@/services/appServices';
import { fillFields } from './forms';
import { mockApi, type ApiState } from './mockApi';
import { setPhoneOnline } from './phone';
import { pressButton, renderSignedInApp } from './renderApp';

export const PICKED_PHOTO = {
  canceled: false as const,
  assets: [{ uri: 'file:///library/photo.heic', width: 0, height: 0 }],
};

/** Offline from the picker on, so that a submitted scan stays in the queue. */
export async function openPhotoScan(
  state: Partial<ApiState> = {},
  services: Partial<AppServices> = {},
) {
  mockApi(state);
  await renderSignedInApp(services);
  await pressButton('Photo scan');
  await screen.findByText('Which part?');
  act(() => setPhoneOnline(false));
}

export function typeNote(note: string) {
  return fillFields({ 'Note (optional)': note });
}
