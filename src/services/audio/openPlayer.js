import { createAudioPlayer } from 'expo-audio';

import { pausePlayer, setAudioMode } from './audioSession';

const UPDATE_INTERVAL_MS = 100;

function describeStatus(status) {
  return {
    isLoaded: status.isLoaded,
    isPlaying: status.playing,
    isBuffering: status.isBuffering,
    positionSec: status.currentTime,
    durationSec: status.duration,
    hasFinished: status.didJustFinish,
    hasFailed: Boolean(status.error),
  };
}

/**
 * Resolves to a paused player of `source` (`{ uri, headers? }`), which calls `onStatus` on each
 * change. It holds a native decoder until `release()`.
 */
export async function openPlayer(source, onStatus) {
  await setAudioMode({ allowsRecording: false });
  const player = createAudioPlayer(source, { updateInterval: UPDATE_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus(describeStatus(status)),
  );

  return {
    play: () => player.play(),
    pause: () => pausePlayer(player),
    // Without tolerances, iOS may seek to any nearby position.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    release() {
      subscription.remove();
      pausePlayer(player);
      player.remove();
      player.release();
    },
  };
}
