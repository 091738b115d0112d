import type { FileChooser, Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export async function openFromMenu(page: Page, screen: string) {
  await button(page, 'Menu').click();
  await button(page, screen).click();
}

/** Presses a button, and answers the file dialog that it opens. */
export async function chooseFiles(page: Page, name: string, files: Parameters<FileChooser['setFiles']>[0]) {
  const opened = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await opened).setFiles(files);
}
