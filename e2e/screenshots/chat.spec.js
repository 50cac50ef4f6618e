import {
  getWhatsAppNumber,
  failNextWhatsAppRequest,
  sendAsCustomer,
} from '../../dev/testing/whatsApp';
import { expect, test } from '../support/fixtures';
import { resolveRepositoryPath } from '../support/paths';

const openChat = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getNumber = (apiUrl, demoTeam) =>
  getWhatsAppNumber({ apiUrl, token: demoTeam.sessions[0].token });

test('chat list', async ({ page, openApp, translate, capture }) => {
  await openApp('/chats');
  await expect(page.getByText('Marta Gil')).toBeVisible();
  await capture('chats');

  await getButton(page, translate('chat:list.newChat')).click();
  await capture('chats-new');
});

test('team with no number', async ({ page, openEmptyTeam, translate, capture }) => {
  await openEmptyTeam('/chats');
  await expect(page.getByText(translate('chat:connection.title'))).toBeVisible();
  await capture('chats-not-connected');
});

test('conversation', async ({ page, phone, openApp, translate, capture }) => {
  const clickButton = (key) => getButton(page, translate(key)).click();
  await openApp('/chats');
  await openChat(page, 'Marta Gil');
  await expect(page.getByTestId('message-list').locator('img')).toBeVisible();
  await page.getByRole('slider').click();
  await capture('conversation');

  await page.getByText('Brief').click({ delay: 700 });
  await capture('conversation-message-menu');
  await clickButton('common:actions.cancel');

  await clickButton('chat:recording.start');
  await expect(page.getByRole('timer')).toBeVisible();
  await capture('conversation-recording');
  await clickButton('chat:recording.discard');

  const chooser = page.waitForEvent('filechooser');
  await clickButton('chat:composer.photo');
  await (await chooser).setFiles(resolveRepositoryPath('assets', 'icon.png'));
  await page.getByPlaceholder(translate('chat:composer.caption')).fill('A third option');
  await capture('conversation-photo-preview');

  await phone.goOffline();
  await clickButton('chat:composer.send');
  await expect(getButton(page, translate('common:actions.retry'))).toBeVisible();
  await capture('conversation-offline');
});

test('unknown sender', async ({ page, apiUrl, demoTeam, openApp, capture }) => {
  const number = await getNumber(apiUrl, demoTeam);
  const sender = { phone: '+34600000190', name: 'Sofía Marín' };
  const location = {
    latitude: 40.41,
    longitude: -3.7,
    name: 'Casa del Té',
    address: 'Calle Mayor 8',
  };
  const { waMessageId } = await sendAsCustomer(number, { ...sender, text: 'Our shop is here:' });
  for (const payload of [
    { type: 'location', location },
    { type: 'reaction', reaction: { message_id: waMessageId, emoji: '👍' } },
    { type: 'unsupported' },
  ]) {
    await sendAsCustomer(number, { ...sender, payload });
  }
  await openApp('/chats');
  await openChat(page, 'Sofía Marín');
  await expect(page.getByText('Casa del Té')).toBeVisible();
  await capture('conversation-unknown-sender');
});

test('refused message', async ({ page, apiUrl, demoTeam, openApp, translate, capture }) => {
  await failNextWhatsAppRequest(await getNumber(apiUrl, demoTeam));
  await openApp('/chats');
  await openChat(page, 'Pablo Olmo');
  await page.getByPlaceholder(translate('chat:composer.message')).fill('Yes, two points larger.');
  await getButton(page, translate('chat:composer.send')).click();
  await expect(getButton(page, translate('common:actions.retry'))).toBeVisible();
  await capture('conversation-failed');
});

test('closed window', async ({ page, openApp, translate, capture }) => {
  await openApp('/chats');
  await openChat(page, 'Elena Navarro');
  await expect(page.getByText('Does the renewal')).toBeVisible();
  await capture('conversation-window-closed');

  await getButton(page, translate('chat:window.sendTemplate')).click();
  const template = page.getByRole('button', { name: /EN/ }).first();
  await expect(template).toBeVisible();
  await capture('templates');

  await template.click();
  await page.getByTestId('parameters.0').fill('Elena');
  await capture('template-form');
});

test('message found by search', async ({ page, apiUrl, demoTeam, openApp, translate, capture }) => {
  const headers = { Authorization: `Bearer ${demoTeam.sessions[0].token}` };
  const response = await fetch(`${apiUrl}/messages?query=catalogue+cover`, { headers });
  const [{ id, conversationId }] = (await response.json()).items;
  await openApp(`/chats/${conversationId}?messageId=${id}`);
  await expect(getButton(page, translate('chat:history.showNewer'))).toBeVisible();
  await capture('conversation-found-message');
});
