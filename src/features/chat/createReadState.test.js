import { createStubbedRuntime, restartRuntime } from '../../../dev/testing/createStubbedRuntime';
import { createReadState, getUnreadCount } from './createReadState';

const CONVERSATION = { id: 'chat', revision: 3, unread: 2, lastIncomingAt: '2027-03-10T12:00:00Z' };

let runtime;
let readState;

const getShownCount = () =>
  getUnreadCount(runtime.records.getRecord('conversations', 'chat'), readState.store.getState());
const listRequests = () =>
  runtime.server.requests.map(({ path }) => path).filter((path) => path.includes('/chat/'));

async function markReadOffline() {
  runtime.services.connectivity.setOnline(false);
  await readState.markRead('chat');
}

async function reconnect(conversations = []) {
  runtime.services.connectivity.setOnline(true);
  runtime.server.pages.push({ records: { conversations } });
  await runtime.sync.run();
  await readState.pushMarks();
}

beforeEach(async () => {
  runtime = await createStubbedRuntime({ conversations: [CONVERSATION] });
  readState = createReadState(runtime);
});

test('shows a conversation as read with no connection', async () => {
  await markReadOffline();

  expect(getShownCount()).toBe(0);
});

test('sends an offline mark once after a restart', async () => {
  await markReadOffline();
  runtime = await restartRuntime(runtime);
  readState = createReadState(runtime);
  await readState.load();

  await Promise.all([readState.pushMarks(), readState.pushMarks()]);

  expect(listRequests()).toEqual(['/conversations/chat/read']);
});

test('leaves a conversation unread when a message arrived after the mark', async () => {
  await markReadOffline();

  await reconnect([{ ...CONVERSATION, revision: 4, unread: 3 }]);

  expect(getShownCount()).toBe(3);
  expect(listRequests()).toEqual([]);
});

test('takes back an offline mark with no connection', async () => {
  await markReadOffline();

  await readState.markUnread('chat');
  await reconnect();

  expect(getShownCount()).toBe(2);
  expect(listRequests()).toEqual([]);
});
