import path from 'node:path';
import { photoFolder } from './adapters/photoFolder';
import { smtpMailer } from './adapters/smtpMailer';
import { createApp } from './app';
import { addressIn, readConfig } from './config';
import { gatewayIn, pricesIn } from './features/billing/settings';
import { runUntilSignal } from './runtime/lifecycle';
import { createLog } from './runtime/log';
import { WEB_APP_PATH } from './runtime/webApp';
import { startServer } from './start';
import { systemClock } from './time/clock';

const BUILT_WEB_APP = path.join(__dirname, '../../dist');

runUntilSignal(async () => {
  const config = readConfig(process.env);
  const log = createLog(config.LOG_LEVEL);
  const mailer = smtpMailer(config);
  const server = await startServer({
    databaseUrl: config.DATABASE_URL,
    address: addressIn(config),
    services: {
      log,
      clock: systemClock,
      mailer,
      photos: photoFolder(config.PHOTO_DIR),
      payments: gatewayIn(config),
      prices: pricesIn(config),
      appUrl: new URL(WEB_APP_PATH, config.PUBLIC_URL).href,
    },
    app: (services) =>
      createApp(services, {
        webDir: config.WEB_DIR ?? BUILT_WEB_APP,
        trustedProxies: config.TRUSTED_PROXIES,
      }),
  });
  log.info({ port: config.PORT }, 'Tierwalk is running');
  return server;
});
