import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** A phone has no keyboard focus order for its scroll views to join. */
const DISABLED_RULES = { 'scrollable-region-focusable': { enabled: false } };

/** Returns one line for each element with a serious or critical axe violation. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations: axe.Result[] = await page.evaluate(
    async (rules) =>
      (await window.axe.run('main', { rules, resultTypes: ['violations'] })).violations,
    DISABLED_RULES,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
