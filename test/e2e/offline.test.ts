import type { Page } from '@playwright/test';
import { START, type TestPlant } from '@/test/server/stories';
import { button, expect, expectAccessible, test } from './harness';
import { auditOf, tile } from './walking';

async function scheduleAudit(plant: TestPlant, questions: number, question: object = {}) {
  const { id } = await auditOf(plant, ...Array(questions).fill(question));
  return () => plant.admin.get(`/audits/${id}`);
}

const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

async function answer(page: Page, choices: string[], total = choices.length) {
  for (const [place, choice] of choices.entries()) {
    await expect(shown(page, `${place + 1} / ${total}`)).toBeVisible();
    await tile(page, choice).click();
    await button(page, 'Next').click();
  }
}

async function submit(page: Page) {
  await button(page, 'Submit').click();
  await button(page, 'Back to Home').click();
}

test('Check 8: offline completion', async ({ page, context, server, plant, openAs }) => {
  const stored = await scheduleAudit(plant, 12);
  const delivered: any[][] = [];
  page.on('response', (reply) => {
    if (reply.url().endsWith('/sync')) delivered.push(reply.request().postDataJSON().items);
  });
  await openAs(plant.admin);
  await button(page, 'Start').click();

  await context.setOffline(true);
  await answer(page, Array(12).fill('Yes'));
  await submit(page);
  await expect(shown(page, 'Offline — 12 answers waiting')).toBeVisible();
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
  expect((await stored()).answers).toEqual([]);

  const reconnectedAt = '2026-11-03T16:00:00.000Z';
  await server.advanceTo(reconnectedAt);
  await context.setOffline(false);
  await expect(page.getByText(/Offline|Waiting to sync/)).toHaveCount(0);

  expect(delivered.map((items) => items.length)).toEqual([13]);
  const audit = await stored();
  const stamps = [...audit.answers.map(({ answeredAt }: any) => answeredAt), audit.completedAt];
  expect(audit).toMatchObject({ status: 'completed', syncedLate: false });
  expect(stamps).toEqual(delivered[0]!.map(({ answeredAt }) => answeredAt));
  expect(stamps.filter((stamp) => stamp < START || stamp >= reconnectedAt)).toEqual([]);
});

test('Check 8: offline completion, when the audit was marked missed meanwhile', async ({
  page,
  context,
  server,
  plant,
  openAs,
}) => {
  const stored = await scheduleAudit(plant, 3, { severity: 'critical' });
  await openAs(plant.admin);
  await button(page, 'Start').click();
  await context.setOffline(true);
  await answer(page, ['Yes', 'No', 'Yes']);
  await submit(page);
  await expect(shown(page, 'Nobody has been alerted yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Offline — 3 answers waiting').click();
  await expect(shown(page, 'Saved on this device: 3 answers, 1 audit')).toBeVisible();
  await expectAccessible(page);

  await server.advanceTo('2026-11-03T20:00:00.000Z');
  expect((await stored()).status).toBe('missed');
  await context.setOffline(false);
  await expect(shown(page, 'Everything is sent')).toBeVisible();

  const audit = await stored();
  expect(audit).toMatchObject({ status: 'completed', syncedLate: true, answers: [{}, {}, {}] });
  expect(audit.completedAt < audit.windowEnd).toBe(true);
  expect((await plant.admin.get('/findings')).items).toHaveLength(1);
});

test('with the server out of reach, a fresh start opens Home and resumes the walk', async ({
  page,
  plant,
  openAs,
}) => {
  const stored = await scheduleAudit(plant, 3);
  await openAs(plant.admin);
  await button(page, 'Start').click();
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await answer(page, ['Yes', 'Yes'], 3);
  await expect(shown(page, '3 / 3')).toBeVisible();

  await page.goto('/app/');
  await expect(shown(page, 'Offline — 2 answers waiting')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, '3 / 3')).toBeVisible();

  await page.unrouteAll();
  await expect.poll(async () => (await stored()).answers.length, { timeout: 45_000 }).toBe(2);
});

test('a refused answer is corrected, and then its audit completes', async ({
  page,
  context,
  plant,
  openAs,
}) => {
  const stored = await scheduleAudit(plant, 2);
  await openAs(plant.admin);
  await button(page, 'Start').click();
  await context.setOffline(true);
  await answer(page, ['Yes', 'Yes']);
  await submit(page);

  // The server refuses a value that was garbled on its way.
  await page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData()!.replace('"yes"', '"yeah"') }),
  );
  await context.setOffline(false);
  await button(page, '1 item could not be sent').click();
  await expect(shown(page, 'Answer yes or no')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();

  await button(page, 'Correct').click();
  await tile(page, 'No').click();
  await button(page, 'Send again').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await stored()).toMatchObject({ status: 'completed', answers: [{ value: 'yes' }, { value: 'no' }] });
});
