import { randomUUID } from 'node:crypto';

import { buildAgreementPdf } from '../../dev/sampleFiles/buildAgreementPdf';
import { connectWhatsApp, listWhatsAppSends, sendAsCustomer } from '../../dev/testing/whatsApp';
import { expect, test } from '../support/fixtures';
import { clickButton, pickFile, submitForm } from '../support/userActions';

const CLIENTS_CSV = `Nombre;Empresa;Teléfono
Marta Gil;Lumen SA;+34 612 345 678
Pablo Olmo;Café Olmo;+34 611 222 333
`;

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

function expectButton(page, name) {
  return expect(page.getByRole('button', { name }).first()).toBeVisible();
}

async function chooseClient(page) {
  await clickButton(page, /^Client,/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Lumen SA/ })
    .click();
}

async function joinTeam(ownerPage, page) {
  await clickButton(ownerPage, /^Invite your team/);
  const inviteCode = await ownerPage.getByTestId('invite-code').innerText();
  await clickButton(ownerPage, 'Back');
  await page.goto('/');
  await clickButton(page, 'Join with a code');
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await submitForm(page, { inviteCode, name: 'Luis Mora', ...login });
  await expect(page.getByTestId('home-screen')).toBeVisible();
}

async function importClients(page) {
  await openTab(page, 'Clients');
  await clickButton(page, 'Import from a file');
  await pickFile(page, 'Choose a file', { name: 'clientes.csv', content: CLIENTS_CSV });
  await clickButton(page, 'Import 2 clients');
  await clickButton(page, 'See clients');
  await expectButton(page, /Lumen SA/);
}

async function planProject(page, teammatePage) {
  await openTab(page, 'Work');
  await clickButton(page, 'Add a project');
  await chooseClient(page);
  await submitForm(page, { name: 'Rebrand' });
  await clickButton(page, 'Add a task with details');
  await clickButton(page, /^Assigned to,/);
  await clickButton(page, /Luis Mora/);
  await submitForm(page, { title: 'Draw the logo' });
  await clickButton(page, 'Back');

  await openTab(teammatePage, 'Work');
  await clickButton(teammatePage, 'My tasks · 1');
  await expectButton(teammatePage, /^Draw the logo/);
}

async function moveOneMeeting({ page, pickDateTime }) {
  await openTab(page, 'Agenda');
  await clickButton(page, 'Add event');
  await clickButton(page, /^Start time/);
  await pickDateTime('10:00');
  await clickButton(page, 'Weekly');
  await chooseClient(page);
  await submitForm(page, { title: 'Check-in' });
  await clickButton(page, /Check-in/);
  await clickButton(page, 'Edit');
  await clickButton(page, /^Start time/);
  await pickDateTime('15:00');
  await clickButton(page, 'Save event');
  await clickButton(page, /^This event$/);
  await expect(page.getByText('Changed from its weekly series')).toBeVisible();
  await clickButton(page, 'Back');
  await expectButton(page, /15:00.*Check-in/);
}

async function attachAndReadContract(page) {
  const content = await buildAgreementPdf({ title: 'Design retainer', clientName: 'Lumen SA' });
  await openTab(page, 'More');
  await clickButton(page, /^Contracts/);
  await clickButton(page, 'Add a contract');
  await chooseClient(page);
  await clickButton(page, /^Add a file/);
  await pickFile(page, 'Choose files', { name: 'Retainer.pdf', content });
  await expectButton(page, /^Retainer\.pdf/);
  await submitForm(page, { title: 'Design retainer', amount: '14.400,00' });
  await expectButton(page, 'Renew');
  await clickButton(page, /^Retainer\.pdf/);
  await expect(page.frameLocator('iframe').getByText('Design retainer').first()).toBeVisible();
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
}

async function recordMoney(page) {
  await clickButton(page, /^Finances/);
  for (const [currency, amount] of Object.entries({ EUR: '1500,10', USD: '750' })) {
    await clickButton(page, 'New entry');
    await clickButton(page, /^Currency,/);
    await clickButton(page, new RegExp(`^${currency}`));
    await chooseClient(page);
    await submitForm(page, { amount, category: 'Design fees' });
  }
  await expect(page.getByTestId('balance')).toHaveText('€1,500.10');
  await clickButton(page, /^USD$/);
  await expect(page.getByTestId('balance')).toHaveText('US$750.00');
  await clickButton(page, 'Back');
}

async function answerChat(page, number) {
  await sendAsCustomer(number, { phone: '+34612345678', name: 'Marti', text: 'Any news?' });
  await clickButton(page, /^Chats 1 unread/);
  await clickButton(page, /Marta Gil/);
  await page.getByRole('textbox', { name: 'Message' }).fill('The logo is on its way.');
  await clickButton(page, /^Send$/);
  await expect.poll(async () => (await listWhatsAppSends(number)).length).toBe(1);
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
}

async function workOffline({ page, goOffline, goOnline }) {
  await goOffline();
  await clickButton(page, /^Draw the logo/);
  await submitForm(page, { notes: 'Three sketches in green' });
  await expect(page.getByRole('alert').filter({ hasText: '1 change will sync' })).toBeVisible();
  await goOnline();
}

async function findEverything(page) {
  await clickButton(page, /^Search/);
  await page.getByRole('searchbox').fill('lumen');
  for (const group of ['Clients', 'Contacts', 'Projects', 'Tasks', 'Events', 'Contracts']) {
    await expect(page.getByRole('heading', { name: `${group} · ` })).toBeAttached();
  }
  await page.getByRole('searchbox').fill('sketches');
  await expectButton(page, /Draw the logo/);
}

test('a studio of two works a week using only taps', async ({
  page,
  phone,
  apiUrl,
  openEmptyTeam,
  createSecondPhone,
}) => {
  test.slow();
  const { token } = await openEmptyTeam('/');
  const number = await connectWhatsApp({ apiUrl, token });
  const teammatePhone = await createSecondPhone();

  await test.step('a teammate joins', () => joinTeam(page, teammatePhone.page));
  await test.step('import clients', () => importClients(page));
  await test.step('plan a project', () => planProject(page, teammatePhone.page));
  await test.step('move one meeting', () => moveOneMeeting(phone));
  await test.step('attach and read a contract', () => attachAndReadContract(page));
  await test.step('record money in two currencies', () => recordMoney(page));
  await test.step('answer a chat', () => answerChat(page, number));
  await test.step('work offline', () => workOffline(teammatePhone));
  await test.step('find it all by search', () => findEverything(page));
});
