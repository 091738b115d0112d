import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serverForTests } from '@/test/server/harness';
import { serveApp } from '@/test/server/serveApp';
import { createApp } from '../app';

const server = serverForTests();

const PAGE = '<title>Tierwalk</title>';
const SCRIPT = 'start();'.repeat(1000);
const webDir = mkdtempSync(path.join(tmpdir(), 'tierwalk-'));
mkdirSync(path.join(webDir, '_expo'));
writeFileSync(path.join(webDir, 'index.html'), PAGE);
writeFileSync(path.join(webDir, '_expo/index-1a2b.js'), SCRIPT);
afterAll(() => rmSync(webDir, { recursive: true }));

async function open(address: string, { folder = webDir, headers = {} } = {}) {
  return fetch((await serveApp(createApp(server.services, { webDir: folder }))) + address, { headers });
}

test.each(['/', '/app', '/app/findings/42?status=open'])('%s opens the latest app', async (address) => {
  const reply = await open(address);
  expect(await reply.text()).toBe(PAGE);
  expect(new URL(reply.url).pathname).toMatch(/^\/app/);
  expect(reply.headers.get('cache-control')).toBe('no-cache');
});

test('a hashed file comes compressed, to be kept for good', async () => {
  const reply = await open('/app/_expo/index-1a2b.js');
  expect(await reply.text()).toBe(SCRIPT);
  expect(reply.headers.get('content-encoding')).toBe('gzip');
  expect(reply.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test.each(['/app/_expo/index-old.js', '/app/%E0%A4%A', '/no-such-route'])(
  '%s is not found',
  async (address) => {
    const reply = await open(address);
    expect([reply.status, reply.headers.get('cache-control')]).toEqual([404, 'no-store']);
  },
);

test.each([{ Range: 'bytes=99999-' }, { 'If-Match': '"other"' }])(
  'a request with %j is no fault of the server',
  async (headers) => {
    expect((await open('/app/_expo/index-1a2b.js', { headers })).status).toBeLessThan(500);
    expect((await open('/app/findings', { headers })).status).toBeLessThan(500);
  },
);

test('a server installed without the web app says so', async () => {
  const reply = await open('/app/', { folder: path.join(webDir, 'missing') });
  expect([reply.status, (await reply.json()).message]).toEqual([
    404,
    expect.stringContaining('not been built'),
  ]);
});
