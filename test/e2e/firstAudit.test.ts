import type { Page } from '@playwright/test';
import writeWorkbook from 'write-excel-file/universal';
import { newLogin } from '@/test/server/stories';
import { button, chooseFiles, expect, openFromMenu, test } from './harness';
import { setUpPlant } from './plantSteps';
import { tile } from './walking';

async function questionSheet(count: number) {
  const rows = Array.from({ length: count }, (_, n) => [`Is standard ${n + 1} being followed?`, 'Medium']);
  const workbook = await writeWorkbook([['Question', 'Severity'], ...rows]).toBlob();
  return {
    name: 'questions.xlsx',
    mimeType: workbook.type,
    buffer: Buffer.from(await workbook.arrayBuffer()),
  };
}

/** Counts in the browser, so that no step of the test can leave a click out. */
async function countClicks(page: Page) {
  const counter = { clicks: 0 };
  await page.exposeFunction('countClick', () => counter.clicks++);
  await page.addInitScript(() => addEventListener('pointerdown', () => (window as any).countClick(), true));
  return counter;
}

test('a 40-line plant with 300 questions gets from sign-up to its first audit in at most 40 clicks', async ({
  page,
}) => {
  test.slow();
  const counter = await countClicks(page);
  const { email, password } = newLogin();
  await page.goto('/app/auth/sign-up');
  await page.getByLabel('Your name').fill('Quality manager');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Create account').click();

  await setUpPlant(page, {
    workingDays: 'Mon–Fri',
    areas: Array.from({ length: 40 }, (_, n) => `Line ${n + 1}`),
  });

  await button(page, 'Import questions').click();
  await chooseFiles(page, 'Choose a file', await questionSheet(300));
  await button(page, 'Import 300 questions').click();

  await openFromMenu(page, 'Home');
  await button(page, 'Schedule your areas').click();
  await button(page, 'Save').click();
  await expect(page.getByText('120 schedules saved')).toBeVisible();

  await page
    .getByRole('group', { name: 'L1 Line 1, 06:00–14:00' })
    .getByRole('button', { name: 'Start' })
    .click();
  await expect(page.getByText('1 / 10')).toBeVisible();
  await tile(page, 'Yes').click();
  await button(page, 'Next').click();
  await expect(page.getByText('2 / 10')).toBeVisible();

  test.info().annotations.push({ type: 'clicks', description: String(counter.clicks) });
  expect(counter.clicks).toBeGreaterThan(10);
  expect(counter.clicks).toBeLessThanOrEqual(40);
});
