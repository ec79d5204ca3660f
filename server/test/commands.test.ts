import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Client, DIST, PASSWORD, startEmptyServer, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => void (server = await startEmptyServer()));
afterAll(() => server.stop());

async function hqms(...args) {
  const { dataFolder, databaseUrl = '' } = server.storage;
  const command = [join(DIST, 'cli.js'), ...args, '--data', dataFolder];
  const { stdout } = await promisify(execFile)(process.execPath, command, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  return stdout;
}

test('the demo is made once, its closed audits are sealed, and its admin can be let back in', async () => {
  const [, password] = /admin@example.org +(\S+)/.exec(await hqms('demo', '--audits', '112'));
  const admin = new Client(server);
  const signIn = (extra) => admin.send('POST', '/auth/session', { identity: 'admin@example.org', ...extra });
  admin.accessToken = (await signIn({ password })).body.accessToken;
  expect(await admin.get('/audits/count')).toEqual({ count: 112 });
  const [closed] = (await admin.get('/audits?status=closed')).items;
  expect(await admin.get(`/audits/${closed.id}/seal`)).toMatchObject({ intact: true });
  await expect(hqms('demo')).rejects.toThrow('already holds an organisation');

  const [, code] = /code: (\S+)/.exec(await hqms('reset-access', 'Admin@example.org'));
  expect((await signIn({ password })).status).toBe(401);
  expect((await signIn({ password: PASSWORD, code })).status).toBe(200);
});

test('a taken port is named', async () => {
  const { port } = new URL(server.url);
  await expect(hqms('serve', '--port', port)).rejects.toThrow(`Port ${port} is taken`);
});
