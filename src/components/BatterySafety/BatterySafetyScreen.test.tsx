import { mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { openTab, pressButton, renderSignedInApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

it('opens offline for a free rider', async () => {
  mockApi();
  await renderSignedInApp();
  await openTab('Settings');
  setPhoneOnline(false);

  await pressButton(/Battery safety/);

  expect(await screen.findByText(/^Call the fire service/)).toBeOnTheScreen();
});
