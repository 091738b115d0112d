import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readCsv, readPdf, readXlsx } from '@/test/server/readFiles';
import { addQuestion, addSchedule, nextAudit, START, type TestPlant, walkItems } from '@/test/server/stories';
import { button, expect, expectAccessible, test } from './harness';

async function failTwice(plant: TestPlant) {
  await addQuestion(plant);
  await addQuestion(plant, { text: 'Is the aisle clear?', severity: 'low' });
  await addSchedule(plant);
  const audit = await nextAudit(plant.admin);
  await plant.admin.post('/sync', { items: walkItems(audit, START, () => 'no') });
  return audit;
}

async function save(page: Page, label: string, fileName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  expect(download.suggestedFilename()).toBe(fileName);
  return readFile(await download.path());
}

test('an admin takes the evidence pack from Reports, and sees it being prepared', async ({
  page,
  plant,
  openAs,
}) => {
  await failTwice(plant);
  await openAs(plant.admin, '/reports?layer=L1&from=2026-11-01&to=2026-11-03');
  await button(page, 'Export').click();
  await page.route('**/evidence.pdf*', async (route) => {
    await expect(page.getByText('Preparing the file…')).toBeVisible();
    await route.continue();
  });

  const pack = await save(page, 'Evidence pack: PDF', 'evidence-pack-L1-2026-11-01-to-2026-11-03.pdf');
  expect((await readPdf(pack)).text).toMatch(/1 Nov 2026 – 3 Nov 2026 · L1 only .* 2 Findings opened/);
  await expectAccessible(page);
});

test('a range that is too long says so, until a shorter one is chosen', async ({ page, plant, openAs }) => {
  await openAs(plant.admin, '/reports/export?from=2025-01-01&to=2026-11-03');
  await button(page, 'Evidence pack: PDF').click();
  await expect(page.getByText(/at most 366 days.*Choose a shorter range/)).toBeVisible();

  await page.getByRole('button', { name: /1 Jan 2025/ }).click();
  await page.getByText('This month').click();
  await expect(page.getByText(/Choose a shorter range/)).toBeHidden();
});

test('an auditor is offered the spreadsheets, and no pack', async ({ page, server, plant, openAs }) => {
  await openAs(await server.addPerson(plant), '/reports/export');
  await expect(page.getByText(/A row for each of your audits/)).toBeVisible();
  await expect(page.getByText('Evidence pack')).toBeHidden();
});

test('Findings exports what its filters show', async ({ page, plant, openAs }) => {
  await failTwice(plant);
  await openAs(plant.admin, '/findings?severity=low');
  await button(page, 'Export').click();

  const aisle = [{ Question: 'Is the aisle clear?', Status: 'Open' }];
  expect(readCsv(await save(page, 'Findings: CSV', 'findings-2026-11-03.csv'))).toMatchObject(aisle);
  expect(await readXlsx(await save(page, 'Findings: Excel', 'findings-2026-11-03.xlsx'))).toMatchObject(
    aisle,
  );
  await expectAccessible(page);
});

test('Audits exports its audits and their answers, and a record prints', async ({ page, plant, openAs }) => {
  await failTwice(plant);
  await openAs(plant.admin, '/audits?status=completed');
  await button(page, 'Export').click();
  for (const [title, rows] of Object.entries({ Audits: 1, Answers: 2 })) {
    const name = `${title.toLowerCase()}-2026-10-05-to-2026-11-03`;
    expect(readCsv(await save(page, `${title}: CSV`, `${name}.csv`))).toHaveLength(rows);
    expect(await readXlsx(await save(page, `${title}: Excel`, `${name}.xlsx`))).toHaveLength(rows);
  }

  await button(page, 'Dismiss').click();
  await page.getByRole('button', { name: /2 findings/ }).click();
  const record = await save(page, 'PDF', 'audit-L1-2026-11-03-Press-1-Day.pdf');
  expect((await readPdf(record)).text).toContain('Is the aisle clear? Fail');
});
