import { expect, test } from '../support/fixtures';

test('search', async ({ page, phone, openApp, translate, capture }) => {
  async function captureQuery(query, name) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByTestId('match').first()).toBeVisible();
    await expect(page.getByText(translate('search:messages.loading'))).toBeHidden();
    await page.getByRole('searchbox').press('Enter');
    await capture(name);
  }

  await openApp('/search');
  await expect(page.getByText(translate('search:start.title'))).toBeVisible();
  await capture('search-start');

  await captureQuery('lumen', 'search-results');
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 700);
  await capture('search-results-middle');
  await page.mouse.wheel(0, 5000);
  await capture('search-results-end');
  await page.getByText(translate('common:actions.seeAll')).last().click();
  await capture('search-expanded');

  await captureQuery('chamberi', 'search-notes');
  await captureQuery('600 000 10', 'search-phone');
  await captureQuery('logo', 'search-messages');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(translate('common:noMatch.title'))).toBeVisible();
  await capture('search-no-match');

  await page.getByRole('searchbox').fill('');
  await expect(page.getByText(translate('search:recent.title'))).toBeVisible();
  await capture('search-recent');

  await phone.goOffline();
  await captureQuery('marta', 'search-offline');
});
