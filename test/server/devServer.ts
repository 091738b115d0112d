import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SERVER_TIME_HEADER } from '@tierwalk/domain';
import { dropDatabase, siblingDatabaseUrl } from '@/dev/server/databases';
import { connect } from '@/server/src/db/connection';
import { apiClient } from './client';
import { insertPerson } from './insertPerson';
import { DEV_ENTRY, newDatabaseName, startProcess } from './processes';
import { newPlant, type TestPlant } from './stories';

/** Runs the real server through its dev entry, on a database and a data folder that end with it. */
export async function startDevServer(settings: Record<string, string> = {}) {
  const database = newDatabaseName();
  const DATABASE_URL = siblingDatabaseUrl(database);
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'tierwalk-'));
  const { url, output, stop } = await startProcess(DEV_ENTRY, {
    DATABASE_URL,
    DATA_DIR,
    DEMO: '0',
    ...settings,
  });
  const db = connect(DATABASE_URL);
  const api = apiClient(url);
  const now = async () => (await api.send('GET', '/health')).headers.get(SERVER_TIME_HEADER)!;

  return {
    ...api,
    db,
    output,
    now,
    /** Sets the clock and does the work due by then. Sessions are kept alive, as daily use would keep them. */
    async advanceTo(time: string) {
      await db('sessions').update({ lastUsedAt: time });
      await api.put('/dev/clock', { now: time });
    },
    newPlant: (setup?: object) => newPlant(url, setup),
    addPerson: async (plant: TestPlant, person?: object) =>
      insertPerson({ db, url, now: await now() }, plant, person),
    async stop() {
      await Promise.all([stop(), db.destroy()]);
      await Promise.all([dropDatabase(database), rm(DATA_DIR, { recursive: true })]);
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
