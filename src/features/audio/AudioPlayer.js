import { Card } from '../../components/Card';
import { useAttachment } from '../attachments/hooks';
import { AudioControls } from './AudioControls';
import { useStopPlaybackOnBlur } from './usePlayback';

/** A card that plays one audio attachment, and stops when its screen is left. */
export function AudioPlayer({ attachmentId }) {
  const attachment = useAttachment(attachmentId);
  useStopPlaybackOnBlur();

  return (
    <Card className="self-stretch">
      <AudioControls attachmentId={attachmentId} durationSec={attachment?.durationSec} />
    </Card>
  );
}
