import { newLogin } from '@/test/server/stories';
import { button, expect, openFromMenu, test } from './harness';
import { setUpPlant } from './plantSteps';
import { tile } from './walking';

const QUESTIONS = ['Is the first-off part signed?', 'Is the red bin locked and tagged?'];

test('a new user goes from sign-up to a closed finding and its report', async ({ page }) => {
  test.slow();
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true });

  await test.step('signs up and sets up the plant', async () => {
    const { email, password } = newLogin();
    await page.goto('/');
    await shown('Start a 30-day trial').click();
    await page.getByRole('textbox', { name: 'Your name' }).fill('Maya Okafor');
    await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await page.getByRole('textbox', { name: 'Password' }).fill(password);
    await button(page, 'Create account').click();
    await setUpPlant(page, { areas: ['Press 2'] });
  });

  await test.step('writes questions', async () => {
    for (const [place, text] of QUESTIONS.entries()) {
      if (place > 0) await openFromMenu(page, 'Question bank');
      await button(page, place === 0 ? 'Create your first question' : 'New question').click();
      await page.getByRole('textbox', { name: 'Question', exact: true }).fill(text);
      await button(page, 'Save').click();
    }
  });

  await test.step('schedules every layer', async () => {
    await openFromMenu(page, 'Schedules');
    for (const layer of ['L1', 'L2', 'L3']) {
      await button(page, `Press 2, ${layer}: Add schedule`).click();
      await button(page, 'Save').click();
      await expect(page.getByRole('button', { name: `Press 2, ${layer}: Maya Okafor` })).toBeVisible();
    }
  });

  await test.step('walks the shift’s audit and fails a check', async () => {
    await openFromMenu(page, 'Home');
    await page
      .getByRole('group', { name: 'L1 Press 2, 06:00–14:00' })
      .getByRole('button', { name: 'Start' })
      .click();
    for (const progress of ['1 / 2', '2 / 2']) {
      await expect(shown(progress)).toBeVisible();
      await tile(page, (await shown('red bin').count()) ? 'No' : 'Yes').click();
      await button(page, 'Next').click();
    }
    await button(page, 'Submit').click();
    await button(page, 'Back to Home').click();
  });

  await test.step('contains and closes the finding', async () => {
    await page.getByRole('button', { name: /red bin.*F-1/ }).click();
    const history = page.getByRole('group', { name: 'History' });
    await page.getByLabel('Note (required)').fill('Bin moved to the quality cage.');
    await button(page, 'Contain').click();
    await expect(history).toContainText('Contained');
    await page.getByLabel('Note (required)').fill('New padlock chained to the bin.');
    await button(page, 'Close finding').click();
    await expect(history).toContainText(/Opened.*Contained.*quality cage.*Closed.*New padlock/);
    await button(page, 'Go back').click();
  });

  await test.step('sees the audit and the finding in Reports', async () => {
    await page.getByRole('tab', { name: 'Reports' }).click();
    await expect(page.getByRole('group', { name: '100% Done' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'L1 by week: 1 done · 0 missed' })).toBeVisible();
    await page.getByRole('button', { name: 'Findings and fixes' }).click();
    await expect(page.getByRole('button', { name: /^1 Opened/ })).toContainText('1 closed');
  });
});
