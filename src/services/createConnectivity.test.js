import { DeviceEventEmitter, NativeModules } from 'react-native';

// NetInfo looks its native module up when it is imported.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener() {},
  removeListeners() {},
};
const { createConnectivity } = require('./createConnectivity');

async function subscribeInState(nativeState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);
  await new Promise(setImmediate);
  return { listener, unsubscribe };
}

function emitState(nativeState) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
}

test.each([
  ['Wi-Fi with no internet', { type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  ['an unknown network', { type: 'unknown', isConnected: false }, true],
  ['airplane mode', { type: 'none', isConnected: false }, false],
])('reports the initial state of %s', async (description, nativeState, isOnline) => {
  const { listener } = await subscribeInState(nativeState);

  expect(listener).toHaveBeenLastCalledWith(isOnline);
});

test('reports a lost connection', async () => {
  const { listener } = await subscribeInState({ type: 'wifi', isConnected: true });

  emitState({ type: 'none', isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('stops reporting after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeInState({ type: 'wifi', isConnected: true });

  unsubscribe();
  emitState({ type: 'none', isConnected: false });

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability request', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  await subscribeInState({ type: 'wifi', isConnected: true });

  expect(fetch).not.toHaveBeenCalled();
});
