import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { VideoView } from './VideoView';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const SOURCE = { uri: 'https://api.example.com/file', headers: { Authorization: 'Bearer token' } };

function renderVideo({ status = 'loading', isActive = true } = {}) {
  const addListener = jest.fn(() => ({ remove() {} }));
  const player = { status, play: jest.fn(), pause: jest.fn(), addListener };
  const onError = jest.fn();
  useVideoPlayer.mockImplementation((source, setUpPlayer) => {
    setUpPlayer(player);
    return player;
  });
  render(<VideoView source={SOURCE} isActive={isActive} onError={onError} />);
  return { player, onError };
}

test('plays the source with its headers', () => {
  const { player } = renderVideo();

  expect(useVideoPlayer.mock.lastCall[0]).toBe(SOURCE);
  expect(player.play).toHaveBeenCalled();
  expect(player.pause).not.toHaveBeenCalled();
});

test('pauses while it is not active', () => {
  expect(renderVideo({ isActive: false }).player.pause).toHaveBeenCalled();
});

test('reports an error during playback', () => {
  const { player, onError } = renderVideo();

  player.addListener.mock.lastCall[1]({ status: 'error' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports an error from before it subscribed', () => {
  expect(renderVideo({ status: 'error' }).onError).toHaveBeenCalled();
});
