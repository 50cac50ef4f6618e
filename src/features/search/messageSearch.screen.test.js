import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { fetchRecords, signUpOwner } from '../../../dev/testing/testSessions';
import { connectWhatsApp, sendAsCustomer } from '../../../dev/testing/whatsApp';

const MESSAGE = '¿Me envías el catálogo?';

async function renderSearchWithChat(options) {
  const session = await signUpOwner();
  const number = await connectWhatsApp({ apiUrl: process.env.TEST_API_URL, token: session.token });
  await sendAsCustomer(number, { name: 'Marta Gil', text: MESSAGE });
  return renderApp({ path: '/search', session, ...options });
}

const typeQuery = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);

test('finds the text of a message, and opens its conversation', async () => {
  const app = await renderSearchWithChat();
  const [conversation] = await fetchRecords(app.session, 'conversations');
  typeQuery('catalogo');

  fireEvent.press(await screen.findByText(MESSAGE));

  expect(app.getPathname()).toBe(`/chats/${conversation.id}`);
});

test('finds a conversation offline, and says that messages need a connection', async () => {
  await renderSearchWithChat({ isOnline: false });

  typeQuery('marta');

  expect(await screen.findByText('Chats · 1')).toBeOnTheScreen();
  expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();
});

test('retries a message search that failed', async () => {
  let isFailing = true;
  const failSearch = async (request) =>
    isFailing && request.url.includes('/messages?')
      ? new Response('{}', { status: 500 })
      : fetch(request);
  await renderSearchWithChat({ fetch: failSearch });
  typeQuery('catalogo');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  isFailing = false;
  fireEvent.press(retryButton);

  expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
});
