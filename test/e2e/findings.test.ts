import { jpeg } from '@/test/server/photos';
import {
  addQuestion,
  addSchedule,
  answerTo,
  nextAudit,
  START,
  type TestPlant,
  walkItems,
} from '@/test/server/stories';
import { expect, expectAccessible, test } from './harness';
import { addPhotos } from './walking';

/** F-1 is about the red bin, and F-2 is a critical reading. The admin owns both. */
async function twoFindings(plant: TestPlant) {
  const bin = await addQuestion(plant, { text: 'Is the red bin locked and tagged?', category: 'Scrap' });
  const clamp = await addQuestion(plant, {
    text: 'Clamp air pressure',
    answerType: 'number',
    min: 5.5,
    unit: 'bar',
    severity: 'critical',
  });
  await addSchedule(plant);
  const audit = await nextAudit(plant.admin);
  const fail = (questionId: string, value: string, details: object = {}) => {
    const place = audit.questions.findIndex(({ id }) => id === questionId);
    return plant.admin.post('/answers', answerTo(audit, place, value, START, details));
  };
  const { findingId } = await fail(bin.id, 'no', { note: 'Lock is missing.', partNumber: '48213-B' });
  await fail(clamp.id, '4.8');
  return { bin, path: `/findings/${findingId}` };
}

test('Check 6: note required', async ({ page, plant, openAs }) => {
  const { path } = await twoFindings(plant);
  await openAs(plant.admin, path);
  const contain = page.getByRole('button', { name: 'Contain', exact: true });

  await contain.click();
  await expect(page.getByText('Note required')).toBeVisible();
  expect(await plant.admin.get(path)).toMatchObject({ status: 'open' });
  await expectAccessible(page);

  await page.getByLabel('Note (required)').fill('Bin moved to the quality cage.');
  await contain.click();
  await expect(page.getByRole('group', { name: 'History' })).toContainText(
    /Contained.*Bin moved to the quality cage/,
  );
  expect(await plant.admin.get(path)).toMatchObject({
    status: 'contained',
    events: [{ to: 'open' }, { from: 'open', to: 'contained' }],
  });
});

test('pills, filters and search narrow the list, and survive a reload', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  await twoFindings(plant);
  await server.advanceTo('2026-11-05T13:30:00Z');
  await openAs(plant.admin, '/findings');
  const cards = page.getByRole('button', { name: /F-\d/ });

  await expect(page.getByRole('radio', { name: 'Not closed 2' })).toBeChecked();
  await expect(cards).toHaveText([/Overdue 1 day.*Clamp air pressure: 4.8 bar/, /red bin/]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Overdue 1' }).click();
  await expect(cards).toHaveText([/F-2/]);

  await page.getByRole('radio', { name: 'Mine 2' }).click();
  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('combobox', { name: 'Category' }).selectOption('Scrap');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.reload();
  await expect(cards).toHaveText([/F-1/]);
  await page.getByRole('button', { name: 'Remove Category: Scrap' }).click();
  await page.getByLabel('Search findings').fill('F-2');
  await expect(cards).toHaveText([/F-2/]);
});

test('a link from Reports shows every status, with a sign for each filter', async ({
  page,
  plant,
  openAs,
}) => {
  const { bin, path } = await twoFindings(plant);
  await plant.admin.post(`${path}/transition`, { to: 'closed', note: 'New lock fitted.' });
  await openAs(
    plant.admin,
    `/findings?question=${bin.id}&area=${plant.areaId}&layer=L1&from=2026-11-01&to=2026-11-03`,
  );
  const cards = page.getByRole('button', { name: /F-\d/ });
  const signs = page.getByRole('button', { name: /^Remove/ });

  await expect(cards).toHaveText([/Closed.*F-1/]);
  await expect(signs).toHaveText([`Question: ${bin.text}`, 'Area: Press 1', 'Layer: L1', 'Opened 1–3 Nov']);
  await signs.first().click();
  await expect(cards).toHaveText([/F-2/, /F-1/]);
});

test('an owner hands a finding on, and can then only contain it', async ({ page, server, plant, openAs }) => {
  const { path } = await twoFindings(plant);
  const owner = await server.addPerson(plant, { displayName: 'Press lead' });
  await server.addPerson(plant, { displayName: 'Stores lead' });
  await plant.admin.patch(path, { ownerId: owner.id });
  await openAs(owner, path);

  await page.getByRole('combobox', { name: 'Owner' }).selectOption({ label: 'Stores lead' });
  await page.getByLabel('Due date').fill('2026-11-13');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Owner changed from Press lead to Stores lead')).toBeVisible();
  await expect(page.getByText('Due date changed from 6 Nov to 13 Nov')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Contain|Close finding)$/ })).toHaveText(['Contain']);
});

test('a note is kept when someone else has moved the finding first', async ({ page, plant, openAs }) => {
  const { path } = await twoFindings(plant);
  await openAs(plant.admin, path);
  await page.getByLabel('Note (required)').fill('Bin taped shut.');
  await plant.admin.post(`${path}/transition`, { to: 'contained', note: 'Bin moved to the cage.' });
  await page.getByRole('button', { name: 'Contain', exact: true }).click();

  await expect(page.getByText('This finding has already been moved')).toBeVisible();
  await expect(page.getByText('Bin moved to the cage.')).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Note (required)')).toHaveValue('Bin taped shut.');
});

test('a closed finding asks for a note only once an admin chooses to reopen it', async ({
  page,
  plant,
  openAs,
}) => {
  const { path } = await twoFindings(plant);
  await plant.admin.post(`${path}/transition`, { to: 'closed', note: 'New lock fitted.' });
  await openAs(plant.admin, path);
  const note = page.getByLabel('Note (required)');
  await expect(page.getByText('New lock fitted.')).toBeVisible();
  await expect(note).toBeHidden();

  await page.getByRole('button', { name: 'Reopen' }).click();
  await expect(note).toBeFocused();
  await note.fill('The new lock does not fit.');
  await page.getByRole('button', { name: 'Reopen' }).click();

  await expect(page.getByRole('button', { name: 'Contain', exact: true })).toBeVisible();
  expect(await plant.admin.get(path)).toMatchObject({ status: 'open' });
});

test('a fix is checked in the next audits, and a new fail is one tap away', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  const { bin, path } = await twoFindings(plant);
  await openAs(plant.admin, path);
  await page.getByRole('button', { name: 'On closing' }).click();
  await page.getByRole('switch', { name: 'Check that the fix holds' }).click();
  await page.getByRole('combobox', { name: 'Cause' }).selectOption({ label: 'Method' });
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('On closing: Method · 3 rechecks')).toBeVisible();
  await page.getByLabel('Note (required)').fill('Lock added to the shift checklist.');
  await page.getByRole('button', { name: 'Close finding' }).click();
  await expect(page.getByText('Held 0 of 3')).toBeVisible();
  await expect(page.getByText('Method')).toBeVisible();

  const walkAt = async (time: string, value: string) => {
    await server.advanceTo(time);
    const items = walkItems(await nextAudit(plant.admin), time, ({ id }) =>
      id === bin.id ? value : undefined,
    );
    await plant.admin.post('/sync', { items });
    await page.reload();
  };
  await walkAt('2026-11-03T20:00:00Z', 'yes');
  await expect(page.getByText('Held 1 of 3')).toBeVisible();
  await walkAt('2026-11-04T04:00:00Z', 'no');
  await page.getByRole('button', { name: /Failed again/ }).click();
  await expect(page.getByRole('heading', { name: 'Finding F-3' })).toBeVisible();
});

test('an after photo outlasts containing, shows to everyone once closed, and the list follows', async ({
  page,
  server,
  plant,
  openAs,
  secondDevice,
}) => {
  const { path } = await twoFindings(plant);
  await openAs(plant.admin, '/findings');
  await page.getByRole('button', { name: /F-1/ }).click();
  await page.getByRole('button', { name: 'On closing' }).click();
  await addPhotos(page, 'Take photo', await jpeg(320, 240));
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  const note = page.getByLabel('Note (required)');
  await note.fill('Bin taped shut.');
  await page.getByRole('button', { name: 'Contain', exact: true }).click();
  await expect(note).toHaveValue('');
  await note.fill('New lock fitted.');
  await page.getByRole('button', { name: 'Close finding' }).click();
  await expect(note).toBeHidden();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('button', { name: /F-\d ·/ })).toHaveText([/F-2/]);
  await expect(page.getByRole('radio', { name: 'Not closed 1' })).toBeVisible();

  const colleague = await secondDevice(await server.addPerson(plant), path);
  await expect(colleague.getByText('After photo').locator('..').locator('img')).toBeVisible();
});

test('a link from Home takes the place of the filters left on the tab', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  await twoFindings(plant);
  await server.advanceTo('2026-11-05T13:30:00Z');
  await openAs(plant.admin, '/findings?severity=low');
  await page.getByRole('radio', { name: 'Closed', exact: true }).click();
  await expect(page.getByText('No findings match')).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^1 Overdue/ }).click();
  await expect(page.getByRole('radio', { name: 'Overdue 1' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveText(['Owner: Quality manager']);
});
