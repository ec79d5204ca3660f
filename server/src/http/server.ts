import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { migrate } from '../db/migrate';
import { openDatabase, type Storage } from '../db/open';
import { PhotoFolder } from '../files/photoFolder';
import { issueSetupCode } from '../people/signIn';
import type { Services } from '../records/context';
import { JobPool } from '../records/jobs';
import { createApp, type HttpOptions } from './app';
import { AREAS } from './areas';

const HOUR_MS = 3_600_000;

export interface ServiceOptions extends Storage {
  /** The built package: `worker.js` and `web/`. */
  distFolder: string;
  clock?: () => Date;
}

export interface ServerOptions extends ServiceOptions, Omit<HttpOptions, 'webFolder'> {
  host: string;
  port: number;
}

export interface RunningServer {
  url: string;
  /** Null once there is an organisation. */
  setupCode: string | null;
  services: Services;
  runTasks: () => Promise<void>;
  stop: () => Promise<void>;
}

export async function closeServices({ jobs, db }: Services): Promise<void> {
  await jobs.close();
  await db.destroy();
}

/** Opens the data and brings it up to this release. */
export async function openServices({
  dataFolder,
  databaseUrl,
  distFolder,
  clock,
}: ServiceOptions): Promise<Services> {
  await mkdir(dataFolder, { recursive: true, mode: 0o700 });
  const storage = { dataFolder, databaseUrl };
  const db = await openDatabase(storage);
  await migrate(db);
  const jobs = new JobPool(join(distFolder, 'worker.js'), storage);
  return { db, jobs, photos: new PhotoFolder(dataFolder), clock: clock ?? (() => new Date()) };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const services = await openServices(options);
  const app = await createApp(services, { ...options, webFolder: join(options.distFolder, 'web') });
  const runTasks = async (): Promise<void> => {
    for (const task of AREAS.flatMap((area) => area.tasks ?? [])) {
      await task(services).catch((error: Error) =>
        app.log.error({ stack: error.stack }, 'Scheduled task failed'),
      );
    }
  };
  await runTasks();
  const url = await app.listen({ host: options.host, port: options.port });
  const timer = setInterval(() => void runTasks(), HOUR_MS);
  const stop = async (): Promise<void> => {
    clearInterval(timer);
    await app.close();
    await closeServices(services);
  };
  return { url, services, runTasks, stop, setupCode: await issueSetupCode(services.db) };
}
