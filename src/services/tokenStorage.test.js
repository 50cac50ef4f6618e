import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

test('returns the stored token', async () => {
  await tokenStorage.setToken('token');

  expect(await tokenStorage.getToken()).toBe('token');
});

test('returns null after the token is deleted', async () => {
  await tokenStorage.setToken('token');
  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('keeps the token readable while the phone is locked', async () => {
  await tokenStorage.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('rejects on a keychain error instead of reporting no token', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));

  await expect(tokenStorage.getToken()).rejects.toThrow('not allowed');
});
