import path from 'node:path';
import { expect } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from '../../scripts/environment.js';
import { findAccessibilityViolations } from './accessibility.js';
import { waitForStableScreen } from './stableScreen.js';

/** @typedef {{ name: string, colorScheme?: 'light' | 'dark', fontScale?: number }} Variant */

// Runs in the browser. react-native-web ignores the system font scale, so this overrides the text
// sizes in its style sheet. Icons have inline sizes and keep them, as on a phone.
function applyFontScale(fontScale) {
  const overrides = new CSSStyleSheet();
  for (const rule of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const property of ['font-size', 'line-height']) {
      const value = rule.style?.getPropertyValue(property);
      if (value?.endsWith('px')) {
        const declaration = `${property}: calc(${value} * ${fontScale})`;
        overrides.insertRule(`${rule.selectorText} { ${declaration} }`, overrides.cssRules.length);
      }
    }
  }
  document.adoptedStyleSheets = fontScale === 1 ? [] : [overrides];
}

async function applyVariant(page, { colorScheme = 'light', fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(applyFontScale, fontScale);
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
