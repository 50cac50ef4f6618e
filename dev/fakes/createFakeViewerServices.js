import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

/**
 * The document view loads at once and records what it is sent in `viewer.sentMessages`. A test
 * plays the page with `fireEvent(view, 'message', message)` and `fireEvent(view, 'error')`.
 */
export function createFakeViewerServices() {
  const sentMessages = [];

  function DocumentView({ ref, onLoad, ...props }) {
    const reportLoad = useEffectEvent(onLoad);
    useImperativeHandle(ref, () => ({ send: (message) => sentMessages.push(message) }), []);
    useEffect(() => {
      reportLoad(props.uri);
    }, [props.uri]);

    return <View testID="document-view" {...props} />;
  }

  function SystemDocumentView(props) {
    return <View testID="system-document-view" {...props} />;
  }

  function VideoView(props) {
    return <View testID="video-view" {...props} />;
  }

  return {
    viewer: {
      DocumentView,
      SystemDocumentView: Platform.OS === 'ios' ? SystemDocumentView : null,
      VideoView,
      sentMessages,
    },
  };
}
