// CommonJS, because the viewer's benchmark also uses it.
const { pathToFileURL } = require('node:url');

const { palettes } = require('../../../src/theme/tokens');
const { buildCssVariables } = require('../../../src/theme/variables');
const { PAGE_PATH } = require('../../../viewer/build/buildPage');

// The first is the equivalent of the WebView's allowFileAccessFromFileURLs.
const BROWSER_ARGUMENTS = ['--allow-file-access-from-files', '--disable-gpu'];

function installBridge() {
  window.hostMessages = [];
  window.ReactNativeWebView = {
    postMessage: (text) => window.hostMessages.push(JSON.parse(text)),
  };
}

function dispatchMessage(data) {
  document.dispatchEvent(new MessageEvent('message', { data }));
}

function findOutcome() {
  return window.hostMessages.find(({ type }) => ['opened', 'failed', 'password'].includes(type));
}

/** Loads the shipped page from its file URL, and plays the app's side of the bridge. */
async function loadViewerPage(page) {
  await page.addInitScript(installBridge);
  await page.goto(pathToFileURL(PAGE_PATH).href);

  const send = (message) => page.evaluate(dispatchMessage, JSON.stringify(message));
  const listMessages = (type) =>
    page.evaluate((name) => window.hostMessages.filter((message) => message.type === name), type);
  const setTheme = (name) =>
    send({
      type: 'setAppearance',
      variables: buildCssVariables(palettes[name]),
      isDark: name === 'dark',
      language: 'en',
      bottomInset: 0,
    });
  await setTheme('light');

  return {
    send,
    setTheme,
    listMessages,
    getLastMessage: async (type) => (await listMessages(type)).at(-1),

    /** Resolves to the page's 'opened', 'failed' or 'password' message. */
    async openFile(path, format, { locale = 'en-US', fontScale = 1 } = {}) {
      await send({ type: 'open', uri: pathToFileURL(path).href, format, locale, fontScale });
      return (await page.waitForFunction(findOutcome)).jsonValue();
    },
  };
}

module.exports = { BROWSER_ARGUMENTS, loadViewerPage };
