import { expect, test } from '../support/fixtures';

test('Home and More', async ({ page, openApp, capture }) => {
  await openApp('/');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('home');

  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 2000);
  await capture('home-end');

  await page.getByRole('tab').last().click();
  await capture('more');
});

test('Home of a new team', async ({ page, openEmptyTeam, translate, capture }) => {
  await openEmptyTeam('/');
  await expect(page.getByText(translate('home:invite.title'))).toBeVisible();
  await capture('home-empty');
});

test('Home during the first download', async ({ page, openEmptyTeam, translate, capture }) => {
  await page.route('**/sync*', () => {});
  await openEmptyTeam('/');
  await expect(page.getByLabel(translate('common:loading'))).toBeVisible();
  await capture('home-downloading');
});
