import { NetworkError } from '../../api/errors';

const KEYS_BY_ERROR_CODE = {
  offline: 'chat:failures.offline',
  interrupted: 'chat:failures.interrupted',
  server_error: 'chat:failures.serverError',
  window_closed: 'chat:failures.windowClosed',
  undeliverable: 'chat:failures.undeliverable',
  media_too_large: 'chat:failures.tooLarge',
  payload_too_large: 'chat:failures.tooLarge',
  unsupported_format: 'chat:failures.unsupportedFormat',
  media_unavailable: 'chat:failures.mediaUnavailable',
  template_unavailable: 'chat:failures.templateUnavailable',
  rate_limited: 'chat:failures.rateLimited',
  whatsapp_unavailable: 'chat:failures.whatsAppUnavailable',
  whatsapp_not_connected: 'chat:failures.notConnected',
  token_revoked: 'chat:failures.notConnected',
  account_restricted: 'chat:failures.accountRestricted',
};

/** Returns the `errorCode` of a message whose request failed with `error`. */
export function getErrorCode(error) {
  if (error instanceof NetworkError) return 'offline';
  if (error.status >= 500 && !KEYS_BY_ERROR_CODE[error.code]) return 'server_error';
  return error.status && error.status !== 401 ? error.code : 'interrupted';
}

/** Returns a line such as "Not sent: no connection". */
export function describeSendFailure(errorCode, t) {
  if (errorCode === 'unknown_outcome') return t('chat:failures.unknownOutcome');
  const reason = t(KEYS_BY_ERROR_CODE[errorCode] ?? 'chat:failures.rejected');
  return t('chat:failures.notSent', { reason });
}
