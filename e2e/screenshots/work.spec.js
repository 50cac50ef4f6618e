import { expect, test } from '../support/fixtures';
import { dragRow } from '../support/swipeRow';

test('projects and open tasks', async ({ page, openApp, translate, capture }) => {
  await openApp('/work');
  await expect(page.getByText('Lumen rebrand')).toBeVisible();
  await capture('work');

  await page.getByText(translate('projects:filters.tasks', { count: 0 })).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('work-my-tasks');

  await page.getByRole('button', { name: translate('projects:openTasks.switch') }).click();
  await capture('work-assignee');
});

test('project detail', async ({ page, demoTeam, openApp, translate, capture }) => {
  const project = demoTeam.records.projects.find(({ name }) => name === 'Lumen rebrand');
  await openApp(`/projects/${project.id}`);
  await dragRow(page, page.getByText('Write the brand guide'), 110);
  await capture('project-swipe');

  await page.mouse.up();
  await expect(page.getByText(translate('common:actions.undo'))).toBeVisible();
  await capture('project-undo');

  await page.getByRole('button', { name: 'Send final logo files' }).click();
  await expect(page.getByTestId('title')).toBeVisible();
  await capture('task-form');
});

test('first project', async ({ page, openEmptyTeam, translate, capture }) => {
  await openEmptyTeam('/work');
  await expect(page.getByText(translate('projects:empty.active.title'))).toBeVisible();
  await capture('work-empty');

  await page.getByRole('button', { name: translate('projects:addProject') }).click();
  await page.getByTestId('name').fill('Identidad y señalética del nuevo mercado municipal');
  await capture('project-form');

  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('projects:noTasksHint'))).toBeVisible();
  await capture('project-empty');
});
