import path from 'node:path';
import { expect } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from '../../scripts/environment.js';
import { findAccessibilityViolations } from './accessibility.js';
import { waitForStableScreen } from './stableScreen.js';

/** @typedef {{ name: string, colorScheme?: 'light' | 'dark', fontScale?: number }} Variant */

// Icons are aria-hidden text, and do not follow the font scale on a phone.
const SCALED_TEXT_SELECTOR = '[dir=auto]:not([aria-hidden])';

async function applyVariant(page, { colorScheme = 'light', fontScalePercent = 100 }) {
  await page.emulateMedia({ colorScheme });
  await page.addStyleTag({
    content: `${SCALED_TEXT_SELECTOR} { text-size-adjust: ${fontScalePercent}% }`,
  });
  await waitForStableScreen(page);
}

/**
 * Writes screenshots/<variant>/<stateName>.png for each variant, and checks its accessibility.
 * A violation fails the test without stopping it, so that the remaining states are captured.
 * @param {import('@playwright/test').Page} page
 * @param {{ stateName: string, variants: Variant[], prepare?: () => Promise<void> }} options
 *   `prepare` runs before each screenshot, to restore a transient state such as a toast.
 */
export async function captureVariants(page, { stateName, variants, prepare }) {
  for (const variant of variants) {
    await applyVariant(page, variant);
    if (prepare) {
      await prepare();
      await waitForStableScreen(page);
    }

    const fileName = path.join(variant.name, `${stateName}.png`);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `accessibility violations in ${fileName}`).toEqual([]);
  }
  if (variants.length > 1) {
    await applyVariant(page, variants[0]);
  }
}
