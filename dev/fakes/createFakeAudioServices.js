import { randomUUID } from 'node:crypto';

import { buildWaveFile } from '../chat/buildWaveFile';

function createFakePlayer(source, onStatus) {
  const player = {
    source,
    rate: 1,
    isReleased: false,
    status: { isLoaded: true, isPlaying: false, positionSec: 0, durationSec: 0 },
    /** For tests: reports a change, such as `{ positionSec: 3 }` or `{ hasFinished: true }`. */
    reportStatus(change) {
      player.status = { ...player.status, ...change };
      onStatus(player.status);
    },
    play: () => player.reportStatus({ isPlaying: true }),
    pause: () => player.reportStatus({ isPlaying: false }),
    seekTo: async (positionSec) => player.reportStatus({ positionSec }),
    setRate: (rate) => (player.rate = rate),
    release: () => (player.isReleased = true),
  };
  return player;
}

function createFakeRecorder(files) {
  let permission = { state: 'granted' };
  let durationSec = 0;

  const recorder = {
    isRecording: false,
    getPermission: async () => permission.state,
    async requestPermission() {
      if (permission.state === 'undetermined') permission.state = permission.promptAnswer;
      return permission.state;
    },
    async startRecording() {
      recorder.isRecording = true;
      durationSec = 0;
      return { getStatus: () => ({ durationSec, level: 0.5 }), stop: stopRecording };
    },
    /** For tests: sets how long the running recording has lasted. */
    setDuration: (seconds) => (durationSec = seconds),
    /** For tests: `promptAnswer` follows an 'undetermined' state. */
    setPermission: (state, promptAnswer = 'granted') => (permission = { state, promptAnswer }),
  };

  async function stopRecording() {
    recorder.isRecording = false;
    const path = `temporary/${randomUUID()}`;
    const content = buildWaveFile(durationSec);
    await files.writeContent(path, content);
    const uri = files.getUri(path);
    return { uri, name: 'voice-note.wav', mime: 'audio/wav', sizeBytes: content.length };
  }

  return recorder;
}

/** `audio.players` lists every player that was opened. Recordings are written to `files`. */
export function createFakeAudioServices({ files }) {
  const players = [];

  async function openPlayer(source, onStatus) {
    players.push(createFakePlayer(source, onStatus));
    return players.at(-1);
  }

  return { audio: { players, openPlayer }, recorder: createFakeRecorder(files) };
}
