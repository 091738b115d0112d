import { invitePerson } from '@/test/server/invitePerson';
import { tablesHolding } from '@/test/server/searchDatabase';
import { addQuestion, addSchedule, answerTo, newLogin, nextAudit, START } from '@/test/server/stories';
import { expect, expectAccessible, test } from './harness';

test('an admin invites a pasted list, then resends one invite and revokes another', async ({
  page,
  plant,
  openAs,
}) => {
  const [first, second] = [newLogin().email, newLogin().email];
  await openAs(plant.admin, '/people');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByLabel('E-mail addresses').fill(`Ana Ruiz <${first}>; ${second}\n${plant.admin.email}`);
  await page.getByRole('checkbox', { name: 'L2 · weekly' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('2 people invited, 1 already in your plant')).toBeVisible();

  await page.getByRole('radio', { name: 'Invites 2' }).click();
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: `Resend to ${first}` }).click();
  await expect(page.getByText('Invite sent again')).toBeVisible();
  await page.getByRole('button', { name: `Revoke for ${second}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByRole('radio', { name: 'Invites 1' })).toBeVisible();
  expect((await plant.admin.get('/invites')).items).toMatchObject([{ email: first, layers: ['L1', 'L2'] }]);
});

test('an admin makes an alert team, and removes it', async ({ page, server, plant, openAs }) => {
  await server.addPerson(plant, { displayName: 'Ana Ruiz' });
  await openAs(plant.admin, '/people?view=teams');
  await page.getByRole('button', { name: 'Create a team' }).click();
  await page.getByLabel('Team name').fill('Maintenance');
  await page.getByRole('checkbox', { name: 'Ana Ruiz' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: /Maintenance.*Ana Ruiz/ }).click();
  await page.getByRole('button', { name: 'Remove team' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No alert teams yet')).toBeVisible();
});

test('an admin changes someone’s role, then deactivates them with a successor', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  const leaver = await server.addPerson(plant, { displayName: 'Ana Ruiz' });
  const successor = await server.addPerson(plant, { displayName: 'Bo Lind' });
  await plant.admin.patch(`/areas/${plant.areaId}`, { ownerUserId: leaver.id });
  const card = page.getByRole('button', { name: 'Ana Ruiz' }).filter({ hasText: leaver.email });
  await openAs(plant.admin, '/people');
  await card.click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(card).toContainText('Admin');
  await expectAccessible(page);

  await card.click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByText('Have them sync first')).toBeVisible();
  await page.getByRole('button', { name: 'Successor' }).click();
  await page.getByRole('dialog').getByText('Bo Lind').click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(card).toContainText('Deactivated');
  expect((await successor.get('/me')).plant.areas[0].ownerUserId).toBe(successor.id);
});

test('after an erasure no column of the database, queued jobs included, holds the name or the address', async ({
  page,
  server,
  plant,
  openAs,
  secondDevice,
}) => {
  const name = 'Zofia Wrzesniewska';
  const zofia = await invitePerson(plant.admin, { displayName: name });
  const team = await plant.admin.post('/teams', { name: 'Quality', memberIds: [zofia.id, plant.admin.id] });
  await addQuestion(plant, { alertTeamIds: [team.id] });
  await addSchedule(plant, { assigneeIds: [zofia.id] });
  const { findingId } = await zofia.post(
    '/answers',
    answerTo(await nextAudit(zofia), 0, 'no', START, { ownerId: zofia.id }),
  );
  // Days of missed audits and an overdue finding give the jobs something to write about her work.
  await server.advanceTo('2026-11-09T17:30:00.000Z');
  await server.post('/auth/forgot-password', { email: zofia.email });
  await server.send('POST', '/auth/sign-in', { ...newLogin(), email: zofia.email });

  const phone = await secondDevice(zofia, '/settings');
  await phone.getByRole('button', { name: 'Request data deletion' }).click();
  await phone.getByRole('button', { name: 'Send request' }).click();
  await expect(phone.getByText('An admin has until 9 Dec')).toBeVisible();
  expect(await tablesHolding(server.db, name)).toEqual(['public.users']);
  expect((await tablesHolding(server.db, 'tick')).join()).toContain('graphile_worker.');

  await openAs(plant.admin, '/people');
  await expect(page.getByText('Confirm by 9 Dec · 30 days left')).toBeVisible();
  await page.getByRole('button', { name: 'Review request' }).click();
  await page.getByRole('button', { name: 'Erase personal data' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Erase' }).click();
  await expect(page.getByRole('radio', { name: 'People 1' })).toBeVisible();

  expect(await tablesHolding(server.db, name)).toEqual([]);
  expect(await tablesHolding(server.db, zofia.email)).toEqual([]);
  await page.goto(`/app/findings/${findingId}`);
  await expect(page.getByText('Removed user').first()).toBeVisible();
});
