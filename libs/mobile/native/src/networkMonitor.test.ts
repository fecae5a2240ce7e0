import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('turns off the reachability request', () => {
  createNetworkMonitor();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('skips unknown and repeated connectivity states', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribeToConnectivity(listener);
  const [emitState] = addEventListener.mock.lastCall;

  for (const isConnected of [null, true, true, false, null, true]) emitState({ isConnected });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
