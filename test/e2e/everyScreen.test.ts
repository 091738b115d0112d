import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { pathOfRoute } from '@/config/navigation';
import { type Person, signUp } from '@/test/server/stories';
import { filledPlant, NAMES } from './filledPlant';
import { button, expect, expectAccessible, openSignedIn, test } from './harness';
import { tile } from './walking';

const PHONE = { width: 360, height: 640 };
const DESK = { width: 1280, height: 800 };

interface Visit {
  /** A text, or a field's value, that is there once the screen has its data. */
  shows: string;
  id?: string;
  query?: string;
  as?: Person;
}

function routesUnderApp() {
  return readdirSync(path.join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => pathOfRoute(file.replace(/\.tsx$/, '').replaceAll(path.sep, '/')));
}

function visitsTo(filled: Awaited<ReturnType<typeof filledPlant>>, founder: Person): Record<string, Visit> {
  const { plant, auditor, team, question, finding, open } = filled;
  return {
    '/auth/sign-in': { shows: 'I have an invite code' },
    '/auth/sign-up': { shows: 'E-mail' },
    '/auth/accept-invite': { shows: 'Invite code' },
    '/auth/forgot-password': { shows: 'Send the code' },
    '/auth/reset-password': { shows: 'New password' },
    '/setup': { shows: 'Time zone', as: founder },
    '/': { shows: NAMES.question, as: auditor },
    '/walk/[id]': { shows: 'What to look for', id: open.id, as: auditor },
    '/outbox': { shows: 'Everything is sent' },
    '/notices': { shows: NAMES.question },
    '/findings': { shows: NAMES.question },
    '/findings/[id]': { shows: NAMES.question, id: finding.id },
    '/audits': { shows: NAMES.area },
    '/audits/[id]': { shows: NAMES.question, id: finding.auditId },
    '/reports': { shows: NAMES.question },
    '/reports/plan': { shows: NAMES.area },
    '/reports/people': { shows: NAMES.auditor },
    '/reports/findings': { shows: NAMES.area },
    '/reports/integrity': { shows: NAMES.auditor },
    '/reports/export': { shows: 'PDF' },
    '/questions': { shows: NAMES.question },
    '/questions/new': { shows: NAMES.team },
    '/questions/[id]': { shows: NAMES.question, id: question.id },
    '/questions/import': { shows: 'CSV' },
    '/questions/starter': { shows: 'Safety' },
    '/schedules': { shows: NAMES.auditor },
    '/schedules/edit': { shows: NAMES.auditor, query: `?layer=L1&area=${plant.areaId}` },
    '/schedules/several': { shows: NAMES.area },
    '/schedules/hand-over': { shows: 'Hand over' },
    '/people': { shows: NAMES.auditor },
    '/people/invite': { shows: 'Role' },
    '/people/[id]': { shows: NAMES.auditor, id: auditor.id },
    '/people/[id]/deactivate': { shows: NAMES.auditor, id: auditor.id },
    '/people/[id]/erase': { shows: NAMES.auditor, id: auditor.id },
    '/people/teams/new': { shows: NAMES.auditor },
    '/people/teams/[id]': { shows: NAMES.team, id: team.id },
    '/plant': { shows: NAMES.area },
    '/plant/edit': { shows: 'Detroit' },
    '/plant/areas/new': { shows: 'Owner' },
    '/plant/areas/[id]': { shows: NAMES.area, id: plant.areaId },
    '/plant/shifts/new': { shows: 'Works on' },
    '/plant/shifts/[id]': { shows: 'Swing', id: plant.shifts[1]!.id },
    '/plant/closures/new': { shows: 'Reason' },
    '/subscription': { shows: 'Yearly' },
    '/settings': { shows: 'Request data deletion' },
    '/settings/profile': { shows: plant.admin.email },
    '/settings/password': { shows: 'New password' },
    '/+not-found': { shows: 'There is no such screen' },
  };
}

function wordsOn(page: Page) {
  return page.evaluate(() => {
    const fields = [...document.querySelectorAll<HTMLInputElement>('input, textarea')];
    return [document.body.innerText, ...fields.map(({ value }) => value)].join('\n');
  });
}

/** What reaches past the window's sides, unless it is meant to scroll that way. Pages clip it, so no scrollbar tells. */
function overflowOn(page: Page) {
  return page.evaluate(() => {
    const all = [...document.body.querySelectorAll('*')];
    const scrollers = all.filter((box) => /auto|scroll/.test(getComputedStyle(box).overflowX));
    return all
      .filter((box) => {
        const { left, right } = box.getBoundingClientRect();
        const sticksOut = left < -1 || right > window.innerWidth + 1;
        return sticksOut && !scrollers.some((scroller) => scroller.contains(box.parentElement));
      })
      .map((box) => box.outerHTML.slice(0, 200));
  });
}

async function expectFinished(page: Page, shows: string) {
  for (const size of [DESK, PHONE]) {
    await page.setViewportSize(size);
    await expect.poll(() => wordsOn(page)).toContain(shows);
    await expect.poll(() => wordsOn(page)).not.toMatch(/Loading…|This didn't load|Not found|No connection/);
    await expect.poll(() => overflowOn(page)).toEqual([]);
    await expectAccessible(page);
  }
}

test('every screen, filled, is accessible and fits a phone and a desk', async ({ page, context, server }) => {
  test.setTimeout(600_000);
  const filled = await filledPlant(server);
  const visits = visitsTo(filled, await signUp(server.url));
  expect(Object.keys(visits).sort(), 'each route under app/ needs a visit').toEqual(routesUnderApp().sort());

  for (const [route, { shows, id = '', query = '', as = filled.plant.admin }] of Object.entries(visits))
    await test.step(route, async () => {
      const screen = route.replace('[id]', id);
      if (route.startsWith('/auth')) await page.goto(`/app${screen}`);
      else await openSignedIn(page, as, screen + query);
      await expectFinished(page, shows);
      expect(`${page.url()}/`, 'it led nowhere else').toContain(`/app${screen}`);
    });

  await test.step('a fail, the summary, and the outbox while offline', async () => {
    await openSignedIn(page, filled.auditor, `/walk/${filled.open.id}`);
    await tile(page, 'No').click();
    await expectFinished(page, NAMES.admin);
    await context.setOffline(true);
    await button(page, 'Next').click();
    for (const number of [2, 3, 4, 5]) {
      await expect(page.getByText(`${number} / 5`)).toBeVisible();
      await tile(page, 'Yes').click();
      await button(page, 'Next').click();
    }
    await expectFinished(page, 'Your answers');
    await button(page, 'Offline — 5 answers waiting').click();
    await expectFinished(page, 'Waiting to sync');
  });
});
