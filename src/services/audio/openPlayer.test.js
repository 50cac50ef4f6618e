import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { openPlayer } from './openPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const source = { uri: 'https://api.test/file', headers: { Authorization: 'Bearer token' } };
let nativePlayer;

beforeEach(() => {
  nativePlayer = {
    addListener: jest.fn(() => ({ remove() {} })),
    seekTo: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
});

test('plays the source with its headers, also with the ringer off', async () => {
  await openPlayer(source, jest.fn());

  expect(createAudioPlayer).toHaveBeenCalledWith(source, expect.anything());
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});

test('reports the native status', async () => {
  const onStatus = jest.fn();
  await openPlayer(source, onStatus);
  const [[, listener]] = nativePlayer.addListener.mock.calls;

  listener({ playing: true, currentTime: 3, duration: 7, error: null });

  expect(onStatus).toHaveBeenCalledWith(
    expect.objectContaining({ isPlaying: true, positionSec: 3, durationSec: 7, hasFailed: false }),
  );
});

test('seeks with no tolerance', async () => {
  (await openPlayer(source, jest.fn())).seekTo(4);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(4, 0, 0);
});

test('silences and frees the native player on release', async () => {
  (await openPlayer(source, jest.fn())).release();

  expect(nativePlayer.pause).toHaveBeenCalled();
  expect(nativePlayer.release).toHaveBeenCalled();
});
