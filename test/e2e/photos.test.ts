import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { jpeg, picture } from '@/test/server/photos';
import { button, expect, expectAccessible, test } from './harness';
import { addPhotos, auditOf, tile } from './walking';

const shownSizes = (page: Page) =>
  page
    .getByRole('img', { name: 'Photo' })
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map((image) => `${image.naturalWidth}×${image.naturalHeight}`),
    );

test('a photo taken offline outlasts a reload, never blocks Submit, and uploads by itself', async ({
  page,
  context,
  plant,
  server,
  openAs,
  secondDevice,
}) => {
  const audit = await auditOf(plant, {});
  await openAs(plant.admin, `/walk/${audit.id}`);
  await tile(page, 'No').click();
  // Only the API is cut off, since a browser needs the server to load the page again.
  let cutOff = /^\/(?!app\/)/;
  await page.route(
    ({ origin, protocol, pathname }) =>
      protocol !== 'blob:' && origin === server.url && cutOff.test(pathname),
    (route) => route.abort(),
  );

  await addPhotos(
    page,
    'Take photo',
    await picture(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  await expect(page.getByText('Pending')).toBeVisible();
  await page.reload();
  await expect.poll(() => shownSizes(page)).toEqual(['1536×2048']);
  await expect(page.getByText('Offline — 1 photo waiting').filter({ visible: true })).toBeVisible();

  cutOff = /^\/photos/;
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(page.getByText('Your answers have reached the server.')).toBeVisible();
  const { answers } = await plant.admin.get(`/audits/${audit.id}`);
  const desk = await secondDevice(await server.addPerson(plant), `/findings/${answers[0].findingId}`);
  await expect(desk.getByText('Not uploaded yet')).toBeVisible();

  await page.goto('/app/outbox');
  await expect(page.getByText('Saved on this device: 1 photo')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Everything is sent')).toBeVisible();

  const stored = await plant.admin.get(`/photos/${answers[0].photoIds[0]}`);
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1536, height: 2048 });
  await expect.poll(() => shownSizes(desk), { timeout: 60_000 }).toEqual(['360×480']);
  const { origins }: any = await context.storageState({ indexedDB: true });
  expect(origins[0].indexedDB[0].stores).toMatchObject([{ name: 'photos', records: [] }]);
});

test('an answer takes five photos, which open full screen and can be removed', async ({
  page,
  plant,
  openAs,
}) => {
  const audit = await auditOf(plant, {});
  await openAs(plant.admin, `/walk/${audit.id}`);
  await tile(page, 'Yes').click();
  await button(page, 'Add photo').click();
  await addPhotos(page, 'Choose from library', Buffer.from('A text file with a photo’s name'));
  await expect(page.getByText('That file could not be read as a photo.')).toBeVisible();

  await addPhotos(page, 'Choose from library', ...Array(6).fill(await jpeg(800, 600)));
  await expect(page.getByText('There was room for only 5 more photos.')).toBeVisible();
  await expect(page.getByText('Uploaded')).toHaveCount(5);
  await expect(button(page, 'Take photo')).toBeHidden();

  await button(page, 'View photo 2').click();
  await expect.poll(() => shownSizes(page)).toContain('800×600');
  await expectAccessible(page);
  await button(page, 'Remove photo').click();
  await button(page, 'Next').click();

  await expect
    .poll(async () => (await plant.admin.get(`/audits/${audit.id}`)).answers[0]?.photoIds.length)
    .toBe(4);
});
