import { WebView } from 'react-native-webview';

// The library hands a URL outside this list to the system's browser, without asking.
const ALL_ORIGINS = ['*'];

/** The last two segments, since iOS reports a path with or without its "/private" prefix. */
function getPathEnd(url) {
  return url.replace(/#.*/, '').split('/').slice(-2).join('/');
}

/** A WebView that shows the local file at `uri` and cannot leave it. */
export function LocalWebView({ uri, allowedSchemes = [], onError, ...props }) {
  function isAllowed({ url }) {
    if (url.startsWith('file:///')) return getPathEnd(url) === getPathEnd(uri);
    return allowedSchemes.some((scheme) => url.startsWith(`${scheme}:`));
  }

  return (
    <WebView
      source={{ uri }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isAllowed}
      onOpenWindow={() => {}}
      allowsLinkPreview={false}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      {...props}
    />
  );
}
