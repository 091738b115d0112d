import { expect, test } from '@playwright/test';
import { openSignedIn } from '@/test/e2e/harness/session';
import { newCertificate } from '@/test/server/certificate';
import { type Deployment, newDeployment } from '@/test/server/deployment';
import { addQuestion, addSchedule, newPlant } from '@/test/server/stories';

let site: Deployment;
test.beforeEach(async () => (site = await newDeployment('server/dist/main.js')));
test.afterEach(() => site.remove());
// The certificate is the test's own.
test.use({ ignoreHTTPSErrors: true });

test('the built app runs over HTTPS, under the content security policy, and calls no other host', async ({
  page,
}) => {
  const [local, secure] = await Promise.all([
    site.start(),
    site.start({ ...newCertificate(site.folder), HOST: '127.0.0.1' }),
  ]);
  const url = secure.url.replace('http', 'https');
  const plant = await newPlant(local.url);
  await addQuestion(plant);
  await addSchedule(plant, { layer: 'L3' });
  const faults: string[] = [];
  page.on('pageerror', ({ message }) => faults.push(message));
  page.on('console', (line) => line.text().includes('Content Security Policy') && faults.push(line.text()));
  page.on('request', (request) => new URL(request.url()).origin === url || faults.push(request.url()));

  await openSignedIn(page, { ...plant.admin, url });

  await expect(page.getByText('Press 1').first()).toBeVisible();
  expect(faults).toEqual([]);
});

test('the built server has no dev routes', async ({ request }) => {
  const { url } = await site.start();
  expect((await request.put(`${url}/dev/clock`, { data: { now: new Date() } })).status()).toBe(404);
  expect((await request.get(`${url}/dev/mail`)).status()).toBe(404);
});
