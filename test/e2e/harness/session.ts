import type { Page } from '@playwright/test';
import type { Person } from '@/test/server/stories';

/** Opens a screen with the session stored as Sign-in stores it. */
export async function openSignedIn(page: Page, person: Person, screen = '/') {
  await page.goto(`${person.url}/health`);
  const credentials = JSON.stringify({ serverUrl: person.url, userId: person.id, token: person.token });
  await page.evaluate((saved) => localStorage.setItem('tierwalk.session', saved), credentials);
  await page.goto(`${person.url}/app${screen}`);
}
