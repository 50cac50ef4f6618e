const OFFLINE_KEY = 'e2e.offline';

function overrideOnlineFlag(offlineKey) {
  Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.getItem(offlineKey) });
}

function announceConnectivity({ offlineKey, isOffline }) {
  sessionStorage.setItem(offlineKey, isOffline ? 'true' : '');
  window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}

/**
 * Cuts a page off from the API only. Playwright's `setOffline` would also block the preview's
 * bundle, which a phone has installed, and the page could not reload.
 */
export async function createNetworkSwitch(page, apiUrl) {
  const apiHost = new URL(apiUrl).host;
  const isApiUrl = (url) => url.host === apiHost;
  const abortRequest = (route) => route.abort('internetdisconnected');
  const openSockets = [];
  let isOffline = false;

  await page.addInitScript(overrideOnlineFlag, OFFLINE_KEY);
  await page.routeWebSocket(isApiUrl, async (socket) => {
    if (isOffline) await socket.close();
    else openSockets.push(socket, socket.connectToServer());
  });

  return {
    async goOffline() {
      isOffline = true;
      await page.route(isApiUrl, abortRequest);
      await Promise.all(openSockets.splice(0).map((socket) => socket.close()));
      await page.evaluate(announceConnectivity, { offlineKey: OFFLINE_KEY, isOffline });
    },
    async goOnline() {
      isOffline = false;
      await page.unroute(isApiUrl, abortRequest);
      await page.evaluate(announceConnectivity, { offlineKey: OFFLINE_KEY, isOffline });
    },
  };
}
