import type { Page } from '@playwright/test';
import type { Person } from '@/test/server/stories';

/** Opens a screen with the session stored as Sign-in stores it. */
export async function openSignedIn(page: Page, person: Person, screen = '/') {
  await page.goto(`${person.url}/health`);
  await page.evaluate((token) => localStorage.setItem('tierwalk.token', token), person.token!);
  await page.goto(`${person.url}/app${screen}`);
}
