import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient, buildContact } from '../../../../dev/testing/buildRecords';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderChat } from '../../../../dev/testing/renderChat';
import { fetchRecords, putRecords } from '../../../../dev/testing/testSessions';
import { enterText, pressButton } from '../../../../dev/testing/userActions';
import { revokeWhatsAppToken, sendAsCustomer } from '../../../../dev/testing/whatsApp';

const findRow = (name) => screen.findByRole('button', { name });

async function startChatWith(name) {
  await pressButton('New chat');
  // The sheet's option follows any row of the list with the same name.
  const option = (await screen.findAllByRole('button', { name })).at(-1);
  await act(async () => fireEvent.press(option));
}

async function addContact({ app, client }) {
  const contact = buildContact({ clientId: client.id, name: 'Pablo Olmo', phone: '+34600000102' });
  await putRecords(app.session, { contacts: [contact] });
  await app.sync();
}

test('shows initials, and updates the last message and the unread count live', async () => {
  const { number } = await renderChat({ path: '/chats' });
  await findRow(/^Marta Gil, 1 unread message, Hello/);

  await sendAsCustomer(number, { text: 'Are you there?' });

  expect(await findRow(/^Marta Gil, 2 unread messages, Are you there\?/)).toBeVisible();
  expect(screen.getByText('MG')).toBeVisible();
});

test("filters by the client's name", async () => {
  const { number } = await renderChat({ path: '/chats' });
  await sendAsCustomer(number, { phone: '+34600000190', name: 'Sofía Marín', text: 'Hi' });
  await findRow(/^Sofía Marín/);

  await enterText('Name, client or number', 'lumen');

  expect(screen.getByText('Marta Gil')).toBeVisible();
  expect(screen.queryByText('Sofía Marín')).toBeNull();
});

test('marks a conversation as unread and leaves it', async () => {
  const { app, conversation } = await renderChat({ path: '/chats' });
  await pressButton(/^Marta Gil/);
  const getUnread = () => app.runtime.records.getRecord('conversations', conversation.id).unread;
  await waitFor(() => expect(getUnread()).toBe(0));

  await pressButton('More options');
  await pressButton('Mark as unread');

  expect(await findRow(/^Marta Gil, 1 unread message/)).toBeVisible();
});

test('a conversation that is read offline stays read, and reaches the server later', async () => {
  const { app, conversation } = await renderChat({ path: '/chats' });
  await waitFor(() => expect(app.runtime.chat.histories.getHistory(conversation.id)).toBeDefined());
  await app.setOnline(false);
  await pressButton(/^Marta Gil/);
  await pressButton('Back');
  expect(await findRow(/^Marta Gil, Hello/)).toBeVisible();

  await app.setOnline(true);

  await waitFor(async () =>
    expect(await fetchRecords(app.session, 'conversations')).toMatchObject([{ unread: 0 }]),
  );
});

test('a conversation whose messages could not be loaded stays unread', async () => {
  await renderChat({ path: '/chats', isOnline: false });
  await pressButton(/^Marta Gil/);
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Back');

  expect(await findRow(/^Marta Gil, 1 unread message/)).toBeVisible();
});

test('opens an existing conversation with no connection', async () => {
  const { app, conversation } = await renderChat({ path: '/chats', isOnline: false });

  await startChatWith('Marta Gil');

  expect(app.getPathname()).toBe(`/chats/${conversation.id}`);
});

test('creates a conversation, and offers a template to start it', async () => {
  await addContact(await renderChat({ path: '/chats' }));

  await startChatWith('Pablo Olmo');

  expect(await screen.findByRole('button', { name: 'Send a template' })).toBeVisible();
});

test('offers the WhatsApp app when a conversation cannot be created', async () => {
  const { app, client } = await renderChat({ path: '/chats' });
  await addContact({ app, client });
  await app.setOnline(false);

  await startChatWith('Pablo Olmo');
  await pressButton('Open in WhatsApp');

  expect(app.services.linking.openUrl).toHaveBeenCalledWith('https://wa.me/34600000102');
});

test('leads the owner of a team with no number to the set-up', async () => {
  const app = await renderApp({ path: '/chats' });

  await pressButton('Connect a number');

  expect(app.getPathname()).toBe('/team/whatsapp');
});

test("shows a conversation on its client's detail", async () => {
  const { app, client } = await renderChat({ path: '/chats' });

  await app.navigate(`/clients/${client.id}`);

  expect(await findRow(/^Marta Gil, 1 unread message, Hello/)).toBeVisible();
});

test('gives a client a contact for its own phone on the first chat', async () => {
  const { app } = await renderChat({ path: '/chats' });
  const client = buildClient({ name: 'Café Olmo', phone: '600 00 01 02' });
  await putRecords(app.session, { clients: [client] });
  await app.sync();
  await app.navigate(`/clients/${client.id}`);

  await pressButton('Chat');

  expect(await screen.findByTestId('conversation-screen')).toBeVisible();
  expect(await fetchRecords(app.session, 'contacts')).toContainEqual(
    expect.objectContaining({ clientId: client.id, phone: '+34600000102' }),
  );
});

test('says that the token was revoked', async () => {
  const { app, number, conversation } = await renderChat({ path: '/chats' });
  await revokeWhatsAppToken(number);

  await app.runtime.chat.outbox.send(conversation.id, { kind: 'text', text: 'Hi' });

  expect(await screen.findByText(/no longer accepts your team’s access/)).toBeVisible();
});
