import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { nameOfStatement } from './prepared';

const CONNECT_TIMEOUT_MS = 15_000;

const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();

/** Kysely passes on only a query's text, and the driver keeps a plan only for a query with a name. */
function naming(client: pg.PoolClient): PostgresPoolClient {
  let named = clients.get(client);
  if (!named) {
    const query = (text: string, values: unknown[]): unknown =>
      client.query({ text, values, name: nameOfStatement(text) });
    // `release` is another function each time that the client is lent.
    named = { query, release: (discard?: boolean) => client.release(discard) } as PostgresPoolClient;
    clients.set(client, named);
  }
  return named;
}

export function postgresDialect(url: string): Dialect {
  // Counts and sums arrive as numbers, as they do from SQLite.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool: { connect: () => pool.connect().then(naming), end: () => pool.end() } });
}
