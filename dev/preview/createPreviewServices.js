import { v4 as createUuid } from 'uuid';

import { version } from '../../package.json';
import { createPreviewAudioServices } from './createPreviewAudioServices';
import { createPreviewContactServices } from './createPreviewContactServices';
import { createPreviewFileServices } from './createPreviewFileServices';
import { createPreviewPushServices } from './createPreviewPushServices';
import { createPreviewStorage } from './createPreviewStorage';
import { createPreviewViewerServices } from './createPreviewViewerServices';
import { getPreviewLocaleSettings } from './getPreviewLocaleSettings';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';

const DEV_API_PORT = 8000;
const TOKEN_KEY = 'cartera.token';

const tokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const connectivity = {
  // Like NetInfo, this also reports the current state to a new listener.
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

const appState = {
  subscribe(listener) {
    const notifyListener = () => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};

/** Records a call that would leave the app on a phone, so that browser tests can read it. */
function recordSystemCall(name, argument) {
  window.previewSystemCalls = [...(window.previewSystemCalls ?? []), { name, argument }];
  console.info(`[preview] ${name}`, argument ?? '');
}

export function createPreviewServices() {
  return {
    // Browser tests set `previewApiUrl` before the bundle loads, so one export serves any port.
    apiUrl: window.previewApiUrl ?? `http://${window.location.hostname}:${DEV_API_PORT}`,
    appVersion: version,
    fetch: window.fetch.bind(window),
    WebSocket: window.WebSocket,
    storage: createPreviewStorage(),
    tokenStorage,
    connectivity,
    appState,
    createId: () => createUuid(),
    // `reportError` raises the window's `error` event, which fails a browser test.
    crashReports: { captureError: (error) => window.reportError(error) },
    restartApp: () => window.location.reload(),
    getLocaleSettings: getPreviewLocaleSettings,
    haptics: { signalSelection() {}, signalImpact() {}, signalSuccess() {} },
    linking: {
      async openUrl(url) {
        recordSystemCall('openUrl', url);
        return true;
      },
      openSettings: async () => recordSystemCall('openSettings'),
    },
    clipboard: { copyText: async (text) => recordSystemCall('copyText', text) },
    shareText: async (text) => recordSystemCall('shareText', text),
    DateTimePicker: PreviewDateTimePicker,
    ...createPreviewPushServices(),
    ...createPreviewFileServices(),
    ...createPreviewViewerServices(),
    ...createPreviewAudioServices(),
    ...createPreviewContactServices(),
  };
}
