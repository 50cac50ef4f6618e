/** The server answered with a 4xx or 5xx status. */
export class ApiError extends Error {
  constructor({ status, code, message, fields }) {
    super(message ?? `Request failed with status ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code ?? 'unknown';
    this.fields = fields ?? null;
  }
}

/** No usable response arrived: the connection failed, timed out or was aborted. */
export class NetworkError extends Error {
  constructor(message = 'The server could not be reached', options) {
    super(message, options);
    this.name = 'NetworkError';
  }
}

/** Whether `error` is the outcome of a request, and not a fault in the app or on the phone. */
export function isRequestError(error) {
  return error instanceof ApiError || error instanceof NetworkError;
}
