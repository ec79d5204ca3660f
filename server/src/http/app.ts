import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@hqms/domain/records';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Services } from '../records/context';
import { sendError } from './errors';
import { tuneHeap } from './heap';
import { acceptJson } from './json';
import { addRoutes } from './routes';
import { securityHeaders } from './securityHeaders';
import { addWebApp } from './webApp';

export interface Tls {
  cert: Buffer;
  key: Buffer;
  handshakeTimeout: number;
}

export interface HttpOptions {
  webFolder: string;
  tls?: Tls;
  requestsPerMinute?: number;
  /** Pages on other origins that may call the API, such as the development server's. */
  allowedOrigins?: string[];
}

export async function createApp(services: Services, options: HttpOptions): Promise<FastifyInstance> {
  tuneHeap();
  const app = Fastify({
    ...(options.tls && { https: options.tls }),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 300_000,
    // Only faults are logged: a request's address can hold search words or the setup code.
    logger: { level: 'error' },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  acceptJson(app);
  const headers = securityHeaders();
  app.addHook('onRequest', (_request, reply, next) => {
    reply.headers(headers);
    next();
  });
  if (options.allowedOrigins) {
    await app.register(cors, { origin: options.allowedOrigins, methods: ['GET', 'POST', 'PATCH', 'DELETE'] });
  }
  await app.register(compress, { encodings: ['gzip'], threshold: 2_048, globalDecompression: false });
  await app.register(multipart);
  await app.register(rateLimit, { global: false });
  addRoutes(app, services, options.requestsPerMinute ?? 6_000);
  await addWebApp(app, options.webFolder);
  return app;
}
