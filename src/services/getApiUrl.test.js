import Constants from 'expo-constants';

import { getApiUrl } from './getApiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  Constants.expoConfig = {};
});

test('prefers the configured URL, without its trailing slash', () => {
  Constants.expoConfig.hostUri = '192.168.1.20:8081';

  expect(getApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:8000'],
  ['laptop.local', 'http://laptop.local:8000'],
  ['[fd00::1]:8081', 'http://[fd00::1]:8000'],
])('derives the development URL from the Expo host %s', (hostUri, expectedUrl) => {
  Constants.expoConfig.hostUri = hostUri;

  expect(getApiUrl(undefined)).toBe(expectedUrl);
});

test('names the missing variable in a release', () => {
  expect(() => getApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL must be set');
});

test('rejects a URL with no scheme', () => {
  expect(() => getApiUrl('api.example.com')).toThrow('must be an HTTP or HTTPS URL');
});
