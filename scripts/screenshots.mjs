// Captures gallery states into screenshots/, with contact sheets for viewing several at once.
// Usage: npm run screenshots -- [name pattern] [--variants light,dark,small,large-text]
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../dev/tools/chromium.mjs';
import { openGallery, VARIANTS } from '../dev/tools/galleryPage.mjs';
import { startBuiltPreview } from '../dev/tools/previewServer.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const SHEET_COLUMN_COUNT = 5;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: 'light,dark,small,small-dark,large-text' },
    scale: { type: 'string', default: '1' },
  },
});
const namePattern = new RegExp(positionals[0] ?? '');

async function captureVariant(browser, previewUrl, variantName) {
  const context = await browser.newContext({
    timezoneId: 'Europe/Lisbon',
    deviceScaleFactor: Number(options.scale),
  });
  const page = await context.newPage();
  const gallery = await openGallery(page, previewUrl, variantName);
  const stateNames = await gallery.listStateNames();
  const captures = [];
  for (const name of stateNames.filter(stateName => namePattern.test(stateName))) {
    for (const problem of await gallery.openState(name)) {
      console.error(`${name} (${variantName}): ${problem}`);
      process.exitCode = 1;
    }
    const image = await page.screenshot();
    writeFileSync(`${OUTPUT_DIRECTORY}/${variantName}/${name}.png`, image);
    captures.push({ name, image });
  }
  await context.close();
  return captures;
}

async function writeContactSheets(browser, variantName, captures) {
  const { width, height } = VARIANTS[variantName].viewport;
  const sheetSize = SHEET_COLUMN_COUNT * (height > 1000 ? 1 : 2);
  const page = await browser.newPage({
    viewport: { width: (width + 10) * SHEET_COLUMN_COUNT, height },
  });
  for (let start = 0; start < captures.length; start += sheetSize) {
    const figures = captures.slice(start, start + sheetSize).map(({ name, image }) => {
      const source = `data:image/png;base64,${image.toString('base64')}`;
      return `<div style="margin:5px">${name}<br><img width="${width}" src="${source}"></div>`;
    });
    await page.setContent(
      `<body style="margin:0;display:flex;flex-wrap:wrap;background:#b9bfcc;font:16px sans-serif">${figures.join('')}`,
    );
    const path = `${OUTPUT_DIRECTORY}/${variantName}-${start / sheetSize + 1}.png`;
    await page.screenshot({ path, fullPage: true });
    console.log(path);
  }
  await page.close();
}

const preview = await startBuiltPreview();
const browser = await chromium.launch(getLaunchOptions());
try {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const variantName of options.variants.split(',')) {
    mkdirSync(`${OUTPUT_DIRECTORY}/${variantName}`, { recursive: true });
    const captures = await captureVariant(browser, preview.url, variantName);
    await writeContactSheets(browser, variantName, captures);
  }
} finally {
  await browser.close();
  await preview.stop();
}
