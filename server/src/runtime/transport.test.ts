import { serverForTests } from '@/test/server/harness';
import { serveApp } from '@/test/server/serveApp';
import { createApp } from '../app';

const server = serverForTests();

const PROXY = '192.0.2.5';
const PHONE = '198.51.100.7';
const forwarded = (protocol: string, client = PHONE) => ({
  'X-Forwarded-Proto': protocol,
  'X-Forwarded-For': client,
});

async function healthFrom(peer: string, headers: Record<string, string>, trustedProxies?: string) {
  return fetch(`${await serveApp(createApp(server.services, { trustedProxies }), peer)}/health`, { headers });
}

test.each(['127.0.0.1', '::1', '::ffff:127.0.0.1'])('plain HTTP is served to %s', async (peer) => {
  expect((await healthFrom(peer, {})).status).toBe(200);
});

test('a trusted proxy brings in a client that used HTTPS', async () => {
  expect((await healthFrom(PROXY, forwarded('https'), PROXY)).status).toBe(200);
});

test.each([
  ['another machine', PHONE, {}, undefined],
  ['a proxy that is not trusted', PHONE, forwarded('https'), PROXY],
  ['a trusted proxy’s client', PROXY, forwarded('http'), PROXY],
  ['a client that claims to be local', PROXY, { 'X-Forwarded-For': '127.0.0.1' }, PROXY],
  ['a local proxy’s client', '127.0.0.1', { 'X-Forwarded-For': PHONE }, 'loopback'],
  ['the client of a local proxy that is not named', '127.0.0.1', forwarded('http'), undefined],
])('plain HTTP is refused from %s', async (_who, peer, headers, trustedProxies) => {
  const reply = await healthFrom(peer, headers, trustedProxies);
  expect([reply.status, (await reply.json()).code]).toEqual([403, 'https_required']);
});

test('browsers are told to keep to HTTPS, to this server’s scripts, and to store no reply', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('cache-control')).toBe('no-store');
});

test('no other origin may read a reply', async () => {
  const { headers } = await healthFrom('127.0.0.1', { Origin: 'http://localhost:8081' });
  expect(headers.get('access-control-allow-origin')).toBeNull();
});
