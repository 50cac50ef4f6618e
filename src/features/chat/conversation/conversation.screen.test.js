import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildContract } from '../../../../dev/testing/buildRecords';
import { renderChat } from '../../../../dev/testing/renderChat';
import { fetchRecords, putRecords, requestAs } from '../../../../dev/testing/testSessions';
import { pressButton } from '../../../../dev/testing/userActions';
import { seedConversations, sendAsCustomer } from '../../../../dev/testing/whatsApp';

const PDF = { name: 'Brief.pdf', mime: 'application/pdf', content: '%PDF-1.4\n%%EOF\n' };

async function openMessageMenu(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent(element, 'longPress'));
}

test('acceptance check 9: an incoming voice note plays inline, with its duration', async () => {
  const { app } = await renderChat({ incoming: { voiceNoteSeconds: 7 } });
  const { players } = app.services.audio;
  expect(await screen.findByText('0:07')).toBeVisible();
  expect(players).toEqual([]);

  await pressButton('Play');
  await screen.findByRole('button', { name: 'Pause' });
  await act(async () => players[0].reportStatus({ positionSec: 3 }));

  expect(players).toMatchObject([{ status: { isPlaying: true } }]);
  expect(screen.getByText('0:03 / 0:07')).toBeVisible();
});

test('stops a voice note when its screen is left', async () => {
  const { app } = await renderChat({ incoming: { voiceNoteSeconds: 7 } });
  await pressButton('Play');
  await screen.findByRole('button', { name: 'Pause' });

  await app.navigate('/chats');

  expect(app.services.audio.players).toMatchObject([{ isReleased: true }]);
});

test('shows a message that arrives while it is open, and marks it as read', async () => {
  const { app, number } = await renderChat();
  await screen.findByText('Hello');

  await sendAsCustomer(number, { text: 'Are you there?' });

  expect(await screen.findByText('Are you there?')).toBeVisible();
  await waitFor(async () =>
    expect(await fetchRecords(app.session, 'conversations')).toMatchObject([{ unread: 0 }]),
  );
});

test('names the teammate who sent a reply', async () => {
  const { app, conversation } = await renderChat({ withTeammate: true });
  const path = `/conversations/${conversation.id}/messages`;

  await requestAs(app.teammate, 'POST', path, { kind: 'text', text: 'On it' });

  expect(await screen.findByText(/^Luis · /)).toBeVisible();
});

test('shows the saved messages under their day after a restart with no connection', async () => {
  const { app } = await renderChat();
  await screen.findByText('Hello');

  await app.restart({ path: app.getPathname(), isOnline: false });

  expect(await screen.findByText('Hello')).toBeVisible();
  // Midnight can pass during the test.
  expect(screen.getByText(/^(Today|Yesterday)$/)).toBeVisible();
});

test('shows a location with a long name in full, and an unsupported message', async () => {
  const location = {
    latitude: 40.4,
    longitude: -3.7,
    name: 'Casa '.repeat(60),
    address: 'Mayor 8',
  };
  const { number } = await renderChat({ incoming: { payload: { type: 'location', location } } });

  await sendAsCustomer(number, { payload: { type: 'unsupported' } });

  expect(await screen.findByText(/(Casa\s+){60}Mayor 8/)).toBeVisible();
  expect(await screen.findByText('Unsupported message')).toBeVisible();
});

test('copies a message', async () => {
  const { app } = await renderChat();

  await openMessageMenu('Hello');
  await pressButton('Copy');

  expect(app.services.clipboard.copyText).toHaveBeenCalledWith('Hello');
});

test('opens a received document in the viewer', async () => {
  const { app } = await renderChat({ incoming: { file: PDF } });

  await pressButton(/Brief\.pdf/);

  const [attachment] = await fetchRecords(app.session, 'attachments');
  expect(app.getPathname()).toBe(`/attachments/${attachment.id}`);
});

test('attaches a received document to a contract', async () => {
  const { app, client } = await renderChat({ incoming: { file: PDF } });
  const contract = buildContract({ clientId: client.id, title: 'Design retainer' });
  await putRecords(app.session, { contracts: [contract] });

  await openMessageMenu('Brief.pdf');
  await pressButton('Attach to a contract');
  await pressButton(/Design retainer/);

  const [{ id }] = await fetchRecords(app.session, 'attachments');
  await waitFor(async () =>
    expect(await fetchRecords(app.session, 'contracts')).toMatchObject([{ attachmentIds: [id] }]),
  );
});

test('prefills a new contact from an unknown sender', async () => {
  await renderChat({ incoming: { phone: '+34600000190', name: 'Sofía Marín', text: 'Hi' } });

  await pressButton('Save as contact');

  expect(await screen.findByDisplayValue('Sofía Marín')).toBeVisible();
  expect(screen.getByDisplayValue('+34 600 00 01 90')).toBeVisible();
});

test('links a sender who hides their number to a contact', async () => {
  await renderChat({ incoming: { phone: null, userId: 'ES.1234', name: 'marta', text: 'Hi' } });

  await pressButton('Link to a contact');
  await pressButton(/Marta Gil/);

  expect(await screen.findByRole('heading', { name: 'Marta Gil' })).toBeVisible();
});

test('opens at a linked message beyond the first page, and goes on to the latest', async () => {
  const { app, number } = await renderChat({ path: '/chats' });
  const messages = Array.from({ length: 90 }, (_, index) => ({
    text: `Message ${index + 1}`,
    createdAt: new Date(Date.now() - (90 - index) * 1000),
  }));
  const owner = { apiUrl: number.apiUrl, token: app.session.token };
  const [id] = await seedConversations(owner, [{ phone: '+34600000777', messages }]);
  const { items } = await requestAs(app.session, 'GET', `/conversations/${id}/messages?limit=80`);
  await app.sync();

  await app.navigate(`/chats/${id}?messageId=${items.at(-1).id}`);
  expect(await screen.findByText('Message 11')).toBeVisible();
  await pressButton('Go to the latest message');

  expect(await screen.findByText('Message 90')).toBeVisible();
});
