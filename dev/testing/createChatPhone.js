import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createChatManager } from '../../src/features/chat/createChatManager';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { buildStubbedRuntime, createStubServer } from './createStubbedRuntime';
import { createChatStandIn } from '../chat/createChatStandIn';

/**
 * A chat manager on the stand-in, with one conversation, for unit tests. `interceptRequest(request,
 * send)` can delay or fail a chat request, and `attachments` holds mock functions.
 */
export async function createChatPhone() {
  const standIn = createChatStandIn();
  const stubServer = createStubServer();
  const phone = {
    standIn,
    conversationId: standIn.receiveMessage({ text: 'Hello' }).conversationId,
    attachments: { uploadFile: jest.fn(async () => {}), discardFile: jest.fn(async () => {}) },
    interceptRequest: (request, send) => send(request),

    /** Observes the history as its screen does, and resolves after the first result. */
    async openConversation() {
      const options = phone.chat.histories.getQueryOptions(phone.conversationId);
      new QueryObserver(phone.queryClient, options).subscribe(() => {});
      await phone.queryClient.prefetchQuery(options);
    },

    getHistory: () => phone.chat.histories.getHistory(phone.conversationId),

    /** Starts again from what is stored now. */
    async restart() {
      const { storage, tokenStorage } = phone.services;
      await launch({ storage: createFakeStorage(storage.getEntries()), tokenStorage });
    },
  };

  function fetch(request) {
    if (!request.url.includes('/conversations')) return stubServer.fetch(request);
    return phone.interceptRequest(request, standIn.handleRequest);
  }

  async function launch(services) {
    const runtime = buildStubbedRuntime({ ...services, fetch });
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const chat = createChatManager({ ...runtime, queryClient, attachments: phone.attachments });
    await runtime.load();
    await chat.load();
    chat.start();
    Object.assign(phone, runtime, { queryClient, chat });
  }

  await launch();
  await phone.session.signIn({ email: 'ana@example.com', password: 'password' });
  return phone;
}
