import { mkdir, writeFile } from 'node:fs/promises';

import { test as baseTest, expect } from '@playwright/test';

import { findChromium } from '../../support/findChromium';
import { BROWSER_ARGUMENTS, loadViewerPage } from './loadViewerPage';

export { expect };

export const test = baseTest.extend({
  hasTouch: true,
  isMobile: true,
  launchOptions: [{ executablePath: findChromium(), args: BROWSER_ARGUMENTS }, { scope: 'worker' }],

  /** The page's bridge (see loadViewerPage.js), with `open(content, format, options?)`. */
  viewer: async ({ page }, provide, testInfo) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const bridge = await loadViewerPage(page);

    await provide({
      ...bridge,

      async open(content, format, options) {
        await mkdir(testInfo.outputDir, { recursive: true });
        await writeFile(testInfo.outputPath('document'), await content);
        return bridge.openFile(testInfo.outputPath('document'), format, options);
      },

      /** Resolves to the result of a search that has ended. */
      async find(query) {
        await bridge.send({ type: 'find', query });
        await expect
          .poll(() => bridge.getLastMessage('matches'))
          .toMatchObject({ query, isSearching: false });
        return bridge.getLastMessage('matches');
      },
    });
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
