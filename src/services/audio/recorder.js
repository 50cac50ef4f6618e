import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getPermissionState } from '../getPermissionState';
import { setAudioMode } from './audioSession';

const SILENCE_DECIBELS = -50;

// The low-quality preset records AMR on Android, so this lowers the AAC preset instead.
function getRecordingOptions() {
  const preset = RecordingPresets.HIGH_QUALITY;
  return {
    extension: preset.extension,
    sampleRate: preset.sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    ...preset[Platform.OS],
  };
}

async function releaseRecorder(nativeRecorder) {
  nativeRecorder?.release();
  await setAudioMode({ allowsRecording: false });
}

function describeRecording(nativeRecorder) {
  return {
    /** Returns the recorded time, and the current loudness from 0 to 1. */
    getStatus() {
      const { durationMillis, metering = SILENCE_DECIBELS } = nativeRecorder.getStatus();
      const level = Math.min(Math.max(1 - metering / SILENCE_DECIBELS, 0), 1);
      return { durationSec: durationMillis / 1000, level };
    },

    /** Resolves to `{ uri, name, mime, sizeBytes }`, a file that the next launch deletes. */
    async stop() {
      try {
        await nativeRecorder.stop();
        const { uri } = nativeRecorder;
        return { uri, name: 'voice-note.m4a', mime: 'audio/mp4', sizeBytes: new File(uri).size };
      } finally {
        await releaseRecorder(nativeRecorder);
      }
    },
  };
}

/** The microphone. Permission states are those of `pickers`. */
export const recorder = {
  getPermission: () => getRecordingPermissionsAsync().then(getPermissionState),
  requestPermission: () => requestRecordingPermissionsAsync().then(getPermissionState),

  /** Resolves to a running recording of mono AAC. */
  async startRecording() {
    let nativeRecorder;
    try {
      await setAudioMode({ allowsRecording: true });
      nativeRecorder = new AudioModule.AudioRecorder(getRecordingOptions());
      await nativeRecorder.prepareToRecordAsync();
      nativeRecorder.record();
    } catch (error) {
      await releaseRecorder(nativeRecorder);
      throw error;
    }
    return describeRecording(nativeRecorder);
  },
};
