import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { deviceConnectivity } from './connectivity';

it('treats an unknown connection state as online', () => {
  const listener = jest.fn();
  deviceConnectivity.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: null });

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('refreshes the connection state when the app returns to the foreground', () => {
  deviceConnectivity.subscribe(() => {});

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it("disables NetInfo's reachability probe", () => {
  deviceConnectivity.subscribe(() => {});

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
