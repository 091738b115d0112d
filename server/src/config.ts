import { createPrivateKey, X509Certificate } from 'node:crypto';
import { accessSync, constants, existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { type InferType, object, string } from 'yup';
import { connectionOptions } from './adapters/smtpMailer';
import { paymentSettings } from './features/billing/settings';
import { StartError } from './runtime/lifecycle';
import type { Address } from './runtime/listen';
import {
  databaseUrlSetting,
  isEncryptedOrLocal,
  portSetting,
  readSettings,
  setting,
} from './runtime/settings';

const LOG_LEVELS = ['error', 'warn', 'info', 'debug'];

function isWritableFolder(folder: string): boolean {
  mkdirSync(folder, { recursive: true });
  accessSync(folder, constants.W_OK);
  return true;
}

// Each message ends a sentence that starts with the setting's name.
const settings = object({
  DATABASE_URL: databaseUrlSetting.required('is missing: set it to the address of a PostgreSQL database'),
  PUBLIC_URL: setting(
    'must be an https address with no path, such as https://audits.example.com',
    (value) => isEncryptedOrLocal(new URL(value)) && new URL(value).pathname === '/',
  ).required('is missing: set it to the address at which people reach this server'),
  PHOTO_DIR: setting('must name a folder that the server can write to', isWritableFolder).required(
    'is missing: set it to the folder in which photos are kept',
  ),
  SMTP_URL: setting(
    'must be an address such as smtp://user:password@host:587 or smtps://user:password@host:465',
    (value) => /^smtps?:/.test(value) && connectionOptions(value).host,
  ).required('is missing: set it to the address of the server that sends your mail'),
  MAIL_FROM: setting('must be a sender such as Tierwalk <audits@example.com>', (value) =>
    /\S@\S/.test(value),
  ).required('is missing: set it to the address that mail comes from'),

  ...paymentSettings,

  HOST: string(),
  PORT: portSetting.default(3000),
  TLS_CERT_FILE: setting(
    'must name a readable PEM certificate',
    (file) => new X509Certificate(readFileSync(file, 'utf8')),
  ),
  TLS_KEY_FILE: setting('must name a readable PEM private key', (file) =>
    createPrivateKey(readFileSync(file)),
  ),
  TRUSTED_PROXIES: setting(
    'must list addresses or subnets, such as 10.0.0.5, 10.1.0.0/16 or loopback',
    // Express would take a count of hops, such as 1, for the address 0.0.0.1.
    (list) => !/^\d+$/.test(list) && express().set('trust proxy', list),
  ),

  WEB_DIR: setting('must name the folder of the web app’s build', (folder) =>
    existsSync(path.join(folder, 'index.html')),
  ),
  LOG_LEVEL: string()
    .oneOf(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

type Config = InferType<typeof settings>;

export function readConfig(env: NodeJS.ProcessEnv): Config {
  return readSettings(settings, env);
}

function certificateIn({ TLS_CERT_FILE, TLS_KEY_FILE }: Config): Address['tls'] {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) return undefined;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE)
    throw new StartError('TLS_CERT_FILE and TLS_KEY_FILE must be set together.');
  const tls = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
  if (!new X509Certificate(tls.cert).checkPrivateKey(createPrivateKey(tls.key)))
    throw new StartError('TLS_KEY_FILE is not the key of the certificate in TLS_CERT_FILE.');
  return tls;
}

/** With neither a certificate nor a proxy, only this machine can be served, so no other can connect. */
export function addressIn(config: Config): Address {
  const tls = certificateIn(config);
  const host = config.HOST ?? (tls || config.TRUSTED_PROXIES ? undefined : '127.0.0.1');
  return { host, port: config.PORT, tls };
}
