import { useFormatters } from '../../settings/hooks';
import { AudioPlayer } from '../audio/AudioPlayer';
import { CenteredContent, FileHeading } from './FileStates';
import { ViewerHeader } from './ViewerHeader';

export function AudioViewer({ attachment }) {
  const { formatFileSize } = useFormatters();

  return (
    <>
      <ViewerHeader attachment={attachment} />
      <CenteredContent>
        <FileHeading
          attachment={attachment}
          title={attachment.name}
          message={formatFileSize(attachment.sizeBytes)}
        />
        <AudioPlayer attachmentId={attachment.id} />
      </CenteredContent>
    </>
  );
}
