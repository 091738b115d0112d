import { isIPv4 } from 'node:net';
import path from 'node:path';
import { boolean, type InferType, object, string } from 'yup';
import { databaseUrlSetting, portSetting, readSettings, setting } from '../../server/src/runtime/settings';

const settings = object({
  DATABASE_URL: databaseUrlSetting,
  PORT: portSetting.default(3000),
  EXPO_PORT: portSetting.default(8081),
  /** Opens the dev servers to the network, for a phone. */
  LAN_HOST: setting('must be this machine’s address on the network, such as 192.168.1.20', isIPv4),
  /** Where links in mail lead. By default, to the web export that this server serves. */
  APP_URL: string(),
  DEMO: boolean().typeError('must be 0 or 1').default(true),
  DATA_DIR: string().default(path.join(__dirname, '../.data')),
  WEB_DIR: string().default(path.join(__dirname, '../dist')),
});

export type DevSettings = InferType<typeof settings> & { apiUrl: string };

export function readDevSettings(): DevSettings {
  const given = readSettings(settings, process.env);
  return { ...given, apiUrl: `http://${given.LAN_HOST ?? '127.0.0.1'}:${given.PORT}` };
}
