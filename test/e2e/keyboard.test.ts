import type { Locator, Page } from '@playwright/test';
import { addQuestion, addSchedule } from '@/test/server/stories';
import { button, expect, test } from './harness';

test.use({ viewport: { width: 1280, height: 800 } });

const isFocused = async (control: Locator) =>
  (await control.and(control.page().locator(':focus')).count()) > 0;

/** Fails unless the control is within a few presses, as someone at a desk would expect it to be. */
async function tabTo(control: Locator, key = 'Tab') {
  await expect(control).toBeEnabled();
  for (let presses = 0; presses < 15 && !(await isFocused(control)); presses++)
    await control.page().keyboard.press(key);
  await expect(control).toBeFocused();
}

async function press(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Runs in the page. Says what is wrong with the present stop, or null once Tab has left the screen. */
function faultsOfStop(): string[] | null {
  const stop = document.activeElement as HTMLElement;
  if (!stop.closest('main')) return null;
  stop.dataset.reached = 'true';
  const { x, y, width, height } = stop.getBoundingClientRect();
  const inView = stop.contains(
    document.elementFromPoint(x + width / 2, Math.min(y + height / 2, innerHeight - 1)),
  );
  // A field shows its focus on the frame around it.
  const marked = stop.matches('input, textarea, select') || getComputedStyle(stop).outlineStyle !== 'none';
  const name = stop.ariaLabel ?? stop.innerText.slice(0, 60);
  return [...(inView ? [] : [`${name}: out of sight`]), ...(marked ? [] : [`${name}: no focus ring`])];
}

const CONTROLS = 'button, input, textarea, select, [role=radio], [role=checkbox], [role=switch]';
const EXEMPT = '[data-reached], [aria-disabled=true], [data-column]:not([data-column="0"])';

test('on every desk screen Tab reaches each control, in sight and marked, and nothing hidden', async ({
  page,
  plant,
  openAs,
}) => {
  test.slow();
  const question = await addQuestion(plant);
  await addSchedule(plant);
  const lastTextOn = {
    '/questions': question.text,
    [`/questions/${question.id}`]: 'Severity',
    '/questions/import': 'Or paste them',
    '/schedules': 'Add schedule',
    '/schedules/several': 'Shifts covered',
    '/schedules/hand-over': 'Who is away',
    [`/schedules/edit?layer=L1&area=${plant.areaId}`]: 'Show all',
    '/people': plant.admin.email,
    '/people/invite': 'Role',
    [`/people/${plant.admin.id}`]: 'Deactivate',
    '/plant': 'None planned',
    '/plant/areas/new': 'Set up like',
    '/plant/shifts/new': 'Works on',
    '/plant/closures/new': 'First day',
    '/subscription': 'Payment history',
    '/reports': 'Whole grid and reasons',
    '/reports/plan': 'Done, with findings',
    '/reports/people': 'Last audit',
    '/reports/findings': 'Did the fix hold?',
    '/reports/integrity': 'Too few audits',
    '/reports/export': 'Evidence pack',
  };

  for (const [screen, text] of Object.entries(lastTextOn)) {
    await openAs(plant.admin, screen);
    const main = page.getByRole('main');
    await main.getByText(text).filter({ visible: true }).first().waitFor();
    const faults = [];
    for (let found: string[] | null = []; found; found = await page.evaluate(faultsOfStop)) {
      faults.push(...found);
      await press(page, 'Tab');
    }
    const passedOver = main.locator(`:is(${CONTROLS}):not(${EXEMPT})`).filter({ visible: true });
    expect.soft([...faults, ...(await passedOver.allInnerTexts())], screen).toEqual([]);
  }
});

test('from the menu, an admin moves through the matrix with arrows, saves a schedule, and is back on its cell', async ({
  page,
  plant,
  openAs,
}) => {
  await addQuestion(plant);
  await openAs(plant.admin);
  await tabTo(button(page, 'Schedules'), 'Shift+Tab');
  await press(page, 'Enter');
  await expect(button(page, 'Press 1, L1: Add schedule')).toBeVisible();
  // The first stop is the page itself, for scrolling.
  await press(page, 'Tab', 'Tab');
  await expect(button(page, 'Schedule several areas')).toBeFocused();

  await press(page, 'Tab', 'ArrowDown', 'End', 'ArrowLeft', 'Space');
  await tabTo(button(page, 'Save'));
  await press(page, 'Enter');
  await expect(button(page, 'Weld cell, L2: Quality manager 10 questions')).toBeFocused();
});

test('the grid takes arrows, and Escape closes a cell’s sheet and returns to the cell', async ({
  page,
  plant,
  openAs,
}) => {
  await addQuestion(plant);
  await addSchedule(plant);
  await openAs(plant.admin, '/reports/plan?from=2026-11-01&to=2026-11-03');
  const cell = (name: string) => page.getByRole('button', { name: `Press 1 · ${name}` });
  await tabTo(cell('Day, Sun 1 Nov'));

  await press(page, 'ArrowRight', 'ArrowDown');
  await expect(cell('Swing, Mon 2 Nov')).toHaveCSS('outline-style', 'solid');
  await press(page, 'Enter');
  await expect(page.getByRole('dialog')).toContainText('Not planned');
  await press(page, 'Tab', 'Tab');
  await expect(button(page, 'Dismiss')).toBeFocused();
  await press(page, 'Escape');
  await expect(cell('Swing, Mon 2 Nov')).toBeFocused();
  await press(page, 'Tab');
  await expect(cell('Night, Sun 1 Nov')).toBeFocused();
});

test('a long list is imported and changed in bulk without tabbing through its rows', async ({
  page,
  plant,
  openAs,
}) => {
  await openAs(plant.admin, '/questions/import');
  await tabTo(page.getByRole('textbox', { name: 'Questions' }));
  await page.keyboard.insertText(Array.from({ length: 60 }, (_, n) => `Is guard ${n} on?`).join('\n'));
  await press(page, 'Tab', 'Enter');
  await tabTo(button(page, 'Import 60 questions'));
  await press(page, 'Enter');

  await tabTo(page.getByRole('checkbox', { name: 'Select: Is guard 0 on?' }));
  await press(page, 'Space');
  await tabTo(button(page, 'Change'), 'Shift+Tab');
  await press(page, 'Enter');
  await tabTo(page.getByRole('dialog').getByRole('radio', { name: 'Active' }));
  await press(page, 'Enter');
  await tabTo(page.getByRole('radio', { name: 'Make inactive' }));
  await press(page, 'Space', 'Tab', 'Enter');
  await expect(page.getByText('1 question updated')).toBeVisible();
});

test('a holiday is typed in, and Enter in a text field saves it', async ({ page, plant, openAs }) => {
  await openAs(plant.admin, '/plant');
  await tabTo(button(page, 'Add closure'));
  await press(page, 'Enter');
  await tabTo(page.getByLabel('First day'));
  await page.keyboard.type('11262026');
  await tabTo(page.getByLabel('Reason'), 'Shift+Tab');
  await page.keyboard.type('Thanksgiving\n');

  await expect(page.getByText('26 Nov · Whole plant')).toBeVisible();
  await expect(button(page, 'Add closure')).toBeFocused();
});
