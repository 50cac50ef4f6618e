import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDeviceServices } from './createDeviceServices';

jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'localhost:8081' } }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

// Node 20 has no global WebSocket.
globalThis.WebSocket ??= require('ws');

const services = createDeviceServices();

test('has a fake for every service', () => {
  const fakeServices = createFakeServices({ apiUrl: services.apiUrl, fetch, WebSocket });

  expect(Object.keys(fakeServices)).toEqual(expect.arrayContaining(Object.keys(services)));
});

test('restarts the app by reloading its JavaScript', async () => {
  globalThis.expo.reloadAppAsync = jest.fn();

  await services.restartApp();

  expect(globalThis.expo.reloadAppAsync).toHaveBeenCalled();
});

test.each([
  ['signalSelection', 'selectionAsync'],
  ['signalImpact', 'impactAsync'],
  ['signalSuccess', 'notificationAsync'],
])('haptics.%s calls %s and ignores its failure', async (method, nativeMethod) => {
  Haptics[nativeMethod].mockRejectedValue(new Error('No vibrator.'));

  await services.haptics[method]();

  expect(Haptics[nativeMethod]).toHaveBeenCalled();
});

test('opens a URL', async () => {
  expect(await services.linking.openUrl('tel:+34600111222')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+34600111222');
});

test('reports a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  expect(await services.linking.openUrl('mailto:ana@example.com')).toBe(false);
});

test('takes a failed call for a cancellation on iOS, and for a missing app on Android', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await services.linking.openUrl('tel:+34600111222')).toBe(Platform.OS === 'ios');
});

test('opens the system settings', async () => {
  await services.linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('copies text', async () => {
  await services.clipboard.copyText('K7M2-9XQ4');

  expect(setStringAsync).toHaveBeenCalledWith('K7M2-9XQ4');
});

test('shares text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await services.shareText('K7M2-9XQ4');

  expect(Share.share).toHaveBeenCalledWith({ message: 'K7M2-9XQ4' });
});
