import limits from '../../src/api/limits.json';

const DEFAULT_PAGE_SIZE = 50;
const PREVIEW_LENGTH = 200;
const WINDOW_MS = limits.whatsappWindowHours * 3_600_000;
const KINDS = ['text', 'image', 'audio', 'video', 'document'];
const MESSAGES_PATH = /^\/conversations\/([^/]+)\/messages$/;

const createId = () => globalThis.crypto.randomUUID();
const buildResponse = (status, body) => new Response(JSON.stringify(body), { status });
const buildError = (status, code, message) => buildResponse(status, { code, message });

function buildPreview({ id, direction, kind, detailType, text, status, senderUid, createdAt }) {
  const preview = { id, direction, kind, detailType, status, senderUid, createdAt };
  const shortText = text?.slice(0, PREVIEW_LENGTH) ?? null;
  return { ...preview, text: shortText, fileName: null, durationSec: null };
}

function findInvalidField({ kind, text, attachmentId }) {
  if (!KINDS.includes(kind)) return 'kind';
  if (kind !== 'text' && !attachmentId) return 'attachmentId';
  if (kind === 'text' && !text?.trim()) return 'text';
  const maxLength = kind === 'text' ? limits.messageTextMaxLength : limits.messageCaptionMaxLength;
  return Array.from(text ?? '').length > maxLength ? 'text' : null;
}

/**
 * Serves `GET /conversations`, and `GET` and `POST /conversations/{id}/messages`, from memory for
 * one team. It holds no files, so a message's `attachment` is always null.
 */
export function createChatStandIn({ teamId = createId(), senderUid = createId() } = {}) {
  const chats = new Map();
  let revision = 0;

  function storeMessage(chat, { createdAt = new Date().toISOString(), ...fields }) {
    const message = {
      id: createId(),
      teamId,
      conversationId: chat.conversation.id,
      kind: 'text',
      detailType: null,
      text: null,
      attachmentId: null,
      attachment: null,
      mediaState: null,
      waveform: null,
      replyTo: null,
      waMessageId: null,
      errorCode: null,
      senderUid: null,
      createdAt,
      updatedAt: createdAt,
      ...fields,
    };
    chat.messages.unshift(message);
    revision += 1;
    const latestMessage = buildPreview(message);
    Object.assign(chat.conversation, {
      revision,
      latestMessage,
      lastMessageAt: createdAt,
      updatedAt: createdAt,
    });
    return message;
  }

  function createChat(phone, name) {
    const conversation = {
      id: createId(),
      teamId,
      contactId: null,
      waPhone: phone,
      waUserId: null,
      displayName: name ?? phone,
      unread: 0,
      createdAt: new Date().toISOString(),
    };
    chats.set(conversation.id, { conversation, messages: [] });
    return chats.get(conversation.id);
  }

  function listConversations() {
    const items = [...chats.values()].map((chat) => chat.conversation);
    items.sort((first, second) => second.lastMessageAt.localeCompare(first.lastMessageAt));
    return buildResponse(200, { items });
  }

  function listMessages({ messages }, query) {
    const limit = Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
    if (!(limit >= 1 && limit <= limits.messagePageMax)) {
      return buildError(422, 'validation_failed', 'limit is out of range.');
    }
    const start = messages.findIndex(({ id }) => id === query.get('before')) + 1;
    const items = messages.slice(start, start + limit);
    const nextCursor = start + limit < messages.length ? items.at(-1).id : null;
    return buildResponse(200, { items, nextCursor });
  }

  function sendMessage(chat, body) {
    const invalidField = findInvalidField(body);
    if (invalidField) return buildError(422, 'validation_failed', `${invalidField} is invalid.`);
    const { id = createId(), kind, text = null, attachmentId = null } = body;
    const storedMessage = chat.messages.find((message) => message.id === id);
    if (storedMessage) return buildResponse(201, storedMessage);
    if (Date.now() - Date.parse(chat.conversation.lastIncomingAt) >= WINDOW_MS) {
      return buildError(409, 'window_closed', 'lastIncomingAt is outside the reply window.');
    }
    const content = { id, kind, text, attachmentId, mediaState: attachmentId && 'ready' };
    const fields = { ...content, direction: 'out', status: 'sending', senderUid };
    return buildResponse(201, storeMessage(chat, fields));
  }

  return {
    /** Resolves to the Response for a fetch Request, or to null for any other route. */
    async handleRequest(request) {
      const { pathname, searchParams } = new URL(request.url);
      if (request.method === 'GET' && pathname === '/conversations') return listConversations();
      const [, conversationId] = pathname.match(MESSAGES_PATH) ?? [];
      if (!conversationId) return null;
      const chat = chats.get(conversationId);
      if (!chat) return buildError(404, 'not_found', `conversations/${conversationId} is unknown.`);
      if (request.method === 'GET') return listMessages(chat, searchParams);
      return sendMessage(chat, await request.json());
    },

    /** Stores a text from the customer with `phone`, and returns the message. */
    receiveMessage({ phone = '+34600000101', name, text, timestamp = new Date() }) {
      const chat =
        [...chats.values()].find(({ conversation }) => conversation.waPhone === phone) ??
        createChat(phone, name);
      const createdAt = timestamp.toISOString();
      chat.conversation.unread += 1;
      chat.conversation.lastIncomingAt = createdAt;
      return storeMessage(chat, { direction: 'in', status: 'delivered', text, createdAt });
    },

    /** Returns a conversation's messages, newest first. */
    getMessages: (conversationId) => chats.get(conversationId).messages,
  };
}
