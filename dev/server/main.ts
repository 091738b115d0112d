import path from 'node:path';
import { photoFolder } from '../../server/src/adapters/photoFolder';
import { createApp } from '../../server/src/app';
import { runUntilSignal } from '../../server/src/runtime/lifecycle';
import { createLog } from '../../server/src/runtime/log';
import { WEB_APP_PATH } from '../../server/src/runtime/webApp';
import { startServer } from '../../server/src/start';
import { seedDemo } from '../demo/seedDemo';
import { devClock } from './clock';
import { ensureDatabase } from './databases';
import { devGate } from './gate';
import { DEV_PRICES, startPaymentStandIn } from './paymentStandIn';
import { devRoutes } from './routes';
import { readDevSettings } from './settings';
import { printMail, startSmtpStandIn } from './smtpStandIn';
import { type TestLogin, welcome } from './welcome';

runUntilSignal(async () => {
  const settings = readDevSettings();
  const databaseUrl = await ensureDatabase();
  const clock = devClock();
  const smtp = await startSmtpStandIn(printMail);
  const cards = await startPaymentStandIn(() => `http://127.0.0.1:${settings.PORT}`);
  const logins: TestLogin[] = [];

  const server = await startServer({
    databaseUrl,
    address: { host: settings.LAN_HOST ? '0.0.0.0' : '127.0.0.1', port: settings.PORT },
    services: {
      clock,
      log: createLog('warn'),
      mailer: smtp.mailer,
      photos: photoFolder(path.join(settings.DATA_DIR, 'photos')),
      payments: cards.gateway,
      prices: DEV_PRICES,
      appUrl: settings.APP_URL ?? settings.apiUrl + WEB_APP_PATH,
    },
    app: async (services) => {
      if (settings.DEMO) logins.push(...(await seedDemo(services)));
      const gate = devGate(services, devRoutes(services, { clock, smtp, cards }), settings.LAN_HOST);
      return createApp(services, { gate, webDir: settings.WEB_DIR });
    },
  });
  // `npm run dev` waits for this, and prints it once the app's address answers too.
  if (process.send) process.send(welcome(settings, logins));
  else console.log(welcome(settings, logins));
  return server;
});
