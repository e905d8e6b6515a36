import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { pressButton } from '@test/renderApp';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { OverflowMenu } from './OverflowMenu';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const onDelete = jest.fn();

function MenuScreen() {
  return (
    <OverflowMenu items={[{ label: 'Delete', icon: 'trash-can-outline', onPress: onDelete }]} />
  );
}

beforeEach(async () => {
  render(
    <PaperProvider>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'First' }, { name: 'Menu' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="First" component={View} />
          <Stack.Screen name="Menu" component={MenuScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </PaperProvider>,
  );
  await pressButton('More options');
});

it('runs the pressed item and closes', async () => {
  await userEvent.press(screen.getByRole('menuitem', { name: 'Delete' }));

  expect(onDelete).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen();
});

it('closes instead of its screen on a back action', () => {
  act(() => navigationRef.goBack());

  expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'More options' })).toBeOnTheScreen();
});
