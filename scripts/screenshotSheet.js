/* global document */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium.js';
import { SCREENSHOT_DIRECTORY } from './environment.js';

const TEMPLATE_URL = import.meta.resolve('./screenshotSheet.html');

// Runs in the browser.
async function fillTemplate({ figures, columnCount, layout }) {
  const sheet = document.querySelector('main');
  sheet.className = layout;
  sheet.style.setProperty('--column-count', columnCount);
  for (const { caption, base64 } of figures) {
    const figure = document.querySelector('template').content.cloneNode(true);
    figure.querySelector('figcaption').textContent = caption;
    figure.querySelector('img').src = `data:image/png;base64,${base64}`;
    sheet.append(figure);
  }
  await Promise.all([...document.images].map((image) => image.decode()));
}

/**
 * Arranges screenshots in a grid, and writes it as a PNG file.
 * @param {object} sheet
 * @param {string[]} sheet.fileNames Relative to the screenshot directory.
 * @param {number} sheet.columnCount
 * @param {'phones' | 'captions'} sheet.layout In phone frames, or under their file names.
 * @param {number} sheet.deviceScaleFactor
 * @param {string} sheet.outputPath
 */
export async function writeScreenshotSheet({
  fileNames,
  columnCount,
  layout,
  deviceScaleFactor,
  outputPath,
}) {
  const figures = fileNames.map((fileName) => ({
    caption: path.basename(fileName, '.png'),
    base64: readFileSync(path.join(SCREENSHOT_DIRECTORY, fileName), 'base64'),
  }));

  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({ deviceScaleFactor });
    await page.goto(TEMPLATE_URL);
    await page.evaluate(fillTemplate, { figures, columnCount, layout });
    await page.locator('main').screenshot({ path: outputPath, omitBackground: true });
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${path.relative('.', outputPath)}`);
}
