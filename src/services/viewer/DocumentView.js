import { useImperativeHandle, useRef } from 'react';

import { LocalWebView } from './LocalWebView';
import { useStagedDocument } from './useStagedDocument';

/**
 * Hosts the viewer's page for the local file at `uri`. Once the page has loaded, `onLoad` receives
 * the URI by which the page can read the file. `ref.send(message)` and `onMessage(message)`
 * exchange objects with it. `onError` reports a page that failed to load or whose process ended.
 */
export function DocumentView({ ref, uri, backgroundColor, onLoad, onMessage, onError }) {
  const webViewRef = useRef(null);
  const stagedDocument = useStagedDocument(uri, onError);

  useImperativeHandle(
    ref,
    () => ({ send: (message) => webViewRef.current?.postMessage(JSON.stringify(message)) }),
    [],
  );

  if (!stagedDocument) return null;
  return (
    <LocalWebView
      ref={webViewRef}
      uri={stagedDocument.pageUri}
      allowingReadAccessToURL={stagedDocument.directoryUri}
      allowFileAccess
      allowFileAccessFromFileURLs
      // The page scrolls, zooms and sizes its text itself.
      bounces={false}
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      minimumFontSize={1}
      style={{ backgroundColor }}
      onLoad={() => onLoad(stagedDocument.documentUri)}
      onMessage={(event) => onMessage(JSON.parse(event.nativeEvent.data))}
      onError={onError}
    />
  );
}
