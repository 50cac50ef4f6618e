import { Platform } from 'react-native';

import { DocumentView } from './DocumentView';
import { SystemDocumentView } from './SystemDocumentView';
import { VideoView } from './VideoView';

export function createViewerServices() {
  return {
    viewer: {
      DocumentView,
      // Only WKWebView has previews of its own.
      SystemDocumentView: Platform.OS === 'ios' ? SystemDocumentView : null,
      VideoView,
    },
  };
}
