import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';
import { buildVariantOptions } from './support/variants';

export default defineConfig(baseConfig, {
  use: buildVariantOptions('light-en-390'),
  projects: [
    { name: 'flows', testDir: './flows' },
    { name: 'viewer', testDir: './viewer' },
  ],
});
