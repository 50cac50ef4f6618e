import { QueryClient } from '@tanstack/react-query';

import { createStubbedRuntime } from '../../../dev/testing/createStubbedRuntime';
import { createChatManager } from './createChatManager';

const HIDDEN_NUMBER = { id: 'deleted', waUserId: 'ES.1', waPhone: null, revision: 3 };
const KNOWN_NUMBER = { id: 'kept', waUserId: null, waPhone: '+34612345678', revision: 4 };

async function createPhone() {
  const runtime = await createStubbedRuntime({ conversations: [HIDDEN_NUMBER, KNOWN_NUMBER] });
  const chat = createChatManager({ ...runtime, queryClient: new QueryClient() });
  await chat.load();

  function syncMerge() {
    runtime.server.pages.push({
      records: { conversations: [{ ...KNOWN_NUMBER, waUserId: 'ES.1', revision: 6 }] },
      deletions: [{ type: 'conversations', id: 'deleted' }],
    });
    return runtime.sync.run();
  }

  return { chat, syncMerge, connectivity: runtime.services.connectivity };
}

test('a failed message moves to the conversation that the merge keeps', async () => {
  const { chat, syncMerge, connectivity } = await createPhone();
  connectivity.setOnline(false);
  await chat.outbox.send('deleted', { kind: 'text', text: 'Hi' });
  connectivity.setOnline(true);

  await syncMerge();

  expect(chat.outbox.store.getState().items).toMatchObject([
    { text: 'Hi', status: 'failed', conversationId: 'kept' },
  ]);
});

test('the drafts of merged conversations are joined', async () => {
  const { chat, syncMerge } = await createPhone();
  chat.drafts.setDraft('kept', 'Hello');
  chat.drafts.setDraft('deleted', 'About the quote');

  await syncMerge();

  expect(chat.drafts.store.getState()).toEqual({ kept: 'Hello\nAbout the quote' });
});
