import { addQuestion, addSchedule, signUp } from '@/test/server/stories';
import { expect, expectAccessible, test } from './harness';

test('a new admin sets up a plant, and is told of each mistake where it is', async ({
  page,
  server,
  openAs,
}) => {
  const admin = await signUp(server.url);
  const next = () => page.getByRole('button', { name: 'Next' }).click();
  await openAs(admin, '/');

  await next();
  await expect(page.getByText('Name your plant')).toBeVisible();
  await page.getByLabel('Plant name').fill('Pune works');
  await page.getByRole('button', { name: /^Time zone: Berlin/ }).click();
  const search = page.getByRole('dialog').getByLabel('Search', { exact: true });
  await search.fill('kyiv');
  await expect(page.getByText('Europe/Kyiv')).toBeVisible();
  await search.fill('kolkata');
  await page.getByRole('button', { name: /^Kolkata/ }).click();
  await next();

  await page.getByRole('radio', { name: '2 × 12 h' }).click();
  await page.getByRole('radio', { name: 'Mon–Sat' }).click();
  const night = page.getByRole('group', { name: 'Shift 2' });
  await night.getByRole('checkbox', { name: 'Sat' }).click();
  await night.getByLabel('Shift name').fill('day');
  await next();
  await expect(night.getByText('Another shift has this name')).toBeVisible();
  await expectAccessible(page);
  await night.getByLabel('Shift name').fill('Night');
  await next();

  const areas = page.getByRole('textbox', { name: 'Areas' });
  await areas.fill('Press 1\nPaint\npaint');
  await page.getByRole('button', { name: 'Create plant' }).click();
  await expect(page.getByText('“paint” is listed twice')).toBeVisible();
  await areas.fill('1. Press 1\n\n2. Paint\n');
  await page.getByRole('button', { name: 'Back' }).click();
  await next();
  await page.getByRole('button', { name: 'Create plant' }).click();

  await expect(page.getByRole('button', { name: 'Create your first question' })).toBeVisible();
  expect((await admin.get('/me')).plant).toMatchObject({
    name: 'Pune works',
    timeZone: 'Asia/Kolkata',
    shifts: [
      { name: 'Day', start: '06:00', end: '18:00', weekdays: [1, 2, 3, 4, 5, 6] },
      { name: 'Night', start: '18:00', end: '06:00', weekdays: [1, 2, 3, 4, 5] },
    ],
    areas: [{ name: 'Press 1' }, { name: 'Paint' }],
  });
});

test('an admin edits the plant, its shifts and its areas later', async ({ page, server, plant, openAs }) => {
  const save = () => page.getByRole('button', { name: 'Save' }).click();
  await server.addPerson(plant, { displayName: 'Weld lead' });
  await openAs(plant.admin, '/plant');

  await page.getByRole('switch', { name: 'Auditors may excuse L1 audits' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Riverside plant/ }).click();
  await page.getByLabel('Plant name').fill('Riverside North');
  await save();
  await expect(page.getByRole('button', { name: /^Riverside North Detroit time/ })).toBeVisible();

  await page.getByRole('button', { name: /^Night/ }).click();
  await page.getByLabel('Start', { exact: true }).fill('23:00');
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await save();
  await expect(page.getByRole('button', { name: 'Night 23:00–06:00 · Mon–Sat' })).toBeVisible();

  await page.getByRole('button', { name: 'Add areas' }).click();
  await page.getByRole('textbox', { name: 'Areas' }).fill('Paint\nPress 1');
  await save();
  await expect(page.getByText('The plant already has an area named “Press 1”')).toBeVisible();
  await page.getByRole('textbox', { name: 'Areas' }).fill('Paint\nPress 2');
  await save();
  await page.getByRole('button', { name: /^Press 2/ }).click();
  await page.getByLabel('Owner').selectOption({ label: 'Weld lead' });
  await page.getByRole('switch', { name: 'Active' }).click();
  await save();
  await expect(page.getByRole('button', { name: 'Press 2 Owner: Weld lead Inactive' })).toBeVisible();
});

test('a closure takes a day’s audits away until it is removed', async ({ page, plant, openAs }) => {
  await addQuestion(plant);
  await addSchedule(plant);
  const dueThen = async () => {
    const { items } = await plant.admin.get('/me/audits');
    return items.filter(({ periodStart }: any) => periodStart === '2026-11-11').length;
  };
  await openAs(plant.admin, '/plant');

  await page.getByRole('button', { name: 'Add closure' }).click();
  await page.getByLabel('Reason').fill('Veterans Day');
  await page.getByLabel('First day').fill('2026-11-11');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('11 Nov · Whole plant')).toBeVisible();
  expect(await dueThen()).toBe(0);

  await page.getByRole('button', { name: 'Remove Veterans Day' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('None planned.')).toBeVisible();
  expect(await dueThen()).toBe(3);
});
