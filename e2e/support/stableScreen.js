import { expect } from '@playwright/test';

const SAMPLE_INTERVAL_MS = 200;
const TIMEOUT_MS = 30_000;

// Runs in the browser. Only text is sampled, because spinners and skeletons never stop moving.
async function sampleTextLayout() {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);

  function getOpacity(element) {
    return element ? getComputedStyle(element).opacity * getOpacity(element.parentElement) : 1;
  }
  const textElements = [...document.querySelectorAll('[dir=auto]:not([data-testid=map] *)')];
  return JSON.stringify(
    textElements.map((element) => [element.getBoundingClientRect(), getOpacity(element)]),
  );
}

/**
 * Waits until the fonts are loaded, no text moves or fades, and the map is drawn.
 * @param {import('@playwright/test').Page} page
 */
export async function waitForStableScreen(page) {
  let previousLayout = null;
  async function isLayoutStable() {
    const layout = await page.evaluate(sampleTextLayout);
    const isStable = layout === previousLayout;
    previousLayout = layout;
    return isStable;
  }
  await expect
    .poll(isLayoutStable, {
      message: 'text animations have finished',
      intervals: [SAMPLE_INTERVAL_MS],
      timeout: TIMEOUT_MS,
    })
    .toBe(true);

  const busyMaps = page.locator('[data-testid=map]:not([data-idle=true]):visible');
  await expect(busyMaps, 'the map is idle').toHaveCount(0, { timeout: TIMEOUT_MS });
}
