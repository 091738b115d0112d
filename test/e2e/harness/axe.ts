import { expect, type Page } from '@playwright/test';
import axe, { type AxeResults } from 'axe-core';

async function seriousFaults(page: Page) {
  const { violations } = await page.evaluate<AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

/** Scans the screen with axe. It tries again, since text that is fading in has too little contrast. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  await expect.poll(() => seriousFaults(page)).toEqual([]);
}
