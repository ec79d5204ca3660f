import { exchange, Failure } from '../api';
import type { Platform } from './platform';

const ADDRESS = /^(?:(https?):\/\/)?([^\s/?#@]+)(?:[/?#]\S*)?$/i;

/** The origin of what the user typed or pasted, once a server of ours has answered there. */
export async function checkedAddress(typed: string, platform: Platform): Promise<string> {
  const [, scheme = 'https', host] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) throw new Failure('notAServer');
  const server = `${scheme}://${host}`.toLowerCase();
  if (server.startsWith('http:') && !platform.allowsPlainHttp) throw new Failure('insecureAddress');
  await exchange(platform.transport, server, { method: 'GET', path: '/health' }).catch((cause: unknown) => {
    throw new Failure('notAServer', { cause });
  });
  return server;
}
