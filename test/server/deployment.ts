import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, onServer, siblingDatabaseUrl } from '@/dev/server/databases';
import { startSmtpStandIn } from '@/dev/server/smtpStandIn';
import { connect } from '@/server/src/db/connection';
import { newDatabaseName, type ServerProcess, startProcess } from './processes';

/** A database as docs/running.md sets it up: its owner is no superuser. */
async function createOwnedDatabase(name: string) {
  const url = Object.assign(new URL(siblingDatabaseUrl(name)), { username: name, password: randomUUID() });
  // The socket would take this for the local user's login.
  url.searchParams.delete('host');
  await onServer(async (client) => {
    await client.query(`create role ${name} login createrole password '${url.password}'`);
    await client.query(`create database ${name} owner ${name} template template0`);
  });
  return url.href;
}

/** An empty database, a photo folder and a mail server, on which to start production processes. */
export async function newDeployment(entry = 'server/src/main.ts') {
  const name = newDatabaseName();
  const folder = await mkdtemp(path.join(tmpdir(), 'tierwalk-'));
  const smtp = await startSmtpStandIn();
  const settings = {
    DATABASE_URL: await createOwnedDatabase(name),
    PUBLIC_URL: 'https://audits.plant.test',
    PHOTO_DIR: path.join(folder, 'photos'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'audits@plant.test',
  };
  const db = connect(siblingDatabaseUrl(name));
  const processes: ServerProcess[] = [];

  return {
    /** Of both the database and its owner. */
    name,
    folder,
    smtp,
    settings,
    /** The test's own connections, which are not the owner's. */
    db,
    async start(more: Record<string, string> = {}) {
      const started = await startProcess(entry, { ...settings, ...more });
      processes.push(started);
      return started;
    },
    async remove() {
      await Promise.all([...processes.map(({ stop }) => stop('SIGKILL')), db.destroy(), smtp.close()]);
      await Promise.all([dropDatabase(name), rm(folder, { recursive: true })]);
      await onServer((client) => client.query(`drop role ${name}`));
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof newDeployment>>;
