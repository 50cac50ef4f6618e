import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/ServicesContext';
import { useRuntime } from '../../sync/RuntimeContext';
import { brand } from '../../theme/tokens';
import { ProblemState, TransferState } from './FileStates';
import { ViewerHeader } from './ViewerHeader';

function Player({ source, label, onError }) {
  const { VideoView } = useServices().viewer;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View className="flex-1" style={{ backgroundColor: brand.tile, paddingBottom: insets.bottom }}>
      <VideoView source={source} label={label} isActive={isFocused} onError={onError} />
    </View>
  );
}

/**
 * Streams from the server while the file downloads, and does not interrupt playback when the
 * download ends. If the stream fails, it waits for the file.
 */
export function VideoViewer({ attachment, file }) {
  const { attachments } = useRuntime();
  const [firstSource] = useState(() =>
    file.status === 'offline' ? null : attachments.getPlaybackSource(attachment.id),
  );
  const [failedUris, setFailedUris] = useState([]);
  const source = [firstSource, file.uri && { uri: file.uri }].find(
    (candidate) => candidate && !failedUris.includes(candidate.uri),
  );

  return (
    <>
      <ViewerHeader attachment={attachment} />
      {source && (
        <Player
          key={source.uri}
          source={source}
          label={attachment.name}
          onError={() => setFailedUris([...failedUris, source.uri])}
        />
      )}
      {!source && file.uri && <ProblemState attachment={attachment} reason="unplayable" />}
      {!source && !file.uri && <TransferState attachment={attachment} file={file} />}
    </>
  );
}
