import { addQuestion, addSchedule, answerTo, nextAudit, START } from '@/test/server/stories';
import { expect, expectAccessible, openFromMenu, test } from './harness';

test('Check 1: empty question bank', async ({ page, plant, openAs }) => {
  await openAs(plant.admin);
  await openFromMenu(page, 'Question bank');
  await expect(page.getByText('No questions yet').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create your first question' })).toBeVisible();
  await expectAccessible(page);
});

test('Check 2: question versioning', async ({ page, plant, openAs }) => {
  const [before, after] = ['Is the first-off part signed?', 'Is the first-off part signed and tagged?'];
  await addQuestion(plant, { text: before });
  await addSchedule(plant);
  const audit = await nextAudit(plant.admin);
  const { findingId } = await plant.admin.post('/answers', answerTo(audit, 0, 'no', START));

  await openAs(plant.admin, '/questions');
  await page.getByRole('button', { name: before }).click();
  await page.getByRole('textbox', { name: 'Question', exact: true }).fill(after);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: after })).toContainText('Version 2');

  for (const record of [`/audits/${audit.id}`, `/findings/${findingId}`]) {
    await page.goto(`/app${record}`);
    await expect(page.getByText(before).filter({ visible: true })).toBeVisible();
    await expect(page.getByText(after)).toHaveCount(0);
  }
});

test('an admin writes a number question, and is told what is wrong on the way', async ({
  page,
  plant,
  openAs,
}) => {
  const team = await plant.admin.post('/teams', { name: 'Quality', memberIds: [plant.admin.id] });
  await openAs(plant.admin, '/questions');
  await page.getByRole('button', { name: 'Create your first question' }).click();
  await page.getByRole('radio', { name: 'Number' }).click();
  await expect(page.getByRole('textbox', { name: 'Reaction plan' })).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Min' }).fill('7');
  await page.getByRole('textbox', { name: 'Max' }).fill('6,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Write the question')).toBeVisible();
  await expect(page.getByText('Min is above Max')).toBeVisible();

  await page.getByRole('textbox', { name: 'Question', exact: true }).fill('Clamp air pressure');
  await page.getByRole('textbox', { name: 'Min' }).fill('5.5');
  await page.getByRole('textbox', { name: 'Unit' }).fill('bar');
  await page.getByRole('checkbox', { name: 'Quality' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('switch', { name: 'Always ask' }).click();
  await page.getByLabel('Always ask until').fill('2026-12-01');
  await page.getByRole('textbox', { name: 'Reference' }).fill('C-2291');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Clamp air pressure' })).toContainText('5.5 to 6.5 bar');
  expect((await plant.admin.get('/questions')).items).toMatchObject([
    { alertTeamIds: [team.id], alwaysAsk: true, alwaysAskUntil: '2026-12-01', reference: 'C-2291' },
  ]);
});

test('a stale edit is refused, keeps what was typed, and can be merged', async ({ page, plant, openAs }) => {
  const question = await addQuestion(plant);
  await openAs(plant.admin, `/questions/${question.id}`);
  const text = page.getByRole('textbox', { name: 'Question', exact: true });
  await text.fill('My wording');
  await plant.admin.put(`/questions/${question.id}`, { ...question, severity: 'critical' });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Someone else has changed this question')).toBeVisible();
  await expect(text).toHaveValue('My wording');
  await page.getByRole('button', { name: 'Merge with my changes' }).click();
  await expect(page.getByText('Severity: Critical (was High)')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'My wording' })).toContainText(/Critical.*Version 3/);
});

test('an admin adds the starter set, searches it and changes many questions at once', async ({
  page,
  plant,
  openAs,
}) => {
  await openAs(plant.admin, '/questions');
  await page.getByRole('button', { name: 'Use the starter set' }).click();
  await page.getByRole('checkbox', { name: 'training matrix' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Add 29 questions' }).click();
  await expect(page.getByText('29 questions', { exact: true })).toBeVisible();

  await page.getByRole('radio', { name: 'L3' }).click();
  await page.getByLabel('Area', { exact: true }).selectOption({ label: 'Weld cell' });
  await page.getByRole('textbox', { name: 'Search' }).fill('safety');
  await expect(page.getByText('4 questions found')).toBeVisible();
  await page.getByRole('checkbox', { name: 'light curtains' }).click();
  await page.getByRole('button', { name: 'Select all 4' }).click();
  await expect(page.getByText('4 selected')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Change', exact: true }).click();
  await page.getByRole('radio', { name: 'Remove' }).click();
  await page.getByRole('checkbox', { name: 'Weld cell' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('4 questions updated')).toBeVisible();
  await expect(page.getByText('No questions match')).toBeVisible();
});
