import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';
import { buildVariantOptions } from './support/variants';

// Together these cover every pair of theme, language and width.
const VARIANTS = ['light-en-390', 'dark-es-390', 'light-es-320', 'dark-en-320'];

export default defineConfig(baseConfig, {
  testDir: './screenshots',
  projects: VARIANTS.map((name) => ({
    name,
    use: { ...buildVariantOptions(name), deviceScaleFactor: 2 },
  })),
});
