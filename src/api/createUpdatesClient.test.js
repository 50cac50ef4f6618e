import { createUpdatesClient } from './createUpdatesClient';

function connectClient() {
  const sockets = [];
  const onHint = jest.fn();
  function WebSocket(url) {
    Object.assign(this, { url, send: jest.fn(), close: jest.fn() });
    sockets.push(this);
  }
  const credentials = { getToken: () => 'secret' };
  const url = 'https://api.test/updates';
  const client = createUpdatesClient({ url, WebSocket, credentials, onHint });
  client.connect();
  return { client, sockets, onHint };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token in the first frame, not in the URL', () => {
  const { sockets } = connectClient();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.test/updates');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('passes hints on and skips malformed frames', () => {
  const { sockets, onHint } = connectClient();

  sockets[0].onmessage({ data: 'not JSON' });
  sockets[0].onmessage({ data: '{"type":"message","conversationId":"c1"}' });

  expect(onHint.mock.calls).toEqual([[{ type: 'message', conversationId: 'c1' }]]);
});

test('waits longer before each reconnection', () => {
  const { sockets } = connectClient();
  sockets[0].onclose();
  jest.advanceTimersByTime(1000);
  sockets[1].onclose();

  jest.advanceTimersByTime(999);
  expect(sockets).toHaveLength(2);

  jest.advanceTimersByTime(1001);
  expect(sockets).toHaveLength(3);
});

test('does not reconnect after disconnect', () => {
  const { client, sockets } = connectClient();

  client.disconnect();
  sockets[0].onclose();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
