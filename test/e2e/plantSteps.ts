import type { Page } from '@playwright/test';

interface PlantSetup {
  areas: string[];
  /** A preset, such as "Mon–Fri". Every day if left out. */
  workingDays?: string;
}

/** Goes through Plant setup, for a three-shift plant in Detroit. */
export async function setUpPlant(page: Page, { areas, workingDays }: PlantSetup) {
  await page.getByLabel('Plant name').fill('Riverside plant');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill('detroit');
  await page.getByRole('button', { name: /^Detroit/ }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  if (workingDays) await page.getByRole('radio', { name: workingDays }).click();
  await page.getByRole('radio', { name: '3 shifts', checked: true }).waitFor();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('textbox', { name: 'Areas' }).fill(areas.join('\n'));
  await page.getByRole('button', { name: 'Create plant' }).click();
}
