import { VideoView as NativeVideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';

// The app is portrait only, and a video in full screen may rotate.
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'default' };

/** Plays `source` (`{ uri, headers? }`) with the platform's controls, and pauses unless `isActive`. */
export function VideoView({ source, label, isActive, onError }) {
  const player = useVideoPlayer(source, (newPlayer) => newPlayer.play());

  const handleStatus = useEffectEvent(({ status }) => status === 'error' && onError());

  useEffect(() => {
    const subscription = player.addListener('statusChange', (event) => handleStatus(event));
    // A local file can fail before the listener is added.
    handleStatus(player);
    return () => subscription.remove();
  }, [player]);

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
