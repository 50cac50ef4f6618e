import { expect, test } from '../support/fixtures';

function findClient(demoTeam, name) {
  return demoTeam.records.clients.find((client) => client.name === name);
}

test('client list', async ({ page, openApp, translate, capture }) => {
  await openApp('/clients');
  await expect(page.getByText('Álamo Viajes')).toBeVisible();
  await capture('clients');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(translate('common:noMatch.title'))).toBeVisible();
  await capture('clients-no-match');
});

test('client detail', async ({ page, demoTeam, openApp, translate, capture }) => {
  const clickButton = (key) => page.getByRole('button', { name: translate(key) }).click();
  await openApp(`/clients/${findClient(demoTeam, 'Lumen SA').id}`);
  await expect(page.getByText('Marta Gil').first()).toBeVisible();
  await capture('client-detail');

  await page.getByText(translate('clients:detail.contacts')).hover();
  await page.mouse.wheel(0, 2000);
  await capture('client-detail-end');

  await clickButton('common:actions.moreOptions');
  await capture('client-menu');
  await clickButton('clients:detail.delete');
  await capture('client-delete');
});

test('contact form', async ({ page, openApp, translate, capture }) => {
  await openApp('/contacts/new');
  await page.getByTestId('phone').fill('12');
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('clients:errors.phoneInvalid'))).toBeVisible();
  await capture('contact-form-errors');

  await page.getByRole('button', { name: `${translate('common:fields.client')},` }).click();
  await capture('client-picker');
});

test('first client, added offline', async ({ page, phone, openEmptyTeam, translate, capture }) => {
  await openEmptyTeam('/clients');
  await expect(page.getByText(translate('clients:empty.title'))).toBeVisible();
  await capture('clients-empty');

  await phone.goOffline();
  await page.getByRole('button', { name: translate('clients:empty.add') }).click();
  await page.getByTestId('name').fill('Asociación de Comerciantes del Casco Antiguo de Valladolid');
  await page.getByTestId('phone').fill('+34 983 000 111');
  await capture('client-form');
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('clients:detail.addContact'))).toBeVisible();
  await capture('client-detail-new');

  await page.goto('/clients');
  await expect(page.getByText(translate('sync:savedOnPhone'))).toBeVisible();
  await capture('clients-offline');

  await page.goto('/sync');
  await expect(page.getByText(translate('sync:state.offline'))).toBeVisible();
  await capture('sync-pending');
});

test('deleted client', async ({ page, openEmptyTeam, translate, capture }) => {
  await openEmptyTeam('/clients/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText(translate('common:missingRecord.title'))).toBeVisible();
  await capture('record-deleted');
});

test('rejected edit', async ({ page, phone, apiUrl, demoTeam, openApp, translate, capture }) => {
  const { id } = findClient(demoTeam, 'Atelier Nube');
  await openApp(`/clients/${id}/edit`);
  await page.getByTestId('notes').fill('Send the quote on Monday.');
  await phone.goOffline();
  await page.getByTestId('submit').click();
  await page.request.delete(`${apiUrl}/records/clients/${id}`, {
    headers: { Authorization: `Bearer ${demoTeam.sessions[1].token}` },
  });
  await phone.goOnline();

  await page.getByRole('button', { name: translate('sync:notice.review'), exact: true }).click();
  await expect(page.getByText(translate('sync:reasons.deleted'))).toBeVisible();
  await capture('sync-rejected');

  await page.getByRole('button', { name: translate('sync:correct') }).click();
  await capture('client-form-deleted');
});
