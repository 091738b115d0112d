import { addTime, MINUTE } from '@tierwalk/domain';
import { addSchedule, answerTo, nextAudit, START } from '@/test/server/stories';
import { button, expect, expectAccessible, test } from './harness';
import { auditOf, tile } from './walking';

test('Check 4: a fail opens a finding', async ({ page, plant, openAs }) => {
  const audit = await auditOf(plant, { expected: 'yes', severity: 'high' });
  await openAs(plant.admin, `/walk/${audit.id}`);

  await tile(page, 'No').click();
  await expect(page.getByText('Add an evidence photo')).toBeInViewport();
  await expect(page.getByLabel('Due date')).toHaveValue('2026-11-06');
  await expectAccessible(page);
  await button(page, 'Skip').click();
  await button(page, 'Next').click();

  await expect
    .poll(async () => (await plant.admin.get('/findings')).items)
    .toMatchObject([{ status: 'open', severity: 'high', dueDate: '2026-11-06', ownerId: plant.admin.id }]);
});

test('Check 5: the evidence prompt appears with photos off', async ({ page, plant, server, openAs }) => {
  await server.db('plants').where({ id: plant.id }).update({ photoSetting: false });
  const audit = await auditOf(plant, {}, {});
  await openAs(plant.admin, `/walk/${audit.id}`);

  await tile(page, 'Yes').click();
  await expect(tile(page, 'Yes')).toBeChecked();
  await expect(page.getByRole('button', { name: /photo|library/i })).toHaveCount(0);
  await button(page, 'Next').click();
  await expect(page.getByText('2 / 2')).toBeVisible();
  await tile(page, 'No').click();

  await expect(page.getByText('Add an evidence photo')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeVisible();
});

test('a walk resumes after a reload, carries the part number on, and is submitted', async ({
  page,
  plant,
  openAs,
}) => {
  const audit = await auditOf(plant, { allowNa: true }, { allowNa: true });
  await openAs(plant.admin, `/walk/${audit.id}`);
  await tile(page, 'Yes').click();
  await page.getByLabel('Part number').pressSequentially('48213-B');
  await expectAccessible(page);
  await button(page, 'Next').click();
  await expect(page.getByText('2 / 2')).toBeVisible();
  await tile(page, 'N/A').click();
  await button(page, 'Next').click();
  await expect(page.getByText('Note required')).toBeInViewport();
  await page.getByLabel('Why does it not apply?').fill('Tool is out for repair');

  await page.reload();
  await expect(tile(page, 'N/A')).toBeChecked();
  await button(page, 'Next').dblclick();
  await expect(button(page, 'Submit')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Submit').click();

  await expect(page.getByText('Your answers have reached the server.')).toBeVisible();
  expect(await plant.admin.get(`/audits/${audit.id}`)).toMatchObject({
    status: 'completed',
    answers: [
      { result: 'pass', partNumber: '48213-B' },
      { result: 'na', partNumber: '48213-B', note: 'Tool is out for repair' },
    ],
  });
});

test('a supervisor goes from one line to the next, and Home then lists both as done', async ({
  page,
  plant,
  openAs,
}) => {
  await auditOf(plant, {});
  await addSchedule(plant, { areaId: plant.areas[1]!.id });
  await openAs(plant.admin);
  await button(page, 'Start').first().click();

  for (const wayOn of ['Walk Weld cell', 'Back to Home']) {
    await tile(page, 'Yes').click();
    for (const name of ['Next', 'Submit', wayOn]) await button(page, name).click();
  }

  const done = page.getByRole('button', { name: 'Completed' });
  await expect(done).toHaveText([/Press 1/, /Weld cell/]);
  await done.last().click();
  await expect(page.getByRole('heading', { name: 'L1 audit · Weld cell' })).toBeVisible();
});

test('a slow server holds nobody up, and the wait shows', async ({ page, plant, server, openAs }) => {
  const audit = await auditOf(plant, {}, {});
  let letThrough = () => {};
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route(`${server.url}/sync`, (route) => held.then(() => route.continue()));
  await openAs(plant.admin, `/walk/${audit.id}`);
  await tile(page, 'Yes').click();
  await button(page, 'Next').click();

  await expect(page.getByText('2 / 2')).toBeVisible();
  await expect(page.getByText('Sending 1 answer…')).toBeVisible();
  await button(page, 'Close').click();
  const banner = page.getByRole('button', { name: '1 answer' });
  await expect(banner).toBeVisible();
  letThrough();
  await expect(banner).toBeHidden();
});

test('a check that already has a finding in this area says so', async ({ page, plant, server, openAs }) => {
  const first = await auditOf(plant, {});
  await plant.admin.post('/answers', answerTo(first, 0, 'no', START));
  await server.advanceTo(addTime(first.windowEnd, MINUTE));

  await openAs(plant.admin, `/walk/${(await nextAudit(plant.admin)).id}`);

  await expect(page.getByText('Already found here: F-1, open, due 6 Nov')).toBeVisible();
});

test.describe('on a small touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });
  const longPlan = { reactionPlan: 'Hold the parts and call Quality. '.repeat(8) };

  test('a pass needs no scrolling, tiles stay in place, and a swipe goes on', async ({
    page,
    context,
    plant,
    openAs,
  }) => {
    const guided = { guidance: 'A green tag with this shift’s date and the setter’s initials.' };
    await openAs(plant.admin, `/walk/${(await auditOf(plant, guided, guided)).id}`);
    const before = (await tile(page, 'Yes').boundingBox())!;
    for (const name of ['No', 'Yes']) {
      await tile(page, name).tap();
      await expect(tile(page, name)).toBeChecked();
      expect(await tile(page, 'Yes').boundingBox()).toEqual(before);
    }
    await expect(page.getByText(guided.guidance)).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Next')).toBeInViewport({ ratio: 1 });

    const screen = await context.newCDPSession(page);
    const y = before.y + before.height + 40;
    for (const x of [300, 260, 200, 140, 80])
      await screen.send('Input.dispatchTouchEvent', {
        type: x === 300 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y }],
      });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(page.getByText('2 / 2')).toBeVisible();
  });

  test('a fail points to an evidence prompt that a long reaction plan pushes off the screen', async ({
    page,
    plant,
    openAs,
  }) => {
    const audit = await auditOf(plant, longPlan);
    await openAs(plant.admin, `/walk/${audit.id}`);
    await tile(page, 'No').tap();
    await button(page, 'Evidence and finding').tap();
    await expect(button(page, 'Take photo')).toBeInViewport({ ratio: 1 });
  });

  test('the pointer to the evidence prompt goes once the prompt is scrolled to', async ({
    page,
    plant,
    openAs,
  }) => {
    const audit = await auditOf(plant, longPlan);
    await openAs(plant.admin, `/walk/${audit.id}`);
    await tile(page, 'No').tap();
    await expect(button(page, 'Evidence and finding')).toBeVisible();
    await button(page, 'Take photo').scrollIntoViewIfNeeded();
    await expect(button(page, 'Evidence and finding')).toBeHidden();
  });
});
