import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toInstant } from '@tierwalk/domain';
import { pino } from 'pino';
import { createDatabase, dropDatabase, siblingDatabaseUrl } from '@/dev/server/databases';
import { listeningPort } from '@/dev/server/ports';
import { type SmtpStandIn, startSmtpStandIn } from '@/dev/server/smtpStandIn';
import { photoFolder } from '@/server/src/adapters/photoFolder';
import { createApp } from '@/server/src/app';
import { connect } from '@/server/src/db/connection';
import { runMailSteps, tick } from '@/server/src/jobs/tick';
import type { Services } from '@/server/src/services';
import { insertPerson } from './insertPerson';
import { codeIn } from './invitePerson';
import { newPlant, type Person, START, type TestPlant } from './stories';

/**
 * Runs the real server for one test file, on a database of its own. Its clock stands still, at START before each test.
 * `standIns` replaces some of its services.
 */
export function serverForTests(standIns: () => Partial<Services> | Promise<Partial<Services>> = () => ({})) {
  const database = `${process.env.TEMPLATE_DATABASE}_${randomBytes(4).toString('hex')}`;
  const db = connect(siblingDatabaseUrl(database));
  let listener: Server;

  const server = {
    db,
    url: '',
    photoDir: join(tmpdir(), database),
    now: START,
    services: {} as Services,
    smtp: {} as SmtpStandIn,
    /** Sends waiting mail, and gives all that an address has received, oldest first. */
    async mailTo(email: string) {
      await runMailSteps(server.services);
      return server.smtp.received.filter(({ to }) => to === email);
    },
    /** The invite or reset code in the latest mail to an address. */
    codeMailedTo: async (email: string): Promise<string> => codeIn((await server.mailTo(email)).at(-1)),

    /** Moves the clock without running any job. */
    setTime(time: string) {
      server.now = toInstant(time);
    },
    /** Moves the clock and runs the minute's job. Sessions are kept alive, as daily use would keep them. */
    async advanceTo(time: string) {
      server.setTime(time);
      await db('sessions').update({ lastUsedAt: server.now });
      await tick(server.services);
    },
    newPlant: (setup?: object) => newPlant(server.url, setup),
    addPerson: (plant: TestPlant, person?: object): Promise<Person> => insertPerson(server, plant, person),
  };

  beforeAll(async () => {
    await createDatabase(database, process.env.TEMPLATE_DATABASE);
    server.smtp = await startSmtpStandIn();
    server.services = {
      db,
      clock: { now: () => server.now },
      mailer: server.smtp.mailer,
      photos: photoFolder(server.photoDir),
      log: pino({ level: 'error' }),
      appUrl: 'https://tierwalk.test/app',
      // Tests send waiting mail with the tick.
      sendMailSoon: () => undefined,
      ...(await standIns()),
    };
    listener = createApp(server.services).listen(0, '127.0.0.1');
    server.url = `http://127.0.0.1:${await listeningPort(listener)}`;
  });
  beforeEach(() => server.setTime(START));
  afterAll(async () => {
    listener.close().closeAllConnections();
    await server.smtp.close();
    await db.destroy();
    await dropDatabase(database);
    await rm(server.photoDir, { recursive: true, force: true });
  });
  return server;
}

export type TestServer = ReturnType<typeof serverForTests>;
