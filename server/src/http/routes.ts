import { Refusal } from '@hqms/domain/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate } from '../people/sessions';
import type { Caller, Services } from '../records/context';
import { FileReply, type Route } from '../records/route';
import { AREAS } from './areas';
import { openApiDocument } from './openapi';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export const ROUTES: Route[] = [
  {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server can reach its database.',
    access: 'public',
    handle: async ({ services }) => {
      await services.db.selectFrom('settings').select('name').limit(1).execute();
      return { status: 'ok' };
    },
  },
  {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description.',
    access: 'public',
    handle: () => Promise.resolve(openApiDocument(ROUTES)),
  },
  ...AREAS.flatMap((area) => area.routes),
];

/** Records shrink almost as far at the quickest level, and a page of them takes less time than a stream to set up. */
const QUICK_GZIP = { zlibOptions: { level: 1 }, syncThreshold: 131_072 };

function sendFile(reply: FastifyReply, { type, content, filename }: FileReply): FastifyReply {
  if (filename) {
    const name = encodeURIComponent(filename).replace(
      /['()*]/g,
      (one) => `%${one.charCodeAt(0).toString(16)}`,
    );
    reply.header('content-disposition', `attachment; filename*=UTF-8''${name}`);
  }
  return reply.type(type).send(content);
}

export function addRoutes(app: FastifyInstance, services: Services, requestsPerMinute: number): void {
  const rateOf = app.createRateLimit({
    max: requestsPerMinute,
    timeWindow: 60_000,
    // Behind a proxy all strangers share an address, and a flood of sign-ins must not fail `/health` or a refresh.
    keyGenerator: (request) => request.caller?.accountId ?? `${request.ip} ${request.routeOptions.url}`,
  });

  /** Runs before the body is read, so that a stranger cannot make the server hold one. */
  async function admit({ access }: Route, request: FastifyRequest): Promise<void> {
    if (access !== 'public') {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      if (!token) throw new Refusal('signInRequired');
      request.caller = await authenticate(services, token, request.headers.background === 'true');
      if (!access && !request.caller.membership) throw new Refusal('noMembership');
    }
    const rate = await rateOf(request);
    if (!rate.isAllowed && rate.isExceeded)
      throw new Refusal('pastRequestLimit', {
        params: { max: requestsPerMinute, seconds: rate.ttlInSeconds },
      });
  }

  app.decorateRequest('caller', null);
  for (const route of ROUTES) {
    app.route({
      method: route.method,
      url: route.path,
      ...(route.access === 'public' && { bodyLimit: 16_384 }),
      compress: QUICK_GZIP,
      onRequest: (request) => admit(route, request),
      handler: async (request, reply) => {
        const result = await route.handle({ services, request, caller: request.caller });
        reply.code(route.status ?? 200).header('cache-control', 'no-store');
        return result instanceof FileReply ? sendFile(reply, result) : reply.send(result);
      },
    });
  }
}
