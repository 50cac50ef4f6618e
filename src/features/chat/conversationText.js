import { formatPhone } from '../../lib/phone';

const KEYS_BY_KIND = {
  image: 'chat:kinds.image',
  audio: 'chat:kinds.audio',
  video: 'chat:kinds.video',
  document: 'chat:kinds.document',
};

const KEYS_BY_DETAIL_TYPE = {
  template: 'chat:details.template',
  sticker: 'chat:details.sticker',
  location: 'chat:details.location',
  contacts: 'chat:details.contacts',
  reaction: 'chat:details.reaction',
  reaction_removed: 'chat:details.reactionRemoved',
  button: 'chat:details.answer',
  interactive: 'chat:details.answer',
  order: 'chat:details.order',
  system: 'chat:details.system',
  edit: 'chat:details.edit',
  revoke: 'chat:details.revoke',
};

const DETAIL_TYPES_READ_AS_TEXT = ['template', 'button', 'interactive', 'system'];

/** Returns the contact's name, else the WhatsApp profile name, else the number. */
export function getConversationName(conversation, contact) {
  const { displayName, waPhone } = conversation;
  if (contact) return contact.name;
  return displayName && displayName !== waPhone ? displayName : formatPhone(waPhone);
}

/** Names content that is neither plain text nor a file, such as "Location". */
export function describeDetailType(detailType, t) {
  return t(KEYS_BY_DETAIL_TYPE[detailType] ?? 'chat:details.unsupported');
}

export function describeKind(kind, t) {
  return t(KEYS_BY_KIND[kind] ?? 'chat:details.unsupported');
}

/** Returns one line for a conversation's `latestMessage`, which may be null, or for a message. */
export function describeLatestMessage(message, t) {
  if (!message) return t('chat:list.noMessages');
  const { kind, detailType, fileName } = message;
  const text = message.text?.replace(/\s+/g, ' ').trim();

  if (detailType && !(text && DETAIL_TYPES_READ_AS_TEXT.includes(detailType))) {
    return [describeDetailType(detailType, t), text].filter(Boolean).join(': ');
  }
  return text || (kind === 'document' && fileName) || describeKind(kind, t);
}
