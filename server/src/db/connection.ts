import { Socket } from 'node:net';
import { toInstant } from '@tierwalk/domain';
import { knex, type Knex } from 'knex';
import { type Client, type ClientConfig, TypeOverrides, types } from 'pg';
import { camelKeys, snakeCase } from './names';

const UUID_ARRAY = 2951;

// Rows arrive in the API's own spelling: instants and dates as text, counts and bounds as numbers.
const parsers = new TypeOverrides();
parsers.setTypeParser(types.builtins.TIMESTAMPTZ, toInstant);
parsers.setTypeParser(types.builtins.DATE, String);
parsers.setTypeParser(types.builtins.INT8, Number);
parsers.setTypeParser(types.builtins.NUMERIC, Number);
// A question lists up to hundreds of areas, and the general parser of arrays reads them letter by letter.
parsers.setTypeParser(UUID_ARRAY, (list) =>
  (list.match(/[^{,}]+/g) ?? []).map((id) => (id === 'NULL' ? null : id)),
);

function camelRows(result: unknown): unknown {
  if (Array.isArray(result)) return result.map(camelRows);
  return typeof result === 'object' && result !== null ? camelKeys(result) : result;
}

/** Sends the statements that are started together in one packet. */
class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

// Each end probes an idle connection. By default neither would notice for two hours that the other's machine is gone:
// requests would wait for their replies, and PostgreSQL would keep a dead transaction's locks.
export const KEEP_ALIVE = { keepAlive: true, keepAliveInitialDelayMillis: 15_000 };

function askToBeProbed(client: Client, done: (error: Error) => void): void {
  client.query('set tcp_keepalives_idle = 15; set tcp_keepalives_interval = 2', done);
}

export function connect(databaseUrl: string): Knex {
  const connection: ClientConfig = {
    connectionString: databaseUrl,
    types: parsers,
    ...KEEP_ALIVE,
    pipeline: true,
    stream: () => new GatheringSocket(),
  };
  return knex({
    client: 'pg',
    connection: connection as Knex.PgConnectionConfig,
    pool: { min: 0, max: 10, afterCreate: askToBeProbed },
    wrapIdentifier: (name, quote) => quote(snakeCase(name)),
    postProcessResponse: camelRows,
    // Errors are logged, and bindings hold users' text.
    compileSqlOnError: false,
    // Knex would print lost connections outside our log. Each is also thrown, or recovered from.
    log: { warn: () => undefined },
  });
}
