import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { migrate } from '../db/migrate';
import { openDatabase, type Storage } from '../db/open';
import { PhotoFolder, prepareDataFolder } from '../files/photoFolder';
import { issueSetupCode } from '../people/signIn';
import type { Services } from '../records/context';
import { JobPool } from '../records/jobs';
import { createApp, type HttpOptions } from './app';
import { AREAS } from './areas';
import { faultOf } from './fault';

const HOUR_MS = 3_600_000;
const GRACE_MS = 10_000;

export interface ServiceOptions extends Storage {
  /** The built package: `worker.js` and `web/`. */
  distFolder: string;
  clock?: () => Date;
  onUpgrade?: () => void;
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
  onUpgrade,
}: ServiceOptions): Promise<Services> {
  await prepareDataFolder(dataFolder);
  const storage = { dataFolder, databaseUrl };
  const db = await openDatabase(storage);
  await migrate(db, onUpgrade);
  const jobs = new JobPool(join(distFolder, 'worker.js'), storage);
  return { db, jobs, photos: new PhotoFolder(dataFolder), clock: clock ?? (() => new Date()) };
}

/** Lets requests in hand finish. A connection that is kept alive after its reply, or has stalled, is cut. */
async function closeApp(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const services = await openServices(options);
  const app = await createApp(services, { ...options, webFolder: join(options.distFolder, 'web') });
  const runTasks = async (): Promise<void> => {
    for (const task of AREAS.flatMap((area) => area.tasks ?? [])) {
      await task(services).catch((error: Error) => app.log.error(faultOf(error), 'Scheduled task failed'));
    }
  };
  await runTasks();
  const url = await app.listen({ host: options.host, port: options.port });
  let tasks = Promise.resolve();
  const timer = setInterval(() => void (tasks = tasks.then(runTasks)), HOUR_MS);
  const stop = async (): Promise<void> => {
    clearInterval(timer);
    await Promise.all([closeApp(app), tasks]);
    await closeServices(services);
  };
  return { url, services, runTasks, stop, setupCode: await issueSetupCode(services.db) };
}
