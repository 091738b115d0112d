import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { newCertificate } from '@/test/server/certificate';
import { addressIn, readConfig } from './config';

const folder = mkdtempSync(path.join(tmpdir(), 'tierwalk-'));
afterAll(() => rmSync(folder, { recursive: true }));

const example = {
  ...parseEnv(readFileSync(path.join(__dirname, '../../.env.example'), 'utf8')),
  PHOTO_DIR: folder,
};
const addressWith = (settings: object) => addressIn(readConfig({ ...example, ...settings }));

test('the example settings serve this machine alone', () => {
  expect(addressWith({})).toEqual({ host: '127.0.0.1', port: 3000 });
});

test('a certificate or a proxy opens the server to other machines', () => {
  expect(addressWith(newCertificate(folder))).toMatchObject({ host: undefined, tls: expect.anything() });
  expect(addressWith({ TRUSTED_PROXIES: 'loopback, 10.1.0.0/16' }).host).toBeUndefined();
});

test('every missing setting is named at once, and an empty one is missing', () => {
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'PHOTO_DIR', 'SMTP_URL', 'MAIL_FROM'])
    expect(() => readConfig({ PUBLIC_URL: ' ' })).toThrow(new RegExp(`^${name} is missing: .+\\.$`, 'm'));
});

test.each([
  ['DATABASE_URL', 'mysql://tierwalk:s3cret@db/tierwalk'],
  ['PUBLIC_URL', 'http://audits.plant.test'],
  ['PUBLIC_URL', 'https://plant.test/audits'],
  ['PUBLIC_URL', 'audits.plant.test'],
  ['PHOTO_DIR', path.join(__filename, 'photos')],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '2'],
  ['TLS_CERT_FILE', __filename],
  ['TLS_KEY_FILE', path.join(folder, 'missing.pem')],
  ['WEB_DIR', folder],
  ['LOG_LEVEL', 'loud'],
])('a wrong %s gets one sentence, which does not repeat the value', (name, value) => {
  expect(() => addressWith({ [name]: value })).toThrow(new RegExp(`^${name} must .+\\.$`));
  expect(() => addressWith({ [name]: value })).not.toThrow(value);
});

test('a certificate needs its own key', () => {
  const { TLS_CERT_FILE } = newCertificate(folder);
  expect(() => addressWith({ TLS_CERT_FILE })).toThrow('TLS_KEY_FILE must be set together');
  expect(() => addressWith({ ...newCertificate(folder), TLS_CERT_FILE })).toThrow(
    'TLS_KEY_FILE is not the key',
  );
});
