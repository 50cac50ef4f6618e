import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { appState } from './appState';
import { createAudioServices } from './audio/createAudioServices';
import { clipboard } from './clipboard';
import { createContactServices } from './contacts/createContactServices';
import { createConnectivity } from './createConnectivity';
import { createCrashReports } from './createCrashReports';
import { DateTimePicker } from './dateTimePicker/DateTimePicker';
import { createFileServices } from './files/createFileServices';
import { getApiUrl } from './getApiUrl';
import { getLocaleSettings } from './getLocaleSettings';
import { haptics } from './haptics';
import { linking } from './linking';
import { createPushServices } from './push/createPushServices';
import { shareText } from './shareText';
import { tokenStorage } from './tokenStorage';
import { createViewerServices } from './viewer/createViewerServices';

/** Builds every adapter that the app needs from the phone. Call it once, in the entry point. */
export function createDeviceServices() {
  return {
    // First, so that an error in another adapter's setup is reported.
    crashReports: createCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
    apiUrl: getApiUrl(process.env.EXPO_PUBLIC_API_URL),
    appVersion: Constants.expoConfig?.version,
    fetch,
    WebSocket,
    storage: AsyncStorage,
    tokenStorage,
    connectivity: createConnectivity(),
    appState,
    createId: randomUUID,
    restartApp: () => reloadAppAsync(),
    getLocaleSettings,
    haptics,
    linking,
    clipboard,
    shareText,
    DateTimePicker,
    ...createPushServices(),
    ...createFileServices(),
    ...createViewerServices(),
    ...createAudioServices(),
    ...createContactServices(),
  };
}
