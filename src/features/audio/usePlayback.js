import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useRuntime } from '../../sync/RuntimeContext';
import { createPlayback } from './createPlayback';

const playbacksByRuntime = new WeakMap();

function getPlayback(runtime) {
  if (!playbacksByRuntime.has(runtime)) {
    const { openPlayer } = runtime.services.audio;
    const getSource = runtime.attachments.getPlaybackSource;
    playbacksByRuntime.set(runtime, createPlayback({ openPlayer, getSource }));
  }
  return playbacksByRuntime.get(runtime);
}

/** Returns the playback that all screens share. Clips are named by their attachment id. */
export function usePlayback() {
  return getPlayback(useRuntime());
}

/** Stops playback when the calling screen is left. Rows cannot do it: they unmount on scroll. */
export function useStopPlaybackOnBlur() {
  const playback = usePlayback();
  useFocusEffect(useCallback(() => playback.stop, [playback]));
}
