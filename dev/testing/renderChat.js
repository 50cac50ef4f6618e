import { buildClient, buildContact } from './buildRecords';
import { renderApp } from './renderApp';
import { fetchRecords, putRecords, signUpOwner } from './testSessions';
import { connectWhatsApp, sendAsCustomer } from './whatsApp';

const PHONE = '+34600000101';

/**
 * Renders the conversation of a connected team with its contact Marta Gil, of Lumen SA, after her
 * `incoming` message (see `sendAsCustomer`). `whatsApp` holds options of `connectWhatsApp`, and the
 * other options are those of `renderApp`. Resolves to `{ app, number, conversation, client }`.
 */
export async function renderChat({ incoming = { text: 'Hello' }, whatsApp, ...options } = {}) {
  const session = await signUpOwner();
  const client = buildClient({ name: 'Lumen SA' });
  const contact = buildContact({ clientId: client.id, name: 'Marta Gil', phone: PHONE });
  await putRecords(session, { clients: [client], contacts: [contact] });
  const apiUrl = process.env.TEST_API_URL;
  const number = await connectWhatsApp({ apiUrl, token: session.token, ...whatsApp });
  await sendAsCustomer(number, { phone: PHONE, ...incoming });
  const [conversation] = await fetchRecords(session, 'conversations');

  const app = await renderApp({ session, path: `/chats/${conversation.id}`, ...options });
  return { app, number, conversation, client };
}
