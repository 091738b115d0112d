import { connect, createServer, type Socket } from 'node:net';
import { listeningPort } from '@/dev/server/ports';

/** Stands between servers and their PostgreSQL, and breaks their connections when told to. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const database = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const links = new Set<Socket>();
  let isDown = false;
  let commitsToCut = 0;

  const listener = createServer({ noDelay: true }, (near) => {
    if (isDown) return near.destroy();
    const far = connect(database);
    links.add(near);
    near.on('error', () => undefined).on('close', () => links.delete(near) && far.end().resume());
    far.on('error', () => undefined).on('close', () => near.destroy());
    far.pipe(near);
    near.on('data', (bytes) => {
      far.write(bytes);
      if (commitsToCut === 0 || !bytes.includes('COMMIT')) return;
      commitsToCut--;
      near.destroy();
    });
  });
  url.host = `127.0.0.1:${await listeningPort(listener.listen(0, '127.0.0.1'))}`;

  const cut = () => links.forEach((link) => link.resetAndDestroy());
  return {
    url: url.href,
    cut,
    /** The next commits take effect, and whoever sent them never hears of it. */
    cutAfterCommits: (count: number) => void (commitsToCut = count),
    /** Cuts every connection, and lets no new one through until `meanwhile` is done. */
    async outage(meanwhile: () => Promise<unknown>) {
      isDown = true;
      cut();
      await meanwhile().finally(() => (isDown = false));
    },
    close() {
      listener.close();
      cut();
    },
  };
}

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;
