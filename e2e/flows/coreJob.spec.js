import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { swipeRow } from '../support/swipeRow';
import { clickButton, submitForm } from '../support/userActions';

const TASK_TITLES = ['Kick-off', 'Logo', 'Brand guide', 'Packaging'];

function signUp(page, fields) {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  return submitForm(page, { ...fields, ...login });
}

async function addTask(page, title) {
  await page.getByRole('textbox', { name: 'Add a task' }).fill(title);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
}

test('a new team plans a project and swipes one of four tasks to done', async ({ page }) => {
  await page.goto('/');
  await signUp(page, { teamName: 'Estudio Norte', name: 'Ana Ruiz' });
  await page.getByRole('tab', { name: 'Clients' }).click();
  await clickButton(page, 'Add a client');
  await submitForm(page, { name: 'Lumen SA' });
  await clickButton(page, 'Add a contact');
  await submitForm(page, { name: 'Marta Gil', phone: '+34 612 345 678' });
  await clickButton(page, 'Add a project');
  await submitForm(page, { name: 'Lumen rebrand' });
  for (const title of TASK_TITLES) await addTask(page, title);

  await swipeRow(page, page.getByText('Kick-off'), 140);
  await expect(page.getByText('Doing · 1')).toBeVisible();
  await swipeRow(page, page.getByText('Kick-off'), 140);

  await expect(page.getByText('25%').last()).toBeVisible();
});

test('a task added offline survives a restart and reaches a teammate', async ({
  page,
  phone,
  demoTeam,
  openApp,
  createSecondPhone,
}) => {
  const path = `/projects/${demoTeam.records.projects[0].id}`;
  const teammatePhone = await createSecondPhone();
  await teammatePhone.signIn(demoTeam.members[1], path);
  await openApp(path);
  await expect(page.getByRole('checkbox').first()).toBeVisible();

  await phone.goOffline();
  await addTask(page, 'Order samples');
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText(/1 change will sync/);
  await phone.goOnline();

  await expect(teammatePhone.page.getByRole('checkbox', { name: 'Order samples' })).toBeVisible();
});
