import { expect, expectAccessible, openFromMenu, test } from './harness';

test('Check 12: Settings shows the installed version and build', async ({ page, server, plant, openAs }) => {
  const { version, android } = require('../../app.config')({});
  await openAs(await server.addPerson(plant));
  await openFromMenu(page, 'Settings');
  await expect(page.getByText(`Version ${version} (build ${android.versionCode})`)).toBeVisible();
  await expectAccessible(page);
});

test('an admin turns photos off for the plant; an auditor sees that, and mutes their own notifications', async ({
  page,
  server,
  plant,
  openAs,
  secondDevice,
}) => {
  const auditor = await server.addPerson(plant);
  await openAs(plant.admin, '/settings');
  await page.getByRole('switch', { name: 'Photo setting', checked: true }).click();
  await expect.poll(async () => (await auditor.get('/me')).plant.photoSetting).toBe(false);

  const phone = await secondDevice(auditor, '/settings');
  await expect(phone.getByRole('switch', { name: 'Photo setting', checked: false })).toBeDisabled();
  await phone.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(async () => (await auditor.get('/me')).user.notifications).toBe(false);
});
