import { createFakeAudioServices } from '../../../dev/fakes/createFakeAudioServices';
import { createVoiceRecorder } from './createVoiceRecorder';

let recorder;
let voiceRecorder;

beforeEach(() => {
  jest.useFakeTimers();
  const files = { writeContent: async () => {}, getUri: (path) => `file:///${path}` };
  ({ recorder } = createFakeAudioServices({ files }));
  voiceRecorder = createVoiceRecorder({ recorder, maxDurationSec: 300 });
});

afterEach(() => jest.useRealTimers());

test('finishes with the file and its duration', async () => {
  await voiceRecorder.start({ isHeld: true });
  recorder.setDuration(7);

  expect(await voiceRecorder.finish()).toMatchObject({ uri: expect.any(String), durationSec: 7 });
});

test('stops at five minutes and keeps the note', async () => {
  await voiceRecorder.start({ isHeld: true });
  recorder.setDuration(299.7);

  jest.advanceTimersByTime(100);

  expect(recorder.isRecording).toBe(false);
  expect(await voiceRecorder.finish()).toMatchObject({ durationSec: 299.7 });
});

test('leaves the microphone off when the hold ends before the recording starts', async () => {
  const starting = voiceRecorder.start({ isHeld: true });

  expect(await voiceRecorder.finish()).toBeNull();
  expect(await starting).toBe('cancelled');
  expect(recorder.isRecording).toBe(false);
});

test('reports a refused permission', async () => {
  recorder.setPermission('undetermined', 'denied');

  expect(await voiceRecorder.start({ isHeld: false })).toBe('denied');
  expect(voiceRecorder.store.getState().status).toBe('idle');
});

test('can start again after the microphone failed', async () => {
  jest.spyOn(recorder, 'startRecording').mockRejectedValueOnce(new Error('In use by a call'));
  expect(await voiceRecorder.start({ isHeld: false })).toBe('failed');

  expect(await voiceRecorder.start({ isHeld: false })).toBe('started');
});
