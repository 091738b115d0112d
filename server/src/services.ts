import type { Prices } from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { PaymentGateway } from './features/billing/paymentGateway';
import type { Mailer } from './features/mail/mailer';
import type { PhotoStore } from './features/photos/photoStore';
import type { Clock } from './time/clock';

/** The server's outside world. An entry point builds it and hands it in. */
export interface Services {
  db: Knex;
  clock: Clock;
  mailer: Mailer;
  photos: PhotoStore;
  /** Without one, plants pay by invoice. */
  payments?: PaymentGateway;
  prices?: Prices;
  log: Logger;
  /** Where people open the web app, for links: `https://audits.example.com/app`. */
  appUrl: string;
  /** Asks for waiting mail to be sent now. The next tick makes up for a request that is lost. */
  sendMailSoon: () => void;
}
