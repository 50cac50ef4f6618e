import { expect, test } from '../support/fixtures';

test('team settings', async ({ page, phone, openApp, demoTeam, translate, capture }) => {
  await openApp('/team');
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await capture('team');

  await page.getByText(demoTeam.members[1].email).click();
  await capture('team-member-menu');
  await page.getByText(translate('team:remove.action')).click();
  await capture('team-remove');
  await page
    .getByRole('button', { name: translate('common:actions.cancel') })
    .last()
    .click();

  await phone.goOffline();
  await page.getByText(translate('team:delete.title')).scrollIntoViewIfNeeded();
  await capture('team-end-offline');
});

test('team forms', async ({ page, openApp, translate, capture }) => {
  await openApp('/team/name');
  await expect(page.getByTestId('name')).toBeVisible();
  await capture('team-name');

  await page.goto('/team/delete');
  await expect(page.getByTestId('teamName')).toBeVisible();
  await capture('team-delete');

  await page.getByTestId('teamName').fill('Estudio');
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('team:delete.mismatch'))).toBeVisible();
  await capture('team-delete-mismatch');
});

test('a member opens team settings', async ({ page, openApp, demoTeam, translate, capture }) => {
  await openApp('/team', { member: demoTeam.members[1] });
  await expect(page.getByText(translate('team:ownerOnly.title'))).toBeVisible();
  await capture('team-owner-only');
});

test('invitation', async ({ page, apiUrl, openEmptyTeam, capture }) => {
  const owner = await openEmptyTeam('/team/invite');
  const recipient = owner.email.replace('ana', 'luis');
  await page.getByTestId('email').fill(recipient);
  await capture('team-invite');

  await page.getByTestId('submit').click();
  const inboxUrl = `${apiUrl}/dev/mail/messages?recipient=${recipient}`;
  const fetchMails = async () => (await fetch(inboxUrl)).json();
  await expect.poll(fetchMails).toHaveLength(1);
  const [mail] = await fetchMails();
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await capture('team-invite-mail');

  await page.getByRole('link').click();
  await expect(page.getByRole('link')).toHaveAttribute('href', /^cartera:\/\/invite/);
  await capture('team-invite-page');
});

test('invite link on a signed-in phone', async ({ page, openApp, translate, capture }) => {
  await openApp('/invite?code=ABCD2345');
  await expect(page.getByText(translate('team:inviteLink.title'))).toBeVisible();
  await capture('team-invite-link');
});
