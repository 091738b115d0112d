import type { Page } from '@playwright/test';

const SIZES = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1280, height: 800 },
];

/** Parts that measure themselves take a few frames to follow a new size. */
async function settledScreenshot(page: Page, path: string) {
  let last: Buffer = Buffer.alloc(0);
  for (let tries = 0; tries < 8; tries++) {
    const next = await page.screenshot({ path, animations: 'disabled' });
    if (next.equals(last)) break;
    last = next;
  }
  return last;
}

/** Saves the screen at phone, tablet and desk widths: `<stem>-390.png` and so on, and side by side in `<stem>.png`. */
export async function screenshots(page: Page, stem: string) {
  const before = page.viewportSize()!;
  let images = '';
  for (const size of SIZES) {
    await page.setViewportSize(size);
    const image = await settledScreenshot(page, `${stem}-${size.width}.png`);
    images += `<img src="data:image/png;base64,${image.toString('base64')}">`;
  }
  await page.setViewportSize(before);

  const sheet = await page
    .context()
    .browser()!
    .newPage({ viewport: { width: 1620, height: 800 } });
  await sheet.setContent(
    `<body style="display:flex;flex-wrap:wrap;align-items:start;gap:16px;background:#444">${images}`,
  );
  await sheet.screenshot({ path: `${stem}.png`, fullPage: true });
  await sheet.close();
}
