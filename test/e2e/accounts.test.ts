import type { Page } from '@playwright/test';
import { codeIn, lastMailTo } from '@/test/server/invitePerson';
import { newLogin } from '@/test/server/stories';
import { button, expect, expectAccessible, test } from './harness';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const linkIn = ({ text }: { text: string }) => /http\S+/.exec(text)![0];

test('sign-up names what is wrong, keeps what was typed, and leads to Plant setup', async ({
  page,
  plant,
}) => {
  const { email, password } = newLogin();
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Start a 30-day trial' }).click();
  await field(page, 'E-mail').fill(plant.admin.email);
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByText('Enter your name')).toBeVisible();
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Your name').fill('Ana Ruiz');
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  await expect(page.getByText('This e-mail already has an account')).toBeVisible();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/\/setup/);
});

test('a forgotten password is reset with the mailed code', async ({ page, server, plant }) => {
  const { email } = plant.admin;
  const { password } = newLogin();
  await page.goto('/app/');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is wrong.');
  await expectAccessible(page);

  await button(page, 'Forgot password?').click();
  await button(page, 'Send the code').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
  const mail = await lastMailTo(server.url, email);
  await field(page, 'Code').fill(codeIn(mail));
  await field(page, 'New password').fill(password);
  await button(page, 'Save and sign in').click();
  await expect(heading(page, 'Today')).toBeVisible();

  await page.goto(linkIn(mail));
  await field(page, 'New password').fill(password);
  await button(page, 'Save and sign in').click();
  await expect(page.getByText('This code has already been used')).toBeVisible();
});

test('an invite’s link works on a tablet where someone else is signed in', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  const { email, password } = newLogin();
  await plant.admin.post('/invites', { email, role: 'auditor', layers: ['L1'] });
  await openAs(plant.admin);
  await page.goto(linkIn(await lastMailTo(server.url, email)));
  await expect(heading(page, 'Join Riverside plant')).toBeVisible();
  await field(page, 'Your name').fill('Ana Ruiz');
  await field(page, 'Choose a password').fill(password);
  await button(page, 'Join').click();

  await expect(heading(page, 'Today')).toBeVisible();
  await page.goto('/app/settings');
  await expect(page.getByText(email)).toBeVisible();
});

test('a revoked code says what to do, and the next one can be typed in its place', async ({
  page,
  server,
  plant,
}) => {
  const { email } = newLogin();
  const invite = () => plant.admin.post('/invites', { email, role: 'auditor', layers: [] });
  const { id } = await invite();
  const revokedCode = codeIn(await lastMailTo(server.url, email));
  await plant.admin.delete(`/invites/${id}`);

  await page.goto('/app/');
  await button(page, 'I have an invite code').click();
  await field(page, 'Invite code').fill(revokedCode);
  await button(page, 'Continue').click();
  await expect(page.getByText('This invite was revoked. Ask your admin for a new one.')).toBeVisible();

  await invite();
  await field(page, 'Invite code').fill(codeIn(await lastMailTo(server.url, email)).toLowerCase());
  await button(page, 'Continue').click();
  await expect(heading(page, 'Join Riverside plant')).toBeVisible();
});

test('I change my name and password, sign out, and sign in with the new one', async ({
  page,
  plant,
  openAs,
}) => {
  const { password } = newLogin();
  await openAs(plant.admin, '/settings');
  await button(page, 'Edit profile').click();
  await field(page, 'Your name').fill('Ana Ruiz');
  await button(page, 'Save').click();
  await expect(page.getByText('Ana Ruiz')).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(plant.admin.password);
  await field(page, 'New password').fill(password);
  await button(page, 'Save').click();
  await button(page, 'Sign out').click();

  await field(page, 'E-mail').fill(plant.admin.email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Today')).toBeVisible();
});
