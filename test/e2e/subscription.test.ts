import type { Page } from '@playwright/test';
import { addTime, DAY, HOUR } from '@tierwalk/domain';
import { failChecks } from '@/test/server/notices';
import { addSchedule, answerTo, nextAudit, START } from '@/test/server/stories';
import { expect, expectAccessible, test } from './harness';

async function openCardPage(page: Page, price: string) {
  const opened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: `Pay ${price} by card` }).click();
  const cardPage = await opened;
  await expect(cardPage.getByRole('heading', { name: price })).toBeVisible();
  return cardPage;
}

test('Check 11: expired plant', async ({ page, server, plant, openAs, secondDevice }) => {
  const auditor = await server.addPerson(plant, { layers: ['L1'] });
  await failChecks(plant);
  await addSchedule(plant, { assigneeIds: [auditor.id] });
  await server.advanceTo(addTime(START, 31 * DAY));

  await openAs(auditor);
  await expect(
    page.getByText('Read-only: the trial has ended. Ask Quality manager to subscribe.'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByText('Subscribe to start audits')).toBeVisible();
  const answer = answerTo(await nextAudit(auditor), 0, 'yes', await server.now());
  expect(await auditor.send('POST', '/answers', answer)).toMatchObject({
    status: 403,
    body: { code: 'plant_expired' },
  });

  await page.getByRole('button', { name: 'View findings' }).click();
  await page.getByRole('button', { name: 'Is the first-off part signed?' }).click();
  await expect(page.getByRole('heading', { name: 'Finding F-1' })).toBeVisible();

  const admin = await secondDevice(plant.admin);
  await admin.getByRole('button', { name: 'Start' }).click();
  await admin.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await expect(admin.getByRole('heading', { name: 'This plant is read-only' })).toBeVisible();
  await (await openCardPage(admin, '$249.00')).getByRole('button', { name: 'Pay' }).click();
  await expect(admin.getByRole('heading', { name: 'Paid through 4 Jan 2027' })).toBeVisible();
  await admin.goBack();
  await expect(admin.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(admin.getByText('Read-only')).toBeHidden();
  await admin.getByRole('button', { name: 'Start' }).click();
  await expect(admin.getByRole('radio', { name: /^Yes/ })).toBeVisible();
});

test('near the trial’s end an admin’s card is declined, and a second one pays for a year', async ({
  page,
  server,
  plant,
  openAs,
}) => {
  await server.advanceTo(addTime(START, 27 * DAY + HOUR));
  await openAs(plant.admin);
  await page.getByRole('button', { name: 'Your trial ends in 3 days' }).click();
  await expect(page.getByRole('heading', { name: '3 days left' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Yearly' }).click();
  const cardPage = await openCardPage(page, '$2,490.00');
  await expect(page.getByText('Finish paying in your browser')).toBeVisible();
  await cardPage.getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByRole('heading', { name: '7 days of grace left' })).toBeVisible();
  await expect(page.getByText('The payment failed')).toBeVisible();

  await cardPage.getByRole('button', { name: 'Pay' }).click();
  await expect(page.getByRole('heading', { name: 'Paid through 3 Dec 2027' })).toBeVisible();
  await expect(page.getByText('$2,490.00 · Yearly')).toBeVisible();
  await expectAccessible(page);
});

test('the dev route settles a payment, as often as it is asked', async ({ server, plant }) => {
  const { paymentId } = await plant.admin.post('/billing/checkout', { plan: 'monthly' });
  const seen = [];
  for (const outcome of ['failed', 'paid', 'paid', 'failed']) {
    await server.post(`/dev/payments/${paymentId}`, { outcome });
    const { status, paidThrough } = await plant.admin.get('/billing');
    seen.push([status, paidThrough?.slice(0, 10)]);
  }
  expect(seen).toEqual([['past_due', undefined], ...Array(3).fill(['active', '2027-01-03'])]);
});
