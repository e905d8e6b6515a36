import { mockApi } from '@test/mockApi';
import { renderSignedInApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

it('opens the tabs for a saved session', async () => {
  mockApi();

  await renderSignedInApp();

  expect(await screen.findByLabelText('History')).toBeOnTheScreen();
});
