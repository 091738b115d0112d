import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { reasonOf, StartError } from '../../server/src/runtime/lifecycle';

/** Debian's and Homebrew's. Both let a local user in by the socket, where Debian's TCP port wants a password. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const SET_ADDRESS =
  'set DATABASE_URL to an address such as postgres://user:password@127.0.0.1:5432/tierwalk_dev';

function localDatabaseUrl({
  PGUSER = userInfo().username,
  PGPORT = '5432',
  PGHOST,
}: NodeJS.ProcessEnv): string {
  const host = PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const url = new URL(`postgres://${encodeURIComponent(PGUSER)}@127.0.0.1:${PGPORT}/tierwalk_dev`);
  if (host) url.searchParams.set('host', host);
  return url.href;
}

/** DATABASE_URL, or else the dev database on this machine's PostgreSQL. */
function configuredDatabaseUrl(): string {
  return process.env.DATABASE_URL || localDatabaseUrl(process.env);
}

/** The address of another database on the configured server. */
export function siblingDatabaseUrl(name: string): string {
  const url = new URL(configuredDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

function explain(error: unknown): StartError {
  const advice =
    error instanceof DatabaseError
      ? `PostgreSQL refused (${error.message}). Give yourself a role with “sudo -u postgres createuser --superuser $USER”`
      : `PostgreSQL could not be reached (${reasonOf(error)}). Start it`;
  return new StartError(`${advice}, or ${SET_ADDRESS}.`, { cause: error });
}

async function onDatabase<T>(connectionString: string, work: (client: Client) => Promise<T>): Promise<T> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw explain(error);
  } finally {
    await client.end();
  }
}

export function onServer<T>(work: (client: Client) => Promise<T>): Promise<T> {
  return onDatabase(siblingDatabaseUrl('postgres'), work);
}

export async function createDatabase(name: string, template = 'template0'): Promise<void> {
  await onServer((client) =>
    client.query(`create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)}`),
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer((client) => client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`));
}

/** Creates the configured database if it is missing, and gives its address. */
export async function ensureDatabase(): Promise<string> {
  const url = configuredDatabaseUrl();
  await onDatabase(url, (client) => client.query('select')).catch((error: StartError) => {
    if (!(error.cause instanceof DatabaseError && error.cause.code === NO_SUCH_DATABASE)) throw error;
    return createDatabase(decodeURI(new URL(url).pathname.slice(1)));
  });
  return url;
}
