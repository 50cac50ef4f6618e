import { expect, test } from '../support/fixtures';

test('sign up', async ({ page, translate, capture }) => {
  await page.goto('/');
  await page.getByTestId('teamName').fill('Estudio Norte');
  await page.getByTestId('name').fill('Ana Ruiz');
  await page.getByTestId('email').fill('ana@example.com');
  await capture('auth-sign-up');

  await page.getByTestId('password').fill('short');
  await page.getByTestId('submit').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('auth-sign-up-error');

  await page.getByRole('button', { name: translate('auth:signUp.joinMode') }).click();
  await capture('auth-join');
});

test('sign in', async ({ page, phone, translate, capture }) => {
  await page.goto('/sign-in');
  await page.getByTestId('email').fill('nobody@example.com');
  await page.getByTestId('password').fill('wrong-password');
  await capture('auth-sign-in');

  await phone.goOffline();
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('common:errors.network'))).toBeVisible();
  await capture('auth-unreachable');
});
