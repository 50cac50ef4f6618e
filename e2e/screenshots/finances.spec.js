import { expect, test } from '../support/fixtures';

test('a month', async ({ page, openApp, translate, capture }) => {
  const clickButton = (key) => page.getByRole('button', { name: translate(key) }).click();
  await openApp('/finances');
  await expect(page.getByText(translate('finances:views.entries'))).toBeVisible();
  await capture('finances');

  await clickButton('finances:views.categories');
  await capture('finances-categories');

  await clickButton('common:dates.chooseMonth');
  await capture('finances-month-picker');
});

test('the first entry', async ({ page, openEmptyTeam, translate, capture }) => {
  await openEmptyTeam('/finances');
  await expect(page.getByText(translate('finances:empty.title'))).toBeVisible();
  await capture('finances-empty');

  await page.getByRole('button', { name: translate('finances:form.newTitle') }).click();
  await page.getByTestId('amount').fill('999999999.99');
  await capture('finances-form');

  await page.getByTestId('category').fill('Venta del edificio de la calle Mayor');
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('finances:views.entries'))).toBeVisible();
  await capture('finances-largest-amount');
});
