import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createEmitter } from '../utils/createEmitter';
import { networkMonitor } from './networkMonitor';

jest.mock('expo-network');

function subscribeListener() {
  const stateEmitter = createEmitter<NetworkState>();
  jest.mocked(addNetworkStateListener).mockImplementation((callback) => ({ remove: stateEmitter.subscribe(callback) }));
  const listener = jest.fn();
  return { listener, emitState: stateEmitter.emit, unsubscribe: networkMonitor.subscribeToChanges(listener) };
}

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])('maps %j to isOnline %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await networkMonitor.isOnline()).toBe(expected);
});

it('skips an event that repeats the previous state', () => {
  const { listener, emitState } = subscribeListener();

  [true, true, false, true].forEach((isInternetReachable) => emitState({ isInternetReachable }));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('stops reporting after unsubscribing', () => {
  const { listener, emitState, unsubscribe } = subscribeListener();

  unsubscribe();
  emitState({ isInternetReachable: true });

  expect(listener).not.toHaveBeenCalled();
});
