import { createElement } from './dom';
import { ViewerError } from './ViewerError';

// fetch() rejects file URLs, and neither WebView answers a range request for one.
function requestBytes(uri) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(new Uint8Array(request.response));
    request.onerror = () => reject(new ViewerError('interrupted', 'The request for uri failed.'));
    request.send();
  });
}

/** Reads the file at `uri`, then forbids every later request, to local files too. */
export async function readDocument(uri) {
  const bytes = await requestBytes(uri);
  document.head.append(
    createElement('meta', { httpEquiv: 'Content-Security-Policy', content: "connect-src 'none'" }),
  );
  if (bytes.length === 0) throw new ViewerError('empty', 'The file has 0 bytes.');
  return bytes;
}
