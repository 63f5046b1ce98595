import AxeBuilder from '@axe-core/playwright';

const MIN_TOUCH_TARGET_PT = 44;
const CONTROL_SELECTOR = `:is(button, a[href], input, textarea, select, [role=button], [role=link],
  [role=tab], [role=radio], [role=checkbox], [role=switch]):not([aria-hidden=true] *)`;
// The phone renders Mapbox instead of the preview's map.
const MAP_SELECTOR = '[data-testid=map]';

const AXE_OPTIONS = {
  runOnly: [
    'aria-command-name',
    'aria-input-field-name',
    'aria-tab-name',
    'aria-toggle-field-name',
    'button-name',
    'color-contrast',
    'label',
    'link-name',
    'role-img-alt',
    'select-name',
  ],
  resultTypes: ['violations'],
  checks: {
    // By default axe accepts 3:1 for large text, and skips text of one character.
    'color-contrast': {
      options: {
        ignoreLength: true,
        contrastRatio: { normal: { expected: 4.5 }, large: { expected: 4.5 } },
      },
    },
  },
};

async function findAxeViolations(page) {
  const axe = new AxeBuilder({ page }).options(AXE_OPTIONS).exclude(MAP_SELECTOR);
  // The default mode opens a second page to merge the results of frames, and the app has none.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ help, nodes }) =>
    nodes.map((node) => `${help}: ${node.html} (${node.any[0]?.message})`),
  );
}

async function findSmallTouchTargets(page) {
  const controls = await page
    .locator(`${CONTROL_SELECTOR}:not(${MAP_SELECTOR} *)`)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET_PT)
    .map(({ name, width, height }) => `Touch target "${name}" is ${width} × ${height} pt`);
}

/**
 * Finds unlabelled controls, text with a contrast below 4.5:1 and touch targets below 44 pt.
 * @param {import('@playwright/test').Page} page
 * @returns {Promise<string[]>} One description for each violation.
 */
export async function findAccessibilityViolations(page) {
  return [...(await findAxeViolations(page)), ...(await findSmallTouchTargets(page))];
}
