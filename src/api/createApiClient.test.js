import { createApiClient } from './createApiClient';
import { ApiError, NetworkError } from './errors';

function buildApi(fetch) {
  const credentials = {
    readToken: async () => 'secret',
    getToken: () => 'secret',
    reportRejection: jest.fn(),
  };
  return { credentials, api: createApiClient({ apiUrl: 'http://api.test/', fetch, credentials }) };
}

const respondWith = (body, status) => jest.fn(async () => new Response(body, { status }));

const neverRespond = ({ signal }) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

test('sends the bearer token and returns the parsed body', async () => {
  const fetch = respondWith('{"inviteCode":"ABC"}', 200);

  const team = await buildApi(fetch).api.request('GET', '/team');

  expect(team).toEqual({ inviteCode: 'ABC' });
  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer secret');
});

test('throws an ApiError with the status, code and fields', async () => {
  const { api } = buildApi(respondWith('{"code":"invalid","fields":{"name":"required"}}', 422));

  await expect(api.request('GET', '/team')).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    fields: { name: 'required' },
  });
});

test("throws an ApiError for a proxy's HTML error page", async () => {
  const { api } = buildApi(respondWith('<h1>Bad gateway</h1>', 502));

  await expect(api.request('GET', '/team')).rejects.toMatchObject({ status: 502, code: 'unknown' });
});

test("throws a NetworkError for a captive portal's page", async () => {
  const { api } = buildApi(respondWith('<h1>Hotel Wi-Fi</h1>', 200));

  await expect(api.request('GET', '/team')).rejects.toThrow(NetworkError);
});

test('throws a NetworkError after the timeout', async () => {
  const { api } = buildApi(neverRespond);

  await expect(api.request('GET', '/team', { timeoutMs: 5 })).rejects.toThrow(NetworkError);
});

test('reports a 401 on an authenticated request', async () => {
  const { api, credentials } = buildApi(respondWith('{"code":"session_expired"}', 401));

  await expect(api.request('GET', '/team')).rejects.toThrow(ApiError);

  expect(credentials.reportRejection).toHaveBeenCalledWith('secret', 'session_expired');
});

test('does not report wrong sign-in credentials as an ended session', async () => {
  const { api, credentials } = buildApi(respondWith('{"code":"invalid_credentials"}', 401));

  await expect(api.request('POST', '/auth/signin', { body: {} })).rejects.toThrow(ApiError);

  expect(credentials.reportRejection).not.toHaveBeenCalled();
});
