import createClient from 'openapi-fetch';

import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;

const PUBLIC_PATHS = new Set([
  '/auth/signup',
  '/auth/signin',
  '/auth/password-reset',
  '/auth/password-reset/confirm',
  '/health',
]);

const buildAuthorizationHeaders = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

export function createApiClient({ apiUrl, fetch, credentials }) {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  const client = createClient({ baseUrl, fetch });
  const activeControllers = new Set();

  async function requireToken() {
    const token = await credentials.readToken().catch((cause) => {
      throw new NetworkError('The session token could not be read', { cause });
    });
    if (!token) throw new ApiError({ status: 401, code: 'session_expired' });
    return token;
  }

  async function send(method, path, options) {
    const { signal } = options;
    try {
      if (signal.aborted) throw new Error('Aborted before the request was sent');
      const result = await client.request(method, path, options);
      if (signal.aborted) throw new Error('Aborted after the response arrived');
      return result;
    } catch (cause) {
      throw new NetworkError(`${method} ${path} got no usable response`, { cause });
    }
  }

  /**
   * Returns the response body, or throws ApiError or NetworkError. Takes the options of
   * openapi-fetch, `timeoutMs`, and `isPublic` to send the request without the session token.
   */
  async function request(method, path, options = {}) {
    const {
      signal,
      headers,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      isPublic = PUBLIC_PATHS.has(path),
      ...fetchOptions
    } = options;
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timeout = setTimeout(abort, timeoutMs);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    if (!isPublic) activeControllers.add(controller);

    try {
      const token = isPublic ? null : await requireToken();
      const { data, error, response } = await send(method, path, {
        ...fetchOptions,
        headers: { ...buildAuthorizationHeaders(token), ...headers },
        signal: controller.signal,
      });
      if (response.ok) return data;

      const { code, message, fields } = error ?? {};
      if (response.status === 401 && token) await credentials.reportRejection(token, code);
      throw new ApiError({ status: response.status, code, message, fields });
    } finally {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', abort);
      activeControllers.delete(controller);
    }
  }

  return {
    request,
    getUrl: (path) => `${baseUrl}${path}`,
    getAuthorizationHeaders: () => buildAuthorizationHeaders(credentials.getToken()),
    abortAuthenticatedRequests: () => activeControllers.forEach((controller) => controller.abort()),
  };
}
