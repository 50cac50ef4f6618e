import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { requestAs, signUpMember, signUpOwner } from '../../../dev/testing/testSessions';
import { pressButton } from '../../../dev/testing/userActions';
import {
  connectWhatsApp,
  createWhatsAppNumber,
  revokeWhatsAppToken,
  verifyWebhook,
} from '../../../dev/testing/whatsApp';

const apiUrl = process.env.TEST_API_URL;
const PATH = '/team/whatsapp';

async function submitCredentials(credentials) {
  for (const [name, value] of Object.entries(credentials)) {
    fireEvent.changeText(await screen.findByTestId(name), value);
  }
  await pressButton('Connect');
}

async function signUpConnectedOwner() {
  const session = await signUpOwner();
  return { session, number: await connectWhatsApp({ apiUrl, token: session.token }) };
}

test('guides the owner from choosing a number to a working webhook', async () => {
  const app = await renderApp({ path: PATH });
  expect(await screen.findByText('A number that is on WhatsApp')).toBeOnTheScreen();

  await pressButton('Continue');
  await pressButton('Continue');
  await submitCredentials(await createWhatsAppNumber({ apiUrl }));
  await pressButton('Copy the verify token');
  await screen.findByText('Copied');
  const [verifyToken] = app.services.clipboard.copyText.mock.lastCall;
  await verifyWebhook({ apiUrl, verifyToken });

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('explains a phone number typed in place of its id', async () => {
  await renderApp({ path: '/team/whatsapp-credentials' });

  await submitCredentials({ phoneNumberId: '+34 600 000 101' });

  expect(await screen.findByText(/only digits/)).toBeOnTheScreen();
});

test('shows which credential WhatsApp rejected, and keeps the others', async () => {
  const credentials = await createWhatsAppNumber({ apiUrl });
  await renderApp({ path: '/team/whatsapp-credentials' });

  await submitCredentials({ ...credentials, appSecret: 'wrong' });

  expect(await screen.findByText(/not the secret of the app/)).toBeOnTheScreen();
  expect(screen.getByTestId('accessToken')).toHaveDisplayValue(credentials.accessToken);
});

test('reconnects a revoked number with only the two secrets', async () => {
  const { session, number } = await signUpConnectedOwner();
  const { accessToken, appSecret } = await revokeWhatsAppToken(number);
  await expect(requestAs(session, 'GET', `${PATH}/templates`)).rejects.toThrow('token_revoked');
  await renderApp({ path: PATH, session });
  await screen.findByText('Verify token');

  await pressButton('Enter a new token');
  await submitCredentials({ accessToken, appSecret });

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('disconnects after a confirmation', async () => {
  const { session } = await signUpConnectedOwner();
  await renderApp({ path: PATH, session });

  await pressButton('Disconnect the number');
  await pressButton('Disconnect');

  expect(await screen.findByText('Choose a number')).toBeOnTheScreen();
});

test('shows the status offline, and loads the webhook on Retry', async () => {
  const { session } = await signUpConnectedOwner();
  const app = await renderApp({ path: PATH, session, isOnline: false });
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText('Connected')).toBeOnTheScreen();

  await app.setOnline(true);
  await pressButton('Retry');

  expect(await screen.findByText(`${apiUrl}/webhooks/whatsapp`)).toBeOnTheScreen();
});

test('offers a member no set-up', async () => {
  await renderApp({ path: PATH, session: await signUpMember(await signUpOwner()) });

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  expect(screen.queryByText('Choose a number')).not.toBeOnTheScreen();
});
