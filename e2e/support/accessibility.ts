import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Skips the work that only passing results, style sheet rules and frames need. */
const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  selectors: false,
  preload: false,
  iframes: false,
};

/** Returns one line for each element with a serious or critical axe violation. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations: axe.Result[] = await page.evaluate(
    async (options) => (await window.axe.run('main', options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
