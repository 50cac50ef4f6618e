import { randomUUID } from 'node:crypto';

import openApi from '../../server/openapi.json';
import { signUpOwner } from '../testing/testSessions';
import { connectWhatsApp, sendAsCustomer } from '../testing/whatsApp';
import { createChatStandIn } from './createChatStandIn';

const HOUR_MS = 3_600_000;

const getTimeBefore = (durationMs) => new Date(Date.now() - durationMs);
const listSchemaFields = (name) => Object.keys(openApi.components.schemas[name].properties).sort();

function buildClient({ apiUrl, token, fetch, receiveMessage }) {
  async function request(method, path, body) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const options = { method, headers, body: JSON.stringify(body) };
    const response = await fetch(new Request(`${apiUrl}${path}`, options));
    return { status: response.status, body: await response.json() };
  }

  const listItems = async (path) => (await request('GET', path)).body.items;

  /** Receives a message, and resolves to the path of its conversation's messages. */
  async function startConversation(fields) {
    await receiveMessage({ text: 'Hello', ...fields });
    const [conversation] = await listItems('/conversations');
    return `/conversations/${conversation.id}/messages`;
  }

  return { request, listItems, receiveMessage, startConversation };
}

async function connectToStandIn() {
  const { handleRequest, receiveMessage } = createChatStandIn();
  return buildClient({ apiUrl: 'http://api.test', fetch: handleRequest, receiveMessage });
}

async function connectToServer() {
  const apiUrl = process.env.TEST_API_URL;
  const { token } = await signUpOwner();
  const number = await connectWhatsApp({ apiUrl, token });
  const receiveMessage = (message) => sendAsCustomer(number, message);
  return buildClient({ apiUrl, token, fetch, receiveMessage });
}

describe.each([
  ['the stand-in', connectToStandIn],
  ['the server', connectToServer],
])('%s', (_name, connect) => {
  let client;

  beforeEach(async () => {
    client = await connect();
  });

  test('lists a conversation with its unread count and latest message', async () => {
    await client.receiveMessage({ phone: '+34600000101', name: 'Marta Gil', text: 'Hello' });

    expect(await client.listItems('/conversations')).toMatchObject([
      {
        waPhone: '+34600000101',
        displayName: 'Marta Gil',
        unread: 1,
        latestMessage: { direction: 'in', text: 'Hello' },
      },
    ]);
  });

  test('lists the most recent conversation first', async () => {
    const timestamp = getTimeBefore(HOUR_MS);
    await client.receiveMessage({ phone: '+34600000101', text: 'Earlier', timestamp });
    await client.receiveMessage({ phone: '+34600000102', text: 'Later' });

    const conversations = await client.listItems('/conversations');

    expect(conversations.map(({ waPhone }) => waPhone)).toEqual(['+34600000102', '+34600000101']);
  });

  test('returns the fields of the OpenAPI file', async () => {
    const [message] = await client.listItems(await client.startConversation());
    const [conversation] = await client.listItems('/conversations');

    expect(Object.keys(message).sort()).toEqual(listSchemaFields('Message'));
    expect(Object.keys(conversation).sort()).toEqual(listSchemaFields('Conversation'));
    expect(Object.keys(conversation.latestMessage).sort()).toEqual(
      listSchemaFields('MessagePreview'),
    );
  });

  test('pages messages from the newest', async () => {
    const path = await client.startConversation({ text: 'First' });
    await client.receiveMessage({ text: 'Second' });
    await client.receiveMessage({ text: 'Third' });

    const { body: firstPage } = await client.request('GET', `${path}?limit=2`);
    const { body: lastPage } = await client.request(
      'GET',
      `${path}?limit=2&before=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ text: 'Third' }, { text: 'Second' }]);
    expect(lastPage).toMatchObject({ items: [{ text: 'First' }], nextCursor: null });
  });

  test('accepts a text inside the window as sending', async () => {
    const path = await client.startConversation();

    expect(await client.request('POST', path, { kind: 'text', text: 'Hi' })).toMatchObject({
      status: 201,
      body: { direction: 'out', kind: 'text', text: 'Hi', status: 'sending' },
    });
  });

  test('stores a repeated id once', async () => {
    const path = await client.startConversation();
    const body = { id: randomUUID(), kind: 'text', text: 'Hi' };

    await client.request('POST', path, body);
    const response = await client.request('POST', path, body);

    expect(response).toMatchObject({ status: 201, body: { id: body.id } });
    expect(await client.listItems(path)).toHaveLength(2);
  });

  test('refuses a text outside the window with 409', async () => {
    const path = await client.startConversation({ timestamp: getTimeBefore(25 * HOUR_MS) });

    expect(await client.request('POST', path, { kind: 'text', text: 'Hi' })).toMatchObject({
      status: 409,
      body: { code: 'window_closed' },
    });
  });

  test.each([
    ['a blank text', { kind: 'text', text: ' ' }],
    ['a text over the limit', { kind: 'text', text: 'a'.repeat(4097) }],
    ['a photo without an attachment', { kind: 'image' }],
    ['an unknown kind', { kind: 'poll', text: 'Hi' }],
  ])('refuses %s with 422', async (_case, body) => {
    const path = await client.startConversation();

    expect(await client.request('POST', path, body)).toMatchObject({
      status: 422,
      body: { code: 'validation_failed' },
    });
  });

  test('answers 404 for an unknown conversation', async () => {
    expect(await client.request('GET', `/conversations/${randomUUID()}/messages`)).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });
});
