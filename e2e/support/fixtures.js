import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { seedDemoTeam } from '../../dev/demo/seedDemoTeam';
import { createPhone } from './createPhone';
import { createTranslator } from './createTranslator';
import { resolveRepositoryPath } from './paths';
import { signUpTeam } from './signUpTeam';
import { waitForStableFrame } from './waitForStableFrame';

export { expect };

export const test = baseTest.extend({
  safeAreaInsets: [{}, { option: true }],

  baseURL: ({}, provide) => provide(process.env.E2E_PREVIEW_URL),

  apiUrl: ({}, provide) => provide(process.env.E2E_API_URL),

  /** The uncaught errors of every phone. A test fails if any remain when it ends. */
  pageErrors: async ({}, provide) => {
    const pageErrors = [];
    await provide(pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  /** The phone that owns `page`. */
  phone: [
    async ({ page, apiUrl, safeAreaInsets, pageErrors }, provide) => {
      await provide(await createPhone(page, { apiUrl, safeAreaInsets, pageErrors }));
    },
    { auto: true },
  ],

  /** `createSecondPhone()` returns a signed-out phone with storage of its own. */
  createSecondPhone: async ({ browser, apiUrl, safeAreaInsets, pageErrors }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return createPhone(await context.newPage(), { apiUrl, safeAreaInsets, pageErrors });
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** A copy of the demo team that no other test sees. */
  demoTeam: async ({ apiUrl }, provide) => {
    await provide(await seedDemoTeam(apiUrl, { emailSuffix: `.${randomUUID().slice(0, 6)}` }));
  },

  /** `openApp(path, { member })` signs in to the demo team, as its owner by default. */
  openApp: async ({ phone, demoTeam }, provide) => {
    await provide((path, { member = demoTeam.members[0] } = {}) => phone.signIn(member, path));
  },

  /** `openEmptyTeam(path)` signs in to a new team, and returns its owner's session and login. */
  openEmptyTeam: async ({ phone, apiUrl }, provide) => {
    await provide(async (path) => {
      const account = await signUpTeam(apiUrl);
      await phone.signIn(account, path);
      return account;
    });
  },

  translate: async ({ locale }, provide) => {
    await provide(await createTranslator(new Intl.Locale(locale).language));
  },

  /** `capture(name, page?)` writes screenshots/<variant>/<name>.png. */
  capture: async ({ page }, provide, { project }) => {
    await provide(async (name, capturedPage = page) => {
      await waitForStableFrame(capturedPage);
      const path = resolveRepositoryPath('screenshots', project.name, `${name}.png`);
      await capturedPage.screenshot({ path, animations: 'disabled' });
    });
  },
});
