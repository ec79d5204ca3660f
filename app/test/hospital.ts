import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import type { Transport } from '../src/api';

/** Starts the real server with the hospital of `server/test/support`. */
export async function startHospital() {
  const child = fork(join(__dirname, 'hospitalProcess.mts'), { execArgv: ['--import', 'tsx'] });
  const [{ url, password }] = await once(child, 'message');
  let calls = 0;

  return {
    url: url as string,
    password: password as string,
    /** Calls one of that hospital's methods: `call('planAudit', 4)`, `call('officer.get', '/audits')`. */
    async call(path: string, ...args: unknown[]) {
      const id = (calls += 1);
      child.send({ id, path, args });
      for (;;) {
        const [reply] = await once(child, 'message');
        if (reply.id === id && reply.error) throw new Error(reply.error);
        if (reply.id === id) return reply.result;
      }
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}

export type Hospital = Awaited<ReturnType<typeof startHospital>>;

/** JSON over Node's own HTTP, since the presets have no network. It cannot upload. */
export const nodeTransport: Transport = async (server, { method, path, query = {}, body, headers }) => {
  const params = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  const outgoing = request(`${server}${path}?${params.join('&')}`, {
    method,
    agent: false,
    headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
  });
  const [reply] = await once(outgoing.end(body && JSON.stringify(body)), 'response');
  const text = Buffer.concat(await reply.toArray()).toString();
  const isJson = reply.headers['content-type']?.includes('json');
  return { status: reply.statusCode, body: isJson ? JSON.parse(text) : undefined };
};
