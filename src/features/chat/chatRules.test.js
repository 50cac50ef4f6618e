import { createInstance } from 'i18next';

import { resources } from '../../locales';
import { buildMessageContents, findFileProblem, getMessageKind } from './composer/fileRules';
import { splitLinks } from './conversation/links';
import { buildMessageRows } from './conversation/messageRows';
import { describeLatestMessage, getConversationName } from './conversationText';
import { describeSendFailure } from './errorCodes';
import { getReplyTimeLeft, HOUR_MS } from './replyWindow';
import { renderTemplate } from './templates/templateText';

const i18n = createInstance();
i18n.init({ resources, lng: 'en', initAsync: false, interpolation: { escapeValue: false } });
const { t } = i18n;

test.each([
  [null, 'No messages yet'],
  [{ kind: 'text', text: 'See you\n tomorrow' }, 'See you tomorrow'],
  [{ kind: 'image', text: null }, 'Photo'],
  [{ kind: 'image', text: 'The cover' }, 'The cover'],
  [{ kind: 'audio', fileName: 'voice.m4a' }, 'Voice note'],
  [{ kind: 'document', fileName: 'Brief.pdf' }, 'Brief.pdf'],
  [{ kind: 'text', detailType: 'location', text: 'Café Olmo' }, 'Location: Café Olmo'],
  [{ kind: 'text', detailType: 'template', text: 'Hello Marta' }, 'Hello Marta'],
  [{ kind: 'text', detailType: 'a_future_type', text: null }, 'Unsupported message'],
])('describes %j as "%s"', (message, expected) => {
  expect(describeLatestMessage(message, t)).toBe(expected);
});

test.each([
  ['the contact', { displayName: 'marta', waPhone: '+34600000101' }, { name: 'Marta' }, 'Marta'],
  ['the profile', { displayName: 'marta', waPhone: '+34600000101' }, null, 'marta'],
  [
    'the number',
    { displayName: '+34600000101', waPhone: '+34600000101' },
    null,
    '+34 600 00 01 01',
  ],
])('names a conversation after %s', (_source, conversation, contact, expected) => {
  expect(getConversationName(conversation, contact)).toBe(expected);
});

test.each([
  ['window_closed', 'Not sent: the reply window has closed'],
  ['unknown_outcome', 'Not confirmed: it may have arrived'],
  ['a_future_code', 'Not sent: it was refused'],
])('explains the failure %s', (errorCode, expected) => {
  expect(describeSendFailure(errorCode, t)).toBe(expected);
});

test.each([
  [null, 0],
  ['2027-03-09T12:00:00Z', 0],
  ['2027-03-09T12:00:01Z', 1000],
  ['2027-03-10T12:05:00Z', 24 * HOUR_MS],
])('after a message at %s, %d ms are left to reply', (lastIncomingAt, expected) => {
  expect(getReplyTimeLeft({ lastIncomingAt }, Date.parse('2027-03-10T12:00:00Z'))).toBe(expected);
});

test.each([
  ['application/pdf', 100_000_000, null],
  ['application/pdf', 100_000_001, 'tooLarge'],
  ['video/mp4', 100_000_001, 'tooLarge'],
  ['video/quicktime', 60_000_000, null],
  ['application/zip', 1000, 'unsupported'],
  ['audio/wav', 1000, null],
])('a file of type %s and %d bytes has the problem %s', (mime, sizeBytes, expected) => {
  expect(findFileProblem({ kind: getMessageKind(mime), mime, sizeBytes })).toBe(expected);
});

describe('buildMessageContents', () => {
  const photo = { kind: 'image', attachmentId: 'photo' };
  const audio = { kind: 'audio', attachmentId: 'audio' };

  test('makes the text the caption of the first file that takes one', () => {
    expect(buildMessageContents('Hi', [audio, photo])).toEqual([audio, { ...photo, text: 'Hi' }]);
  });

  test('sends a text that is too long for a caption by itself', () => {
    const text = 'a'.repeat(1025);

    expect(buildMessageContents(text, [photo])).toEqual([photo, { kind: 'text', text }]);
  });
});

describe('buildMessageRows', () => {
  const options = { unsentMessages: [], hasOlder: false, timeZone: 'Europe/Madrid' };
  const messages = [
    { id: 'third', createdAt: '2027-03-10T08:00:00Z' },
    { id: 'second', createdAt: '2027-03-09T23:30:00Z' },
    { id: 'first', createdAt: '2027-03-09T22:30:00Z' },
  ];
  const listSeparators = (fields) =>
    buildMessageRows({ ...options, messages, ...fields }).map((row) => row.separatorDate);

  test("starts each day of the phone's time zone with a separator", () => {
    expect(listSeparators()).toEqual([null, '2027-03-10', '2027-03-09']);
  });

  test('gives the oldest loaded message no separator while older ones exist', () => {
    expect(listSeparators({ hasOlder: true })).toEqual([null, '2027-03-10', null]);
  });

  test('shows a message once when it is both unsent and stored', () => {
    expect(listSeparators({ unsentMessages: [messages[0]] })).toHaveLength(3);
  });
});

test.each([
  ['See https://lumen.example/a?b=1.', ['https://lumen.example/a?b=1']],
  ['(www.lumen.example)', ['https://www.lumen.example']],
  ['tel:123 and cartera://sync', []],
])('finds the web addresses in "%s"', (text, expected) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expected);
});

test('renders a template with its values as text, and labels for the missing ones', () => {
  const template = { text: 'Hi {{1}}, {{2}}', parameters: [{ name: null }, { name: 'due_date' }] };

  expect(renderTemplate(template, ['$& {{2}}', ' '], t)).toBe('Hi $& {{2}}, [Due date]');
});
