import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { ALL_STATES, ANIMATION_SETTLE_MS } from './states';

const MIN_TARGET_SIZE = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .exclude('#print-frame')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    (minSize) =>
      [...document.querySelectorAll('[role=button], [role=radio], [role=switch], input, textarea')]
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          return width > 0 && height > 0 && Math.round(Math.min(width, height)) < minSize;
        })
        .map((element) => `Under ${minSize} pt: ${element.getAttribute('aria-label')}`),
    MIN_TARGET_SIZE,
  );
}

for (const [name, arrangeState] of Object.entries(ALL_STATES)) {
  test(`${name} is accessible in light and dark`, async ({ app, page }) => {
    await arrangeState(app);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    const problems = [...(await findViolations(page)), ...(await findSmallTargets(page))];
    await page.emulateMedia({ colorScheme: 'dark' });
    problems.push(...(await findViolations(page)));
    expect(problems).toEqual([]);
  });
}
