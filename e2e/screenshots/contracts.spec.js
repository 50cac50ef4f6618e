import { buildAgreementPdf } from '../../dev/sampleFiles/buildAgreementPdf';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/userActions';

const LONG_FILE_NAME = 'Contrato marco de prestación de servicios, año 2027 #2 (final).PDF';

function getContractPath(demoTeam, title) {
  return `/contracts/${demoTeam.records.contracts.find((record) => record.title === title).id}`;
}

async function scrollToEnd(page) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
}

async function pickPdfFiles(page, translate, names) {
  const buffer = Buffer.from(await buildAgreementPdf({ title: 'Annex', clientName: 'Lumen SA' }));
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, translate('attachments:sources.files'));
  await (await fileChooser).setFiles(names.map((name) => ({ name, mimeType: '', buffer })));
  await expect(page.getByText(names.at(-1))).toBeVisible();
}

test('contract list', async ({ page, openApp, translate, capture }) => {
  await openApp('/contracts');
  const list = page.getByTestId('contracts-screen');
  await expect(list.getByText('Site maintenance')).toBeVisible();
  await capture('contracts');

  await list.getByRole('button', { expanded: false }).filter({ hasText: '30' }).first().click();
  await expect(list.getByText('Exhibition graphics')).toBeVisible();
  await capture('contracts-older');
});

test('contract detail and renewal', async ({ page, demoTeam, openApp, translate, capture }) => {
  await openApp(getContractPath(demoTeam, 'Design retainer'));
  await expect(page.getByText('Retainer agreement.pdf')).toBeVisible();
  await capture('contract-detail');

  await clickButton(page, translate('contracts:detail.renew'));
  await expect(page.getByText(translate('contracts:form.renewTitle'))).toBeVisible();
  await capture('contract-renew');

  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('contracts:detail.previousPeriod'))).toBeVisible();
  await capture('contract-renewal');

  await page.goto(getContractPath(demoTeam, 'Design retainer'));
  await expect(page.getByText(translate('contracts:detail.nextPeriod'))).toBeVisible();
  await capture('contract-renewed');
});

test('uploads', async ({ page, phone, demoTeam, openApp, translate, capture }) => {
  const failure = { status: 507, json: { code: 'storage_full' } };
  const firstRoutes = [(route) => route.fulfill(failure)];
  await openApp(getContractPath(demoTeam, 'Catalogue series'));
  await page.route('**/attachments', (route) => firstRoutes.shift()?.(route));

  await clickButton(page, translate('attachments:add'));
  await capture('contract-add-file');
  await pickPdfFiles(page, translate, [LONG_FILE_NAME, 'Annex I.pdf', 'Annex II.pdf']);
  await expect(page.getByRole('progressbar', { name: 'Annex I.pdf' })).toBeVisible();
  await expect(page.getByText('Annex II.pdf')).toBeVisible();
  await scrollToEnd(page);
  await capture('contract-uploads');

  await phone.goOffline();
  await page.reload();
  await expect(page.getByText('Annex II.pdf')).toBeVisible();
  await scrollToEnd(page);
  await capture('contract-uploads-offline');
});

test('first contract', async ({ page, openEmptyTeam, translate, capture }) => {
  await openEmptyTeam('/contracts');
  await expect(page.getByText(translate('contracts:empty.all'))).toBeVisible();
  await capture('contracts-empty');

  await clickButton(page, translate('contracts:add'));
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('common:errors.amount.required'))).toBeVisible();
  await capture('contract-form-errors');

  await page
    .getByTestId('title')
    .fill('Mantenimiento integral de señalética y rotulación '.repeat(4));
  await page.getByTestId('amount').fill('999999999.99');
  await clickButton(page, `${translate('common:fields.client')},`);
  await page.getByRole('searchbox').fill('Asociación de Comerciantes del Casco Antiguo');
  await clickButton(page, 'Asociación');
  await scrollToEnd(page);
  await clickButton(page, translate('attachments:add'));
  await pickPdfFiles(page, translate, [LONG_FILE_NAME]);
  await scrollToEnd(page);
  await capture('contract-form-files');

  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('contracts:detail.renew'), { exact: true })).toBeVisible();
  await capture('contract-detail-long');

  await page.goto('/contracts');
  await expect(page.getByTestId('contracts-screen').getByText('Asociación')).toBeVisible();
  await capture('contracts-long');
  await clickButton(page, translate('contracts:filters.expiring'));
  await capture('contracts-no-match');
});
