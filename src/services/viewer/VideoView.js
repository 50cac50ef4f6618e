import { useEventListener } from 'expo';
import { VideoView as NativeVideoView, useVideoPlayer } from 'expo-video';
import { useEffect } from 'react';

// The app is portrait only, and a video in full screen may rotate.
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'default' };

/** Plays `source` (`{ uri, headers? }`) with the platform's controls, and pauses unless `isActive`. */
export function VideoView({ source, label, isActive, onError }) {
  const player = useVideoPlayer(source, (newPlayer) => newPlayer.play());

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => {
    if (!isActive) player.pause();
  }, [player, isActive]);

  return (
    <NativeVideoView
      aria-label={label}
      player={player}
      nativeControls
      contentFit="contain"
      fullscreenOptions={FULLSCREEN_OPTIONS}
      // A SurfaceView ignores the stack's transitions and draws over dialogs.
      surfaceType="textureView"
      style={{ flex: 1 }}
    />
  );
}
