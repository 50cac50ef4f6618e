import { setAudioModeAsync } from 'expo-audio';

/** iOS resets every omitted field to its default, so each call names all that matter. */
export function setAudioMode({ allowsRecording }) {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
