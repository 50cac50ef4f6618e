import { expect, test } from '../support/fixtures';
import { pickFile } from '../support/userActions';

const CLIENTS_CSV = `Clientes 2027

Nombre;Apellidos;Empresa;Teléfono móvil;Correo electrónico;Ciudad
Inés;Peña;Faro Editorial;+34 600 111 222;ines@faro.example;Madrid
Óscar;Muñoz;Faro Editorial;+34 600 111 333;oscar@faro.example;Madrid
Lucía;Serrano;;+34 611 222 333;lucia@example.com;Sevilla
Pau;Ferrer;Lumen SA;+34 622 333 444;pau@lumen.example;Valencia
;;;+34 633 444 555;;Bilbao
Lucía;Serrano;;+34 611222333;;Sevilla
;;Asociación de Comerciantes del Casco Antiguo de Valladolid;+34 983 000 111;;Valladolid
`;

test('import', async ({ page, openApp, translate, capture }) => {
  await openApp('/clients/import');
  await expect(page.getByText(translate('imports:start.title'))).toBeVisible();
  await capture('import-start');

  await pickFile(page, translate('imports:start.choose'), {
    name: 'Clientes 2027.csv',
    content: CLIENTS_CSV,
  });
  await expect(page.getByTestId('submit')).toBeEnabled();
  await capture('import-preview');

  await page.getByRole('button', { name: /^Nombre,/ }).click();
  await capture('import-column');
  await page
    .getByRole('button', { name: translate('common:actions.cancel') })
    .last()
    .click();

  await page.getByText(translate('imports:columns.title')).hover();
  await page.mouse.wheel(0, 3000);
  await capture('import-preview-end');

  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('imports:summary.seeClients'))).toBeVisible();
  await capture('import-summary');

  await pickFile(page, translate('imports:summary.importAnother'), {
    name: 'uno.csv',
    content: 'name\nEva Sol',
  });
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('imports:summary.completeTitle'))).toBeVisible();
  await capture('import-summary-complete');
});

test('import failures', async ({ page, phone, openEmptyTeam, translate, capture }) => {
  const chooseAnother = translate('imports:file.chooseAnother');
  await openEmptyTeam('/clients/import');
  await pickFile(page, translate('imports:start.choose'), {
    name: 'Clientes.pdf',
    content: '%PDF-1.7',
  });
  await expect(page.getByText(translate('imports:errors.unsupported'))).toBeVisible();
  await capture('import-refused');

  await phone.goOffline();
  await pickFile(page, chooseAnother, { name: 'Clientes.csv', content: CLIENTS_CSV });
  await expect(page.getByText(translate('common:errors.network'))).toBeVisible();
  await capture('import-offline');

  await phone.goOnline();
  await page.route('**/imports/clients', () => {});
  await page.getByRole('button', { name: translate('common:actions.retry') }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await capture('import-reading');
});

test('address book', async ({ page, openEmptyTeam, translate, capture }) => {
  const fillButton = page.getByRole('button', { name: translate('addressBook:fill') });
  await openEmptyTeam('/clients/new');
  await page.evaluate(() => (window.previewPermissions = { contacts: 'denied' }));
  await fillButton.click();
  await expect(page.getByText(translate('addressBook:denied'))).toBeVisible();
  await capture('address-book-denied');

  await page.evaluate(() => (window.previewPermissions = {}));
  await fillButton.click();
  await capture('address-book-numbers');
  await page.getByRole('button', { name: '+34 600 111 222' }).click();
  await expect(page.getByTestId('name')).toHaveValue('Inés Peña');
  await capture('address-book-filled');
});
