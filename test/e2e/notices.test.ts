import { POLLED_PATH } from '@/dev/device/pollingGateway';
import { failChecks } from '@/test/server/notices';
import { addQuestion, addSchedule } from '@/test/server/stories';
import { expect, expectAccessible, test } from './harness';

test.describe('through the dev gateway', () => {
  test.use({ pushes: true });

  test('Check 9: alert on fail', async ({ page, server, plant, openAs, secondDevice }) => {
    const engineer = await server.addPerson(plant, { displayName: 'Quality engineer' });
    const quality = await plant.admin.post('/teams', { name: 'Quality', memberIds: [engineer.id] });
    await addQuestion(plant, { alertTeamIds: [quality.id] });
    await addSchedule(plant);
    const listening = [POLLED_PATH, '/devices'].map((path) => page.waitForResponse(server.url + path));
    await openAs(engineer);
    for (const response of await Promise.all(listening)) expect(response.status()).toBe(200);

    const auditor = await secondDevice(plant.admin);
    await auditor.getByRole('button', { name: 'Start' }).click();
    await auditor.getByRole('radio', { name: /^No/ }).click();
    await auditor.getByRole('button', { name: /^(Next|Review)/ }).click();

    const push = page.getByRole('status').filter({ hasText: 'Check failed in Press 1' });
    await expect(push).toContainText('Is the first-off part signed?');
    await push.getByRole('button', { name: 'Open' }).click();
    await expect(page.getByRole('heading', { name: 'Finding F-1' })).toBeVisible();
    await expect.poll(() => engineer.get('/notices/unread')).toEqual({ count: 0 });
  });
});

test('the bell counts what is unread, and a notice opens its screen', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  await failChecks(plant, [{ severity: 'critical', text: 'Does the light curtain stop the ram?' }, {}]);
  await addSchedule(plant);
  await server.advanceTo('2026-11-05T12:00-05:00');
  await openAs(plant.admin);

  await page.getByRole('button', { name: 'Notices, 5 unread' }).click();
  await page.getByRole('button', { name: /F-1 in Press 1 is 1 day overdue.*Unread/ }).click();
  await expect(page.getByRole('heading', { name: 'Finding F-1' })).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('radio', { name: 'Unread 4' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: '6 audits missed' }).click();
  await expect(page.getByRole('button', { name: /Press 1.*Missed|Missed.*Press 1/ })).toHaveCount(6);
  await page.getByRole('button', { name: 'Notices, 3 unread' }).click();
  await page.getByRole('radio', { name: 'Unread 3' }).click();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByText('You have read everything')).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('button', { name: 'Notices', exact: true })).toBeVisible();
});

test('the link in an alert’s mail opens the finding', async ({ page, server, plant, openAs }) => {
  await failChecks(plant);
  await openAs(plant.admin);
  const { items } = await server.get('/dev/mail');
  const { text } = items.find(({ to }: { to: string }) => to === plant.admin.email);
  await page.goto(text.match(/http\S+/)[0]);
  await expect(page.getByRole('heading', { name: 'Finding F-1' })).toBeVisible();
});

test('an inbox that cannot be loaded does not pass for an empty one', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  await page.route(`${server.url}/notices?*`, (route) => route.abort());
  await openAs(plant.admin, '/notices');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No notices yet')).toBeVisible();
});
