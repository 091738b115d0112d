import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { POLLED_PATH } from '@/dev/device/pollingGateway';
import { type DevServer, startDevServer } from '@/test/server/devServer';
import { type Person, START, type TestPlant } from '@/test/server/stories';
import { openSignedIn } from './session';

export { expect, openSignedIn };
export { expectAccessible } from './axe';
export { button, chooseFiles, openFromMenu } from './controls';

interface Fixtures {
  /** The worker's server, with its clock set to START. */
  server: DevServer;
  /** A new plant with three shifts, two areas and its admin. */
  plant: TestPlant;
  /** Opens a screen, such as `/findings`, in the test's page. */
  openAs: (person: Person, screen?: string) => Promise<void>;
  /** Opens a screen on another device, which shares no storage with the test's page. */
  secondDevice: (person: Person, screen?: string) => Promise<Page>;
  /** Uncaught errors, and breaches of the content security policy. The test fails if any are left in it. */
  pageErrors: Error[];
  /** Whether the dev push gateway reaches the server. Off, so that no toast covers a screen in mid-story. */
  pushes: boolean;
}

const holdPushes = (context: BrowserContext) =>
  context.route(new RegExp(`${POLLED_PATH.replace('?', '\\?')}$`), (route) => route.abort());

export const test = base.extend<Fixtures, { workerServer: DevServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  server: [
    async ({ workerServer: server }, provide) => {
      // Every test signs up from the same address.
      await server.db('throttles').delete();
      await server.advanceTo(START);
      const logStart = server.output().length;
      await provide(server);
      if (test.info().errors.length > 0) console.log(server.output().slice(logStart));
    },
    { auto: true },
  ],

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (thrown) => errors.push(thrown.error()));
      context.on(
        'console',
        (line) => line.text().includes('Content Security Policy') && errors.push(new Error(line.text())),
      );
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  pushes: [false, { option: true }],
  context: async ({ context, pushes }, provide) => {
    if (!pushes) await holdPushes(context);
    await provide(context);
  },

  baseURL: ({ workerServer }, provide) => provide(workerServer.url),
  plant: async ({ server }, provide) => provide(await server.newPlant()),
  openAs: ({ page }, provide) => provide((person, screen) => openSignedIn(page, person, screen)),

  secondDevice: async ({ browser, pageErrors, pushes }, provide) => {
    const pages: Page[] = [];
    await provide(async (person, screen) => {
      const page = await browser.newPage();
      pages.push(page.on('pageerror', (error) => pageErrors.push(error)));
      if (!pushes) await holdPushes(page.context());
      await openSignedIn(page, person, screen);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
