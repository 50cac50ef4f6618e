import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the API's base URL, with no trailing slash. */
export function getApiUrl(configuredUrl) {
  if (configuredUrl) {
    if (!/^https?:\/\/[^/]/.test(configuredUrl)) {
      throw new Error(`EXPO_PUBLIC_API_URL must be an HTTP or HTTPS URL, got "${configuredUrl}".`);
    }
    return configuredUrl.replace(/\/+$/, '');
  }

  // Only a bundle served by the Expo dev server has a hostUri.
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL must be set when building a release.');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
