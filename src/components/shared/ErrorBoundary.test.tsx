import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

it('renders its children again when the rider restarts after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Content</Text>;
  }
  render(<Content />, { wrapper: ErrorBoundary });
  shouldThrow = false;

  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
