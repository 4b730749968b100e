import { source as axeSource } from 'axe-core';
import { expect, test } from '../support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page, on the topmost layer. */
function findLayoutProblems() {
  const MIN_TARGET_SIZE = 43.5;
  const root =
    document.querySelector('[role="dialog"][aria-label]') ?? document.body;
  const elements = [...root.querySelectorAll('*')].filter(
    (element) =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"], svg')
  );
  const describeElement = (element) =>
    (element.ariaLabel ?? element.textContent).slice(0, 40);
  const scrollsSideways = (element) =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  return elements.flatMap((element) => {
    const { left, right, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(
      'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]'
    );
    const isText = element.matches('[dir="auto"]:not(input, textarea)');
    const parentBox = element.parentElement.getBoundingClientRect();
    const isOutside =
      right > parentBox.right + 1 ||
      ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element));
    return [
      isControl &&
        Math.min(width, height) < MIN_TARGET_SIZE &&
        `under 44 dp: ${describeElement(element)}`,
      (isControl || isText) &&
        isOutside &&
        `overflows: ${describeElement(element)}`,
      isText &&
        element.scrollWidth > element.clientWidth + 1 &&
        `clipped: ${describeElement(element)}`,
    ].filter(Boolean);
  });
}

async function findAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axeSource);
  }
  const { violations } = await page.evaluate(
    (runOnly) =>
      window.axe.run(
        document.querySelector('[role="dialog"][aria-label]') ?? document,
        { runOnly, resultTypes: ['violations'] }
      ),
    WCAG_TAGS
  );
  return violations.map(
    ({ id, nodes }) =>
      `${id}: ${nodes[0].html.slice(0, 80)} ${nodes[0].failureSummary}`
  );
}

/** Checks the current screen, and saves its picture among the test's results. */
export async function auditScreen({ page }, name, { runsAxe = false } = {}) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const sheetTitle = page
    .locator('[role="dialog"][aria-label]')
    .getByRole('heading')
    .first();
  if (name.endsWith('sheet')) {
    // A trial click waits for the sheet to stop moving.
    await sheetTitle.click({ trial: true });
  }
  if (process.env.SAVE_SCREENS) {
    await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  }
  const problems = [
    ...(await page.evaluate(findLayoutProblems)),
    ...(runsAxe ? await findAxeViolations(page) : []),
  ];
  expect.soft(problems.map((problem) => `${name}: ${problem}`)).toEqual([]);
}

/** react-native-web ignores the system's text size, so this scales its style rules. */
export function doubleTextSize({ page }) {
  return page.evaluate(() => {
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [
      ...sheet.cssRules,
    ])) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property]?.endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * 2}px`;
        }
      }
    }
    // On a phone, `maxFontSizeMultiplier` caps tab labels and badges.
    document.head.insertAdjacentHTML(
      'beforeend',
      '<style>[role=tab] [dir], button [aria-hidden] [dir] { font-size: 14px !important; line-height: 20px !important }</style>'
    );
  });
}
