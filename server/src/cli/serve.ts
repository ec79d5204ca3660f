import { readFile } from 'node:fs/promises';
import { startServer, type ServiceOptions } from '../http/server';

export interface ServeOptions {
  port: number;
  host: string;
  tlsCert?: string;
  tlsKey?: string;
  allowPlainHttp?: boolean;
}

const isLoopback = (host: string): boolean => /^(localhost|::1|127(\.\d+){3})$/.test(host);

async function tlsOf({
  tlsCert,
  tlsKey,
  host,
  allowPlainHttp,
}: ServeOptions): Promise<{ cert: Buffer; key: Buffer } | undefined> {
  if (tlsCert && tlsKey) return { cert: await readFile(tlsCert), key: await readFile(tlsKey) };
  if (tlsCert || tlsKey) throw new Error('Give both --tls-cert and --tls-key.');
  if (isLoopback(host) || allowPlainHttp) return undefined;
  throw new Error(
    `Passwords would cross the network unencrypted on ${host}. Give --tls-cert and --tls-key, ` +
      'or --allow-plain-http if a proxy in front provides TLS.',
  );
}

function requestsPerMinute(): number | undefined {
  const text = process.env.HQMS_REQUESTS_PER_MINUTE;
  if (text && !/^[1-9]\d*$/.test(text))
    throw new Error('HQMS_REQUESTS_PER_MINUTE must be a whole number above 0.');
  return text ? Number(text) : undefined;
}

export async function serve(storage: ServiceOptions, options: ServeOptions): Promise<void> {
  const { url, setupCode, stop } = await startServer({
    ...storage,
    host: options.host,
    port: options.port,
    tls: await tlsOf(options),
    requestsPerMinute: requestsPerMinute(),
    allowedOrigins: process.env.HQMS_ALLOWED_ORIGINS?.split(','),
  });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));
  const next = setupCode
    ? `Setup code: ${setupCode}\nSet up at ${url}/app/?code=${setupCode}`
    : `Open ${url}/app/`;
  console.log(`Listening on ${url}\n${next}`);
}
