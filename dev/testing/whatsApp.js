// Drives the server's WhatsApp stand-in. The demo seeding, Jest and Playwright share it.

async function requestJson(apiUrl, method, path, { token, body } = {}) {
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

function callNumber({ apiUrl, phoneNumberId }, method, name, body) {
  return requestJson(apiUrl, method, `/dev/whatsapp/numbers/${phoneNumberId}/${name}`, { body });
}

/**
 * Resolves to the four credentials of a number that no team has. `statuses` follow each send, and
 * default to sent, delivered and read. `hasTemplates` defaults to true.
 */
function createWhatsAppNumber({ apiUrl, statuses, hasTemplates }) {
  return requestJson(apiUrl, 'POST', '/dev/whatsapp/numbers', { body: { statuses, hasTemplates } });
}

/** Performs WhatsApp's handshake, as saving the webhook in Meta's dashboard does. */
function verifyWebhook({ apiUrl, verifyToken }) {
  const query = `hub.mode=subscribe&hub.verify_token=${verifyToken}&hub.challenge=1`;
  return requestJson(apiUrl, 'GET', `/webhooks/whatsapp?${query}`);
}

/**
 * Connects the team of the owner's `token` to a number of its own. `options` are those of
 * `createWhatsAppNumber`. Resolves to the `number` that the functions below take.
 */
async function connectWhatsApp({ apiUrl, token, ...options }) {
  const credentials = await createWhatsAppNumber({ apiUrl, ...options });
  const connection = await requestJson(apiUrl, 'PUT', '/team/whatsapp', {
    token,
    body: credentials,
  });
  await verifyWebhook({ apiUrl, verifyToken: connection.verifyToken });
  return { apiUrl, ...credentials };
}

/** Resolves to the `number` of a team that is already connected, such as the demo team. */
async function getWhatsAppNumber({ apiUrl, token }) {
  const { phoneNumberId } = await requestJson(apiUrl, 'GET', '/team/whatsapp', { token });
  return { apiUrl, phoneNumberId };
}

/**
 * Resolves to `{ waMessageId }` once the server has stored the message. The worker downloads its
 * file afterwards.
 *
 * The sender is `phone` (default +34600000101; null with `userId` hides it) and `name`. The content
 * is `text`, `file` (`{ name, mime, content }`), `sample` ('photo' or 'pdf'), `voiceNoteSeconds`, or
 * `payload`, the webhook's own fields. `timestamp` is a Date.
 */
function sendAsCustomer(number, { file, ...message }) {
  const encodedFile = file && {
    name: file.name,
    mime: file.mime,
    base64: Buffer.from(file.content).toString('base64'),
  };
  return callNumber(number, 'POST', 'incoming', { ...message, file: encodedFile });
}

/** Resolves to the send requests that WhatsApp has accepted, oldest first. */
function listWhatsAppSends(number) {
  return callNumber(number, 'GET', 'outgoing');
}

/**
 * Fails one request. `failure` has the Graph `code` (default 131026, undeliverable), the
 * `operation` ('send', 'upload' or 'download') and the `mode` ('response', 'status' or 'gateway').
 */
function failNextWhatsAppRequest(number, failure = {}) {
  return callNumber(number, 'POST', 'failures', failure);
}

/** Resolves to new credentials. The server learns of the revocation at its next request. */
function revokeWhatsAppToken(number) {
  return callNumber(number, 'POST', 'revocations');
}

/**
 * Stores history without webhooks, and resolves to the conversations' ids. A conversation is
 * `{ phone, name, unread, messages }`, and a message `{ createdAt, senderUid, text, sample,
 * voiceNoteSeconds, detailType, status, errorCode }`. One with a `senderUid` is outgoing.
 */
function seedConversations({ apiUrl, token }, conversations) {
  return requestJson(apiUrl, 'POST', '/dev/whatsapp/conversations', { token, body: conversations });
}

module.exports = {
  connectWhatsApp,
  createWhatsAppNumber,
  failNextWhatsAppRequest,
  getWhatsAppNumber,
  listWhatsAppSends,
  revokeWhatsAppToken,
  seedConversations,
  sendAsCustomer,
  verifyWebhook,
};
