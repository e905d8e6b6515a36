import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/App';
import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/deviceServices';
import { saveSession } from '@/stores/sessionStore';
import { buildUser } from './factories';
import { API_URL } from './mockApi';

/** Renders the whole app, with the phone's services, on whatever AsyncStorage holds. */
export function renderApp(serviceOverrides: Partial<AppServices> = {}) {
  render(<App services={{ ...createDeviceServices(API_URL), ...serviceOverrides }} />);
}

export async function renderSignedInApp(serviceOverrides: Partial<AppServices> = {}) {
  await saveSession({ token: 'test-token', user: buildUser() });
  renderApp(serviceOverrides);
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await findButton(name));
}

/** userEvent holds a press in real time, which a slow render turns into the tab's long press. */
export async function openTab(name: 'Home' | 'History' | 'Settings') {
  fireEvent.press(await screen.findByLabelText(name));
}
