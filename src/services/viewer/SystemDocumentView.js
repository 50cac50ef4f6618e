import { LocalWebView } from './LocalWebView';

// WKWebView converts an Office file to HTML, and loads the result under this scheme.
const PREVIEW_SCHEMES = ['x-apple-ql-id'];

/** The preview of iOS for a DOC, XLS or PPT file. It chooses the format by the URI's extension. */
export function SystemDocumentView({ uri, onError }) {
  return (
    <LocalWebView
      uri={uri}
      allowedSchemes={PREVIEW_SCHEMES}
      javaScriptEnabled={false}
      incognito
      onError={onError}
    />
  );
}
