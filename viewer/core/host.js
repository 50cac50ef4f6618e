import { ViewerError } from './ViewerError';

const handlersByType = new Map();

async function handleMessage(message) {
  try {
    await handlersByType.get(message.type)?.(message);
  } catch (error) {
    console.warn(error);
    postToHost({ type: 'failed', reason: error instanceof ViewerError ? error.reason : 'damaged' });
  }
}

// Android dispatches the app's messages on the document without bubbling, and iOS on the window.
window.addEventListener(
  'message',
  (event) => {
    // Libraries schedule work with window.postMessage. Only those events have a source.
    if (event.source === null) handleMessage(JSON.parse(event.data));
  },
  { capture: true },
);

/** Sets the handler of the app's messages of `type`. Its errors are reported as 'failed'. */
export function listenToHost(type, handler) {
  handlersByType.set(type, handler);
}

export function postToHost(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}
