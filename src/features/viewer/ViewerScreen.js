import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';
import { useAttachment, useAttachmentFile } from '../attachments/hooks';
import { AudioViewer } from './AudioViewer';
import { DocumentViewer } from './DocumentViewer';
import { TransferState, UnsupportedState } from './FileStates';
import { getViewerFormat, PAGE_FORMATS } from './getViewerFormat';
import { ImageViewer } from './ImageViewer';
import { LegacyOfficeViewer } from './LegacyOfficeViewer';
import { VideoViewer } from './VideoViewer';
import { ViewerHeader } from './ViewerHeader';

const VIEWERS = {
  ...Object.fromEntries(PAGE_FORMATS.map((format) => [format, DocumentViewer])),
  image: ImageViewer,
  audio: AudioViewer,
  video: VideoViewer,
  legacyOffice: LegacyOfficeViewer,
};

function AttachmentViewer({ attachment }) {
  const { SystemDocumentView } = useServices().viewer;
  const format = getViewerFormat(attachment);
  const Viewer = format === 'legacyOffice' && !SystemDocumentView ? undefined : VIEWERS[format];
  // A file with no preview is downloaded only if the user opens it in another app.
  const file = useAttachmentFile(attachment.id, { enabled: Boolean(Viewer) });
  const [attempt, setAttempt] = useState(0);

  function handleRetry() {
    file.retry();
    setAttempt(attempt + 1);
  }

  // A video streams, and shows the state of its download only if that fails too.
  if (Viewer && (file.status === 'ready' || format === 'video')) {
    const props = { attachment, format, file, onRetry: handleRetry };
    return <Viewer key={`${format}-${attempt}`} {...props} />;
  }
  return (
    <>
      <ViewerHeader attachment={attachment} />
      {Viewer ? (
        <TransferState attachment={attachment} file={file} />
      ) : (
        <UnsupportedState attachment={attachment} />
      )}
    </>
  );
}

export function ViewerScreen() {
  const { id } = useLocalSearchParams();
  const attachment = useAttachment(id);

  if (!attachment) return <MissingRecordScreen />;
  return (
    <Screen testID="viewer-screen">
      <AttachmentViewer key={id} attachment={attachment} />
    </Screen>
  );
}
