import {
  connectWhatsApp,
  createWhatsAppNumber,
  revokeWhatsAppToken,
} from '../../dev/testing/whatsApp';
import { expect, test } from '../support/fixtures';
import { signUpTeam } from '../support/signUpTeam';

const PATH = '/team/whatsapp';

test('set-up steps', async ({ page, apiUrl, openEmptyTeam, translate, capture }) => {
  const clickButton = (key) => page.getByRole('button', { name: translate(key) }).click();
  const credentials = await createWhatsAppNumber({ apiUrl });
  await openEmptyTeam(PATH);
  await expect(page.getByText(translate('whatsapp:number.title'))).toBeVisible();
  await capture('whatsapp-step-number');

  await clickButton('whatsapp:continue');
  await capture('whatsapp-step-meta');

  await clickButton('whatsapp:continue');
  await expect(page.getByTestId('appSecret')).toBeVisible();
  await capture('whatsapp-step-credentials');

  for (const [name, value] of Object.entries({ ...credentials, accessToken: 'expired' })) {
    await page.getByTestId(name).fill(value);
  }
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('whatsapp:errors.accessToken'))).toBeVisible();
  await capture('whatsapp-credentials-rejected');

  await page.getByTestId('accessToken').fill(credentials.accessToken);
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('whatsapp:webhook.waiting'))).toBeVisible();
  await capture('whatsapp-step-webhook');
});

test('connected number', async ({ page, openApp, translate, capture }) => {
  await openApp(PATH);
  await expect(page.getByText(translate('whatsapp:webhook.hint'))).toBeVisible();
  await capture('whatsapp-connected');

  await page.getByText(translate('whatsapp:disconnect.action')).click();
  await capture('whatsapp-disconnect');
});

test('revoked token, offline', async ({ page, phone, apiUrl, translate, capture }) => {
  const account = await signUpTeam(apiUrl);
  await revokeWhatsAppToken(await connectWhatsApp({ apiUrl, token: account.token }));
  const headers = { Authorization: `Bearer ${account.token}` };
  await fetch(`${apiUrl}${PATH}/templates`, { headers });
  await page.route(`${apiUrl}${PATH}`, (route) => route.abort());

  await phone.signIn(account, PATH);

  await expect(page.getByText(translate('whatsapp:status.revoked'))).toBeVisible();
  await expect(page.getByText(translate('common:errors.network'))).toBeVisible();
  await capture('whatsapp-revoked-offline');
});
