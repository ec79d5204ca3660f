import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Storage } from '../../src/db/open';
import { Client } from './client';
import { DIST } from './server';

/** Starts the built command line, or the copy at `cli`, on that data. */
export function launch(
  { dataFolder, databaseUrl = '' }: Storage,
  args: string[],
  cli = join(DIST, 'cli.js'),
) {
  const child = spawn(process.execPath, [cli, ...args, '--data', dataFolder], {
    cwd: join(cli, '..'),
    env: { ...process.env, DATABASE_URL: databaseUrl, HQMS_REQUESTS_PER_MINUTE: '1000000' },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([status]) => ({ status: status as number | null, ...output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
  return { child, output, ended, stop };
}

export const hqms = (storage: Storage, ...args: string[]) => launch(storage, args).ended;

/** `hqms serve` in a process of its own, on a free port. */
export async function serveProcess(storage: Storage, args: string[] = [], cli?: string) {
  const running = launch(storage, ['serve', '--port', '0', ...args], cli);
  const { child, output, ended } = running;
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /Listening on (\S+)\n/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  return {
    ...running,
    url,
    setupCode: /Setup code: (\S+)/.exec(output.stdout)?.[1] ?? '',
    /** That user's sign-in, used on this server. */
    as: ({ id, identity, accessToken }: Pick<Client, 'id' | 'identity' | 'accessToken'>) =>
      Object.assign(new Client({ url }), { id, identity, accessToken }),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof serveProcess>>;
