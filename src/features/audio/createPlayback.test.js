import { createFakeAudioServices } from '../../../dev/fakes/createFakeAudioServices';
import { createPlayback } from './createPlayback';

let players;
let playback;

beforeEach(() => {
  const { audio } = createFakeAudioServices({});
  players = audio.players;
  playback = createPlayback({ openPlayer: audio.openPlayer, getSource: (id) => ({ uri: id }) });
});

test('releases a clip when another starts', async () => {
  await playback.play('first');

  await playback.play('second');

  expect(players.map(({ isReleased }) => isReleased)).toEqual([true, false]);
  expect(playback.store.getState()).toMatchObject({ id: 'second', status: 'playing' });
});

test('resumes a paused clip on the same player', async () => {
  await playback.play('clip');
  playback.pause();

  await playback.play('clip');

  expect(players).toMatchObject([{ status: { isPlaying: true } }]);
});

test('does not play a clip that was stopped while it opened', async () => {
  const opening = playback.play('clip');

  playback.stop();
  await opening;

  expect(players).toMatchObject([{ isReleased: true, status: { isPlaying: false } }]);
});

test('starts from a position that was chosen before playing', async () => {
  playback.seekTo('clip', 4);

  await playback.play('clip');

  expect(players[0].status.positionSec).toBe(4);
});

test('returns to the start when the clip ends', async () => {
  await playback.play('clip');

  players[0].reportStatus({ positionSec: 7, hasFinished: true });

  expect(playback.store.getState()).toMatchObject({ status: 'idle', positionSec: 0 });
});

test('shows a clip as paused when the system pauses it', async () => {
  await playback.play('clip');

  players[0].reportStatus({ isPlaying: false });

  expect(playback.store.getState().status).toBe('paused');
});

test('opens a new player for a clip that failed', async () => {
  await playback.play('clip');
  players[0].reportStatus({ hasFailed: true });
  expect(playback.store.getState().status).toBe('failed');

  await playback.play('clip');

  expect(players[1].status.isPlaying).toBe(true);
});

test('keeps the speed for the next clip', async () => {
  await playback.play('first');
  playback.cycleRate();

  await playback.play('second');

  expect(players[1].rate).toBe(1.5);
});
