import { datesIn } from '@tierwalk/domain';
import { addQuestion, addSchedule } from '@/test/server/stories';
import { expect, expectAccessible, test } from './harness';

test('Check 3: L1 generation', async ({ page, server, openAs }) => {
  const plant = await server.newPlant({ areas: [{ name: 'Area A' }] });
  const audits = async () => (await plant.admin.get('/me/audits')).items;
  await addQuestion(plant);
  await openAs(plant.admin, '/schedules');

  await page.getByRole('button', { name: 'Area A, L1: Add schedule' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  const saved = page.getByRole('button', { name: 'Area A, L1: Quality manager 10 questions' });
  await expect(saved).toBeVisible();
  const generated = await audits();
  expect(generated.map(({ periodKey }: any) => periodKey)).toEqual(
    datesIn({ from: '2026-11-03', to: '2026-11-17' }).flatMap((date) =>
      ['Day', 'Swing', 'Night'].map((shift) => `${date}#${shift}`),
    ),
  );

  await saved.click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(saved).toBeVisible();
  expect(await audits()).toEqual(generated);
  await expectAccessible(page);
});

test('each shift gets its own people, and the preview shows who gets what', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  const nights = await server.addPerson(plant, { displayName: 'Night lead', layers: ['L1'] });
  await server.addPerson(plant, { displayName: 'Plant manager', layers: ['L3'] });
  const choose = (field: string, name: string) =>
    page.getByRole('group', { name: field }).getByRole('checkbox', { name }).click();
  await openAs(plant.admin, `/schedules/edit?layer=L1&area=${plant.areaId}`);

  await expect(page.getByText('No questions for L1 here')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Plant manager' })).toBeHidden();
  await addQuestion(plant);
  await choose('Shifts covered', 'Swing');
  await page.getByRole('radio', { name: 'By shift' }).click();
  await choose('Assignees for Night', 'Night lead');
  await expect(page.getByText('Needs an assignee')).toBeVisible();
  await choose('Assignees for Day', 'Quality manager');

  const coming = page.getByRole('list', { name: 'Coming audits' }).getByRole('listitem');
  await expect(coming.nth(0)).toHaveText('Tue 3 Nov · DayQuality manager');
  await expect(coming.nth(1)).toHaveText('Tue 3 Nov · NightNight lead');
  await expect(page.getByText('Needs an assignee')).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: 'L1: By shift · 2 people 10 questions · Day, Night' }),
  ).toBeVisible();
  const { items } = await nights.get('/me/audits');
  expect(items.map(({ shiftId }: any) => shiftId)).toEqual(Array(15).fill(plant.shifts[2]!.id));
});

test('scheduling several areas fills the matrix, and leaves what was there', async ({
  page,
  plant,
  openAs,
}) => {
  await addQuestion(plant, { layers: ['L1', 'L2'] });
  await addSchedule(plant, { layer: 'L2', questionCount: 12 });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(plant.admin, '/schedules');

  await page.getByRole('button', { name: 'Schedule several areas' }).click();
  await page.getByRole('group', { name: 'L2 · weekly' }).getByRole('textbox').fill('7');
  await page.getByRole('checkbox', { name: 'L1' }).click();
  await expect(page.getByText('Adds 3 schedules and leaves 1 unchanged')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('4 of 6 area and layer pairs are scheduled')).toBeVisible();
  for (const name of [
    'Press 1, L1: Add schedule',
    'Press 1, L2: Quality manager 12 questions',
    'Weld cell, L2: Quality manager 7 questions',
    'Weld cell, L3: No questions for L3 here',
  ])
    await expect(page.getByRole('button', { name })).toBeVisible();
  await expectAccessible(page);
});

test('a new manager takes over every line that shares a schedule, in one edit', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  await server.addPerson(plant, { displayName: 'New manager', layers: ['L2'] });
  await addQuestion(plant);
  for (const { id } of plant.areas) await addSchedule(plant, { layer: 'L2', areaId: id, questionCount: 7 });
  await openAs(plant.admin, '/schedules');

  await page.getByRole('button', { name: 'Press 1, L2' }).click();
  await page.getByRole('button', { name: 'Change all 2' }).click();
  await expect(page.getByText('Replaces 2 schedules')).toBeVisible();
  for (const name of ['Quality manager', 'New manager']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'L2: New manager 7 questions' })).toHaveCount(2);
});

test('a Monday-to-Friday plant that schedules on a Saturday is warned of that week’s L2', async ({
  page,
  server,
  openAs,
}) => {
  const plant = await server.newPlant({
    shifts: [{ name: 'Day', start: '06:00', end: '14:00', weekdays: [1, 2, 3, 4, 5] }],
  });
  await server.advanceTo('2026-11-07T15:00:00.000Z');
  await openAs(plant.admin, '/schedules/several');

  await expect(page.getByText(/^No working day is left/)).toHaveText(['No working day is left this week']);
});

test('a line added later is set up like another', async ({ page, plant, openAs }) => {
  await addQuestion(plant);
  await addSchedule(plant, { questionCount: 7 });
  await openAs(plant.admin, '/plant/areas/new');

  await page.getByRole('textbox', { name: 'Areas' }).fill('Press 2');
  await page.getByLabel('Set up like').selectOption({ label: 'Press 1' });
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('status').getByRole('button', { name: 'Schedules' }).click();

  await expect(page.getByRole('button', { name: 'Press 2, L1: Quality manager 7 questions' })).toBeVisible();
});

test('Home leads an admin to the audits that nobody has', async ({ page, plant, openAs }) => {
  await addQuestion(plant);
  await addSchedule(plant, { layer: 'L2', assigneeIds: [] });
  await openAs(plant.admin, '/');

  await page.getByRole('button', { name: 'Choose who walks 3 audits' }).click();
  await page.getByRole('checkbox', { name: 'Quality manager' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  await expect(page.getByText('no assignee')).toBeHidden();
});

test('an admin hands two days of someone’s audits to stand-ins', async ({ page, server, plant, openAs }) => {
  const away = await server.addPerson(plant, { displayName: 'Line lead', layers: ['L1', 'L2'] });
  const relief = await server.addPerson(plant, { displayName: 'Relief lead', layers: ['L1'] });
  await addQuestion(plant);
  for (const layer of ['L1', 'L2']) await addSchedule(plant, { layer, assigneeIds: [away.id] });
  const handTo = async (id: string) => {
    await page.getByLabel('Who takes over').selectOption(id);
    await page.getByRole('button', { name: 'Save' }).click();
  };
  await openAs(plant.admin, '/schedules');

  await page.getByRole('button', { name: 'Hand over' }).click();
  await page.getByLabel('Who is away').selectOption(away.id);
  await page.getByLabel('Last day').fill('2026-11-04');
  await handTo(relief.id);
  await expect(
    page.getByText('Line lead still has 1 audit on a layer that Relief lead does not hold'),
  ).toBeVisible();
  await handTo(plant.admin.id);

  await expect(page.getByRole('heading', { name: 'Schedules' })).toBeVisible();
  expect((await relief.get('/me/audits')).items).toHaveLength(6);
  expect((await plant.admin.get('/me/audits')).items).toMatchObject([{ layer: 'L2', handedFrom: away.id }]);
});

test('an admin hands over a holiday next month, and withdraws it', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  const away = await server.addPerson(plant, { displayName: 'Line lead', layers: ['L1'] });
  await openAs(plant.admin, '/schedules/hand-over');
  await page.getByLabel('Who is away').selectOption(away.id);
  await page.getByLabel('First day').fill('2026-12-14');
  await page.getByLabel('Who takes over').selectOption(plant.admin.id);
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Hand over' }).click();
  await page.getByRole('button', { name: 'Withdraw: Quality manager for Line lead' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByText('Who is standing in')).toBeHidden();
});
