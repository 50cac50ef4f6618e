import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { pausePlayer } from './audioSession';
import { recorder } from './recorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: jest.requireActual('expo-audio/build/RecordingConstants').RecordingPresets,
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 5600 })) }));

let nativeRecorder;

const expectRecordingModeOff = () =>
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );

beforeEach(() => {
  nativeRecorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    getStatus: () => ({ durationMillis: 1500, metering: -25 }),
  };
  AudioModule.AudioRecorder.mockReturnValue(nativeRecorder);
});

test("records mono AAC with the platform's options", async () => {
  await recorder.startRecording();

  const format = Platform.select({
    ios: { outputFormat: 'aac ' },
    android: { audioEncoder: 'aac' },
  });
  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', numberOfChannels: 1, ...format }),
  );
  expect(nativeRecorder.record).toHaveBeenCalled();
});

test('reports seconds and a level from 0 to 1', async () => {
  expect((await recorder.startRecording()).getStatus()).toEqual({ durationSec: 1.5, level: 0.5 });
});

test('stops with the file, and leaves the recording mode', async () => {
  const file = await (await recorder.startRecording()).stop();

  expect(file).toMatchObject({ uri: nativeRecorder.uri, mime: 'audio/mp4', sizeBytes: 5600 });
  expectRecordingModeOff();
});

test('frees the microphone when the recorder cannot be prepared', async () => {
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('In use by a call'));

  await expect(recorder.startRecording()).rejects.toThrow('In use by a call');

  expect(nativeRecorder.release).toHaveBeenCalled();
  expectRecordingModeOff();
});

test('records only after the session deactivation that follows a pause', async () => {
  jest.useFakeTimers();
  pausePlayer({ pause() {} });

  recorder.startRecording();
  await jest.advanceTimersByTimeAsync(100);
  expect(nativeRecorder.record).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(nativeRecorder.record).toHaveBeenCalled();
  jest.useRealTimers();
});
