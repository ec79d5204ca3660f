import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { startServer, type RunningServer, type ServerOptions } from '../../src/http/server';

export const DIST = fileURLToPath(new URL('../../../dist', import.meta.url));

async function onPostgres(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty folder and, when `TEST_DATABASE_URL` names a PostgreSQL server, an empty database on it. */
export async function emptyStorage(postgres = process.env.TEST_DATABASE_URL, settings = '') {
  const dataFolder = await mkdtemp(join(tmpdir(), 'hqms-test-'));
  const name = `hqms_${randomUUID().replaceAll('-', '')}`;
  if (postgres) await onPostgres(`create database ${name} ${settings}`);
  return {
    dataFolder,
    databaseUrl: postgres && Object.assign(new URL(postgres), { pathname: name }).href,
    async discard() {
      if (postgres) await onPostgres(`drop database ${name} with (force)`);
      await rm(dataFolder, { recursive: true, force: true });
    },
  };
}

export type TestOptions = Partial<ServerOptions> & { now?: string };

/** The real server on loopback, with storage of its own and a clock that a test can move. */
export async function startEmptyServer({ now, ...options }: TestOptions = {}) {
  const storage = await emptyStorage();
  let offset = now ? Date.parse(now) - Date.now() : 0;
  const clock = () => new Date(Date.now() + offset);
  const start = (port: number) =>
    startServer({
      ...storage,
      distFolder: DIST,
      host: '127.0.0.1',
      port,
      clock,
      requestsPerMinute: 1e9,
      ...options,
    });
  let running: RunningServer = await start(0);
  const { url, setupCode } = running;
  return {
    url,
    setupCode: setupCode ?? '',
    storage,
    clock,
    get services() {
      return running.services;
    },
    /** The clock runs on from there. */
    setNow: (instant: string | number) => void (offset = new Date(instant).getTime() - Date.now()),
    advance: (ms: number) => void (offset += ms),
    runTasks: () => running.runTasks(),
    /** Comes back on the same port and data. */
    async restart(meanwhile?: () => unknown) {
      await running.stop();
      await meanwhile?.();
      running = await start(Number(new URL(url).port));
    },
    async stop() {
      await running.stop();
      await storage.discard();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startEmptyServer>>;
