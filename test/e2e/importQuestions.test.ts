import { samplePath } from '@/test/server/imports';
import { chooseFiles, expect, expectAccessible, test } from './harness';

test('a paper form is imported with a default, a flipped answer and a row left out', async ({
  page,
  plant,
  openAs,
}) => {
  await openAs(plant.admin, '/questions');
  await page.getByRole('button', { name: 'Import questions' }).click();
  await chooseFiles(page, 'Choose a file', samplePath('paper-form.xlsx'));
  await page.getByRole('button', { name: 'Defaults' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'flip row 6' }).click();
  await page.getByRole('checkbox', { name: 'Import row 7' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 3 questions' }).click();

  await expect(page.getByRole('button', { name: 'The posted instruction' })).toContainText('expects No');
  expect((await plant.admin.get('/questions')).items).toMatchObject([
    { category: 'Work instructions', severity: 'high', expected: 'no' },
    { category: 'Gauges', severity: 'high', expected: 'yes' },
    { category: 'Gauges', severity: 'high', expected: 'yes' },
  ]);
});

test('pasted cells show their problems, and the admin settles a number and a column', async ({
  page,
  plant,
  openAs,
}) => {
  await openAs(plant.admin, '/questions/import');
  await page
    .getByRole('textbox', { name: 'Questions' })
    .fill('Question\tMin\tMax\tWeight\nSpindle speed\t900\t1,200\tmajor\nBolt torque\t28\t22\tminor');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('"1,200" could mean 1200 or 1.200')).toBeVisible();
  await expect(page.getByText('Min is above Max')).toBeVisible();

  await page.getByRole('radio', { name: 'Point' }).click();
  await page.getByRole('button', { name: 'Not imported: Weight' }).click();
  await page.getByLabel('Weight', { exact: true }).selectOption({ label: 'Severity' });
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Import 1 question' }).click();
  await expect(page.getByRole('button', { name: 'Spindle speed' })).toContainText(/High.*900 to 1200/);
});

test('a file in another encoding is refused, with the way out', async ({ page, plant, openAs }) => {
  await openAs(plant.admin, '/questions/import');
  await chooseFiles(page, 'Choose a file', {
    name: 'preguntas.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('¿Está limpio?', 'latin1'),
  });
  await expect(page.getByText('Save it as “CSV UTF-8”')).toBeVisible();
  await page.getByRole('button', { name: 'Choose again' }).click();
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
});

test('the bank’s export downloads, and imports back unchanged', async ({ page, plant, openAs }, testInfo) => {
  await plant.admin.post('/starter-questions');
  await openAs(plant.admin, '/questions');
  await page.getByRole('button', { name: 'More actions' }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export for Excel' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('questions-2026-11-03.xlsx');
  await download.saveAs(testInfo.outputPath('bank.xlsx'));

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Import questions' }).click();
  await chooseFiles(page, 'Choose a file', testInfo.outputPath('bank.xlsx'));
  await expect(page.getByRole('radio', { name: 'Unchanged 30' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});
