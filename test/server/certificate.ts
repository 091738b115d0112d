import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import path from 'node:path';

const SELF_SIGNED =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';

/** Makes a certificate for 127.0.0.1 under a folder, and gives the settings that name it. */
export function newCertificate(parent: string) {
  const folder = mkdtempSync(path.join(parent, 'tls-'));
  const TLS_CERT_FILE = path.join(folder, 'cert.pem');
  const TLS_KEY_FILE = path.join(folder, 'key.pem');
  execFileSync('openssl', [...SELF_SIGNED.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE], {
    stdio: 'pipe',
  });
  return { TLS_CERT_FILE, TLS_KEY_FILE };
}
