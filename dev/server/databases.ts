import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** DATABASE_URL, or else the dev database on this machine's PostgreSQL. */
export function configuredDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/tierwalk_dev`;
}

/** The address of another database on the configured server. */
export function siblingDatabaseUrl(name: string): string {
  const url = new URL(configuredDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer<T>(work: (client: Client) => Promise<T>): Promise<T> {
  const client = new Client({
    connectionString: siblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Creates a database unless it exists. */
export function createDatabase(name: string, template = 'template0'): Promise<void> {
  return onServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(`create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)}`);
  });
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer((client) => client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`));
}
