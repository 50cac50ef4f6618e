import { expect } from '@playwright/test';

import { createNetworkSwitch } from './createNetworkSwitch';

function setApiUrl(apiUrl) {
  window.previewApiUrl = apiUrl;
}

/** Prepares `page` to act as one phone, and collects its uncaught errors in `pageErrors`. */
export async function createPhone(page, { apiUrl, safeAreaInsets, pageErrors }) {
  page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
  await page.addInitScript(setApiUrl, apiUrl);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

  return {
    page,
    ...(await createNetworkSwitch(page, apiUrl)),

    /** Signs in through the form, then opens `path`. */
    async signIn({ email, password }, path = '/') {
      await page.goto('/sign-in');
      await page.getByTestId('email').fill(email);
      await page.getByTestId('password').fill(password);
      await page.getByTestId('submit').click();
      await expect(page.getByTestId('home-screen')).toBeVisible();
      if (path !== '/') await page.goto(path);
    },

    /** Confirms `value` ('YYYY-MM-DD' or 'HH:mm') in the open date or time picker. */
    async pickDateTime(value) {
      const picker = page.getByTestId('date-time-picker');
      await picker.locator('input').fill(value);
      await picker.getByRole('button', { name: 'Done' }).click();
    },

    /** Returns `{ name, argument }` for each link opened and text copied or shared since load. */
    getSystemCalls: () => page.evaluate(() => window.previewSystemCalls ?? []),
  };
}
