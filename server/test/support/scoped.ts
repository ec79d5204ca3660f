import { onTestFinished } from 'vitest';
import { openDatabase, type Db, type Storage } from '../../src/db/open';
import { serveProcess } from './command';
import { startHospital } from './hospital';
import { emptyStorage } from './server';

// Each of these is cleared away when the test that asked for it ends.

export async function storageForTest(postgres?: string, settings?: string) {
  const storage = await emptyStorage(postgres, settings);
  onTestFinished(() => storage.discard());
  return storage;
}

export async function hospitalForTest(options?: Parameters<typeof startHospital>[0]) {
  const hospital = await startHospital(options);
  onTestFinished(() => hospital.stop());
  return hospital;
}

export async function processForTest(storage: Storage, args?: string[]) {
  const server = await serveProcess(storage, args);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function databaseForTest(storage: Storage): Promise<Db> {
  const db = await openDatabase(storage);
  onTestFinished(() => db.destroy());
  return db;
}
