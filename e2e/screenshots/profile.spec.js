import { expect, test } from '../support/fixtures';

test('profile', async ({ page, openApp, translate, capture }) => {
  await openApp('/profile');
  await expect(page.getByTestId('profile-screen')).toBeVisible();
  await capture('profile');

  await page.getByText(translate('profile:preferences.language'), { exact: true }).click();
  await capture('profile-language');
  await page
    .getByRole('button', { name: translate('common:actions.cancel') })
    .last()
    .click();

  await page.getByText(/^Cartera \d/).scrollIntoViewIfNeeded();
  await capture('profile-end');

  await page.getByText(translate('profile:signOut.action'), { exact: true }).click();
  await capture('profile-sign-out');
});

test('account forms', async ({ page, openApp, translate, capture }) => {
  await openApp('/profile/name');
  await expect(page.getByTestId('name')).toBeVisible();
  await capture('profile-name');

  await page.goto('/profile/email');
  await page.getByTestId('email').fill('ana@estudionorte.example');
  await page.getByTestId('currentPassword').fill('wrong password');
  await page.getByTestId('submit').click();
  await expect(page.getByText(translate('profile:errors.passwordIncorrect'))).toBeVisible();
  await capture('profile-email');

  await page.goto('/profile/password');
  await expect(page.getByTestId('password')).toBeVisible();
  await capture('profile-password');
});

test('a member leaves', async ({ page, openApp, demoTeam, translate, capture }) => {
  await openApp('/profile/delete', { member: demoTeam.members[1] });
  await expect(page.getByTestId('submit')).toBeVisible();
  await capture('profile-delete-member');

  await page.getByTestId('submit').click();
  await page.getByRole('button', { name: translate('common:actions.delete'), exact: true }).click();
  await expect(page.getByText(translate('auth:accountDeleted'))).toBeVisible();
  await capture('profile-deleted');
});

test('password reset', async ({ page, demoTeam, capture }) => {
  await page.goto('/reset-password');
  await page.getByTestId('email').last().fill(demoTeam.members[0].email);
  await capture('profile-reset-request');

  await page.getByTestId('submit').last().click();
  await page.getByTestId('code').fill('4821 0937');
  await capture('profile-reset-code');
});
