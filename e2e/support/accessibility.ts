import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

/** The page's global, which `axeCore.source` defines. */
declare const axe: typeof axeCore;

const RUN_OPTIONS: axeCore.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

/** Returns a description of each element of `page` that violates WCAG 2.2 AA. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.evaluate(axeCore.source);
  }
  const violations = await page.evaluate(
    async options => (await axe.run(options)).violations,
    RUN_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`,
    ),
  );
}
