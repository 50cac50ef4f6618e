import { setAudioModeAsync } from 'expo-audio';

// On iOS, expo-audio deactivates the session 100 ms after a pause unless a clip is playing by
// then. That would stop a recording that has just begun, or a clip that is still loading.
const DEACTIVATION_DELAY_MS = 150;

let pendingDeactivation;

export function pausePlayer(player) {
  player.pause();
  pendingDeactivation = new Promise((resolve) => setTimeout(resolve, DEACTIVATION_DELAY_MS));
}

/** iOS resets every omitted field to its default, so each call names all that matter. */
export async function setAudioMode({ allowsRecording }) {
  await pendingDeactivation;
  await setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
