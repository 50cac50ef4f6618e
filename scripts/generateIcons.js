// Renders the PNG files in assets/ from assets/mark.svg.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { findChromium } = require('../e2e/support/findChromium');
const { brand, palettes } = require('../src/theme/tokens');

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const NO_TILE = 'rect { display: none }';
const SILHOUETTE = `${NO_TILE} path { stroke: white } circle { fill: white }`;

// Android shows only the central two thirds of an adaptive icon, hence its scale.
const IMAGES = [
  { name: 'icon', css: `html { background: ${brand.tile} }` },
  { name: 'adaptive-icon', css: NO_TILE, scale: 2 / 3 },
  { name: 'monochrome-icon', css: SILHOUETTE, scale: 2 / 3 },
  { name: 'notification-icon', css: SILHOUETTE, scale: 1.4, size: 96 },
  { name: 'splash-light' },
  { name: 'splash-dark', css: `rect { fill: ${palettes.dark.surfaceInverse} }` },
];

async function generateIcons() {
  const mark = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();

  for (const { name, css = '', scale = 1, size = 1024 } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>svg { position: fixed; inset: 0; scale: ${scale} } ${css}</style>${mark}`,
    );
    const outputPath = path.join(ASSETS_DIRECTORY, `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
