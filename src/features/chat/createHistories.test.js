import { createChatPhone } from '../../../dev/testing/createChatPhone';

let phone;

const waitForTimers = () => new Promise((resolve) => setTimeout(resolve, 5));
const listTexts = () => phone.getHistory().items.map(({ text }) => text);
const refresh = () => phone.chat.histories.refresh(phone.conversationId);
const loadOlderPage = () => phone.chat.histories.loadOlderPage(phone.conversationId);
const listStoredHistories = () =>
  phone.services.storage.getEntries().filter(([key]) => key.includes('messages'));

function receiveMessages(count, getText = (index) => `Message ${index + 1}`) {
  for (let index = 0; index < count; index += 1) {
    phone.standIn.receiveMessage({ text: getText(index) });
  }
}

function countRequests() {
  phone.interceptRequest = jest.fn((request, send) => send(request));
  return phone.interceptRequest;
}

beforeEach(async () => {
  phone = await createChatPhone();
});

test('opens a long conversation with one page', async () => {
  receiveMessages(500);
  const requests = countRequests();

  await phone.openConversation();

  expect(listTexts()).toHaveLength(50);
  expect(requests).toHaveBeenCalledTimes(1);
});

test('loads older pages up to the first message', async () => {
  receiveMessages(60);
  await phone.openConversation();

  await loadOlderPage();

  expect(listTexts()).toHaveLength(61);
  expect(phone.getHistory().hasOlder).toBe(false);
});

test('adds a page once when it is requested twice', async () => {
  receiveMessages(200);
  await phone.openConversation();

  await Promise.all([loadOlderPage(), loadOlderPage()]);

  expect(listTexts()).toHaveLength(100);
});

test('adds a new message to the loaded pages with one request', async () => {
  receiveMessages(200);
  await phone.openConversation();
  await loadOlderPage();
  receiveMessages(1, () => 'New');
  const requests = countRequests();

  await refresh();

  expect(listTexts()).toHaveLength(101);
  expect(listTexts()[0]).toBe('New');
  expect(requests).toHaveBeenCalledTimes(1);
});

test('leaves no gap when more than a page has arrived', async () => {
  await phone.openConversation();
  receiveMessages(70);

  await refresh();
  await loadOlderPage();

  const messages = phone.standIn.getMessages(phone.conversationId);
  expect(listTexts()).toEqual(messages.map(({ text }) => text));
});

test('downloads an older message again while its status can still change', async () => {
  await phone.chat.outbox.send(phone.conversationId, { kind: 'text', text: 'Hi' });
  receiveMessages(30);
  await phone.openConversation();
  phone.standIn.getMessages(phone.conversationId).at(-2).status = 'read';
  receiveMessages(30);

  await refresh();
  await loadOlderPage();

  expect(phone.getHistory().items.at(-2)).toMatchObject({ text: 'Hi', status: 'read' });
});

test('updates the ticks of a loaded message that is older than the newest page', async () => {
  await phone.chat.outbox.send(phone.conversationId, { kind: 'text', text: 'Hi' });
  const reply = phone.standIn.getMessages(phone.conversationId)[0];
  reply.status = 'sent';
  receiveMessages(60);
  await phone.openConversation();
  await loadOlderPage();
  reply.status = 'read';

  await refresh();

  expect(phone.getHistory().items.at(-2)).toMatchObject({ text: 'Hi', status: 'read' });
});

test('shows the stored history after a restart with no connection', async () => {
  await phone.openConversation();
  await waitForTimers();
  await phone.restart();
  phone.services.connectivity.setOnline(false);

  await phone.openConversation();

  expect(listTexts()).toEqual(['Hello']);
});

test('stores at most 256 KB of a conversation', async () => {
  receiveMessages(49, () => '語'.repeat(4096));

  await phone.openConversation();
  await waitForTimers();

  const [[, text]] = listStoredHistories();
  expect(Buffer.byteLength(text)).toBeLessThan(256 * 1024);
  expect(JSON.parse(text).state.data.hasOlder).toBe(true);
});

test('stores the histories of at most 100 conversations', async () => {
  for (let index = 0; index < 105; index += 1) {
    const message = phone.standIn.receiveMessage({ phone: `+34600001${index}`, text: 'Hello' });
    await phone.chat.histories.prefetch({ id: message.conversationId, latestMessage: message });
  }
  await waitForTimers();

  expect(listStoredHistories()).toHaveLength(100);
});
