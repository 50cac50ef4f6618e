import { createChatPhone } from '../../../dev/testing/createChatPhone';
import { createDeferred } from '../../../dev/testing/createDeferred';
import { NetworkError } from '../../api/errors';

let phone;

const sendText = (text) => phone.chat.outbox.send(phone.conversationId, { kind: 'text', text });
const sendPhoto = () =>
  phone.chat.outbox.send(phone.conversationId, { kind: 'image', attachmentId: 'photo' });
const getItems = () => phone.chat.outbox.store.getState().items;
const listSentMessages = () =>
  phone.standIn
    .getMessages(phone.conversationId)
    .filter(({ direction }) => direction === 'out')
    .reverse();

async function sendWithLostResponse(text) {
  const { interceptRequest } = phone;
  phone.interceptRequest = async (request, send) => {
    await send(request);
    throw new TypeError('Network request failed');
  };
  await sendText(text);
  phone.interceptRequest = interceptRequest;
}

async function sendOffline(text) {
  phone.services.connectivity.setOnline(false);
  await sendText(text);
  phone.services.connectivity.setOnline(true);
}

beforeEach(async () => {
  phone = await createChatPhone();
});

test('shows a message as sending before the server answers', async () => {
  const delivery = sendText('Hi');

  expect(getItems()).toMatchObject([{ text: 'Hi', status: 'sending' }]);
  await delivery;
});

test('moves an accepted message to the history', async () => {
  await sendText('Hi');

  expect(getItems()).toEqual([]);
  expect(phone.getHistory().items).toMatchObject([{ text: 'Hi' }, { text: 'Hello' }]);
});

test('keeps an offline message failed after a restart with a connection', async () => {
  await sendOffline('Hi');

  await phone.restart();
  await phone.sync.run();

  expect(getItems()).toMatchObject([{ text: 'Hi', status: 'failed', errorCode: 'offline' }]);
  expect(listSentMessages()).toEqual([]);
});

test('marks a message as failed when the app exited during its upload', async () => {
  const uploadStart = createDeferred();
  phone.attachments.uploadFile.mockImplementation(() => new Promise(() => uploadStart.resolve()));
  sendPhoto();
  await uploadStart.promise;

  await phone.restart();

  expect(getItems()).toMatchObject([{ status: 'failed', errorCode: 'interrupted' }]);
});

test('sends a photo once when its failed upload is retried', async () => {
  phone.attachments.uploadFile.mockRejectedValueOnce(new NetworkError());
  await sendPhoto();

  await phone.chat.outbox.retry(getItems()[0].id);

  expect(listSentMessages()).toMatchObject([{ kind: 'image', attachmentId: 'photo' }]);
});

test('does not duplicate a message whose response was lost', async () => {
  await sendWithLostResponse('Hi');

  await phone.chat.outbox.retry(getItems()[0].id);

  expect(listSentMessages()).toMatchObject([{ text: 'Hi' }]);
  expect(getItems()).toEqual([]);
});

test('drops a failed message that the history shows as accepted', async () => {
  await sendWithLostResponse('Hi');
  await phone.openConversation();

  phone.chat.outbox.removeAccepted(phone.getHistory().items);

  expect(getItems()).toEqual([]);
});

test('sends a text after the photo that precedes it', async () => {
  const upload = createDeferred();
  phone.attachments.uploadFile.mockReturnValue(upload.promise);
  const deliveries = [sendPhoto(), sendText('After')];

  upload.resolve();
  await Promise.all(deliveries);

  expect(listSentMessages().map(({ kind }) => kind)).toEqual(['image', 'text']);
});

test('keeps the code of a refusal', async () => {
  phone.standIn.receiveMessage({ text: 'Old', timestamp: new Date(0) });

  await sendText('Hi');

  expect(getItems()).toMatchObject([{ status: 'failed', errorCode: 'window_closed' }]);
});

test('deletes the file of a discarded message', async () => {
  phone.attachments.uploadFile.mockRejectedValueOnce(new NetworkError());
  await sendPhoto();

  await phone.chat.outbox.discard(getItems()[0].id);

  expect(getItems()).toEqual([]);
  expect(phone.attachments.discardFile).toHaveBeenCalledWith('photo');
});

test('counts a failed message as unsent', async () => {
  await sendOffline('Hi');

  expect(phone.session.countUnsentChanges()).toBe(1);
});

test('erases unsent messages and drafts on sign-out', async () => {
  await sendOffline('Private text');
  phone.chat.drafts.setDraft(phone.conversationId, 'Private draft');

  await phone.session.signOut();

  expect(getItems()).toEqual([]);
  expect(phone.chat.drafts.store.getState()).toEqual({});
  expect(JSON.stringify(phone.services.storage.getEntries())).not.toContain('Private');
});

test('refuses to load when the stored messages cannot be read', async () => {
  await sendOffline('Hi');
  phone.services.storage.setInterceptor(() => {
    throw new Error('The storage is locked');
  });

  await expect(phone.chat.outbox.load()).rejects.toThrow('chatOutbox');
});
