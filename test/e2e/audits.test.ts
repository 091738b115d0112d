import { addTime, MINUTE } from '@tierwalk/domain';
import { addQuestion, addSchedule, answerTo, nextAudit, START } from '@/test/server/stories';
import { expect, expectAccessible, test } from './harness';

test('an admin finds an audit, reads it as it was recorded, and erases an operator’s name', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  const auditor = await server.addPerson(plant, { displayName: 'Day supervisor' });
  const question = await addQuestion(plant);
  await addSchedule(plant, { assigneeIds: [auditor.id] });
  const audit = await nextAudit(auditor);
  await server.advanceTo('2026-11-04T13:30:00Z');
  await auditor.post('/sync', {
    items: [
      answerTo(audit, 0, 'no', START, { operatorName: 'Rosa Vega' }),
      answerTo(audit, 0, 'yes', addTime(START, MINUTE), { note: 'It was signed on the back.' }),
      { kind: 'completion', auditId: audit.id, answeredAt: addTime(START, 6 * MINUTE) },
    ],
  });
  await plant.admin.put(`/questions/${question.id}`, { ...question, text: 'Is the first part dated?' });
  await openAs(plant.admin, '/audits');
  const cards = page.getByRole('button', { name: /Press 1/ });

  await expect(cards).toHaveCount(6);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Completed' }).click();
  await expect(cards).toHaveText([/1 finding.*Synced late.*3 Nov 2026 · Day · Day supervisor/]);
  await cards.click();
  for (const text of [
    question.text,
    '6 min',
    'Before it was corrected',
    'It was signed on the back.',
    'Operator Rosa Vega',
  ])
    await expect(page.getByText(text)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Erase operator’s name' }).click();
  await page.getByRole('button', { name: 'Erase name' }).click();
  await expect(page.getByText('Rosa Vega')).toHaveCount(0);
  await page.getByRole('button', { name: 'Finding F-1' }).click();
  await expect(page.getByText('Answer corrected from No to Yes')).toBeVisible();
});

test('an admin hands an audit over and excuses it from its record', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  await server.addPerson(plant, { displayName: 'Day supervisor' });
  await addQuestion(plant);
  await addSchedule(plant);
  await openAs(plant.admin, `/audits/${(await nextAudit(plant.admin)).id}`);
  await expect(page.getByRole('button', { name: 'Start audit' })).toBeVisible();

  await page.getByRole('button', { name: 'Hand over' }).click();
  await page.getByRole('combobox', { name: 'Who takes over' }).selectOption({ label: 'Day supervisor' });
  await page.getByRole('dialog').getByRole('button', { name: 'Hand over' }).click();
  await expect(page.getByText('Handed over from Quality manager')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start audit' })).toBeHidden();

  await page.getByRole('button', { name: 'Excuse' }).click();
  await page.getByRole('button', { name: 'No orders' }).click();
  await page.getByRole('button', { name: 'Excuse audit' }).click();
  await expect(page.getByText('Excused: No orders')).toBeVisible();
});

test('an auditor sees neither another’s audit nor its record', async ({ page, server, plant, openAs }) => {
  await addQuestion(plant);
  await addSchedule(plant);
  await openAs(await server.addPerson(plant), `/audits/${(await nextAudit(plant.admin)).id}`);

  await expect(page.getByText('This audit is assigned to someone else.')).toBeVisible();
  await page.goto('/app/audits');
  await expect(page.getByText('No audits in the last 30 days')).toBeVisible();
});
