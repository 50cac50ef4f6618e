import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import pageAsset from '../../viewer/dist/viewer.html';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** The page that the phone ships, in a frame, with the bridge of react-native-webview. */
function PreviewDocumentView({ ref, uri, onLoad, onMessage }) {
  const frameRef = useRef(null);
  const onMessageRef = useRef(onMessage);

  useEffect(() => {
    onMessageRef.current = onMessage;
  });

  useImperativeHandle(
    ref,
    () => ({
      send(message) {
        const event = new MessageEvent('message', { data: JSON.stringify(message) });
        frameRef.current?.contentWindow?.dispatchEvent(event);
      },
    }),
    [],
  );

  function handleLoad() {
    frameRef.current.contentWindow.ReactNativeWebView = {
      postMessage: (text) => onMessageRef.current(JSON.parse(text)),
    };
    onLoad(uri);
  }

  const pageUri = Asset.fromModule(pageAsset).uri;
  return (
    <iframe ref={frameRef} title="Document" src={pageUri} style={FILL_STYLE} onLoad={handleLoad} />
  );
}

/** A video element cannot send headers, so this fetches the whole file before it plays. */
function PreviewVideoView({ source: { uri, headers }, label, isActive, onError }) {
  const videoRef = useRef(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    fetch(uri, { headers })
      .then((response) => response.blob())
      .then((blob) => (video.src = URL.createObjectURL(blob)))
      .catch(() => reportError());
    return () => URL.revokeObjectURL(video.src);
  }, [uri, headers]);

  useEffect(() => {
    if (!isActive) videoRef.current.pause();
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      aria-label={label}
      controls
      autoPlay
      style={{ flex: 1, minHeight: 0 }}
      onError={onError}
    />
  );
}

export function createPreviewViewerServices() {
  return {
    viewer: {
      DocumentView: PreviewDocumentView,
      SystemDocumentView: null,
      VideoView: PreviewVideoView,
    },
  };
}
