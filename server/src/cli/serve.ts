import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import type { Tls } from '../http/app';
import { startServer, type ServiceOptions } from '../http/server';
import { warnOfMissingPhotos } from './existingData';

export interface ServeOptions {
  port: number;
  host: string;
  tlsCert?: string;
  tlsKey?: string;
  allowPlainHttp?: boolean;
}

const isLoopback = (host: string): boolean => /^(localhost|::1|127(\.\d+){3})$/.test(host);

/** A stop cannot cut a connection that has not finished its handshake, and Node would wait two minutes for it. */
const HANDSHAKE_MS = 10_000;

async function readTls(certFile: string, keyFile: string): Promise<Tls> {
  const tls = { cert: await readFile(certFile), key: await readFile(keyFile) };
  try {
    createSecureContext(tls);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      `--tls-cert and --tls-key must be a certificate and its own key, in PEM and with no passphrase (${code}).`,
    );
  }
  return { ...tls, handshakeTimeout: HANDSHAKE_MS };
}

async function tlsOf({ tlsCert, tlsKey, host, allowPlainHttp }: ServeOptions): Promise<Tls | undefined> {
  if (tlsCert && tlsKey) return readTls(tlsCert, tlsKey);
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
  const { url, setupCode, services, stop } = await startServer({
    ...storage,
    host: options.host,
    port: options.port,
    tls: await tlsOf(options),
    requestsPerMinute: requestsPerMinute(),
    allowedOrigins: process.env.HQMS_ALLOWED_ORIGINS?.split(',').map((origin) => origin.trim()),
  }).catch((error: NodeJS.ErrnoException & { hostname?: string }) => {
    // Otherwise it would read as a database that cannot be found.
    if (error.syscall === 'getaddrinfo' && error.hostname === options.host)
      throw new Error(`The name ${options.host} has no address. Check --host.`);
    throw error;
  });
  await warnOfMissingPhotos(services);
  let stopping: Promise<void> | undefined;
  const stopOnce = (): void => void (stopping ??= stop().then(() => console.log('Stopped.')));
  process.on('SIGINT', stopOnce).on('SIGTERM', stopOnce);
  const next = setupCode
    ? `Setup code: ${setupCode}\nSet up at ${url}/app/?code=${setupCode}`
    : `Open ${url}/app/`;
  console.log(`Listening on ${url}\n${next}`);
}
