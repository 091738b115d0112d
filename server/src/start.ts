import type { Express } from 'express';
import { connect } from './db/connection';
import { migrate } from './db/migrate';
import { startWorker, type Worker } from './jobs/worker';
import { reasonOf, StartError, type Stoppable } from './runtime/lifecycle';
import { type Address, listen } from './runtime/listen';
import type { Services } from './services';

interface Options {
  databaseUrl: string;
  address: Address;
  services: Omit<Services, 'db' | 'sendMailSoon'>;
  /** Called once the database is migrated. No request is taken until it resolves. */
  app: (services: Services) => Express | Promise<Express>;
}

/** Migrates the database, then runs the jobs and the API. Stopping finishes the requests and jobs in flight. */
export async function startServer({ databaseUrl, address, app, ...given }: Options): Promise<Stoppable> {
  await migrate(databaseUrl).catch((error: unknown) => {
    throw new StartError(`The database in DATABASE_URL could not be prepared: ${reasonOf(error)}.`);
  });
  const db = connect(databaseUrl);
  const services: Services = { ...given.services, db, sendMailSoon: () => worker.sendMailSoon() };
  const worker: Worker = await startWorker(databaseUrl, services);
  const listener = await listen(await app(services), address);
  return {
    stop: async () => {
      await listener.stop();
      await worker.stop();
      await db.destroy();
    },
  };
}
