import fastifyStatic from '@fastify/static';
import { Refusal } from '@hqms/domain/errors';
import type { FastifyInstance } from 'fastify';

/** Serves the web build at `/app/`. Any other page under it is a deep link, which the app resolves. */
export async function addWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, prefix: '/app/', dotfiles: 'ignore' });
  for (const path of ['/', '/app']) app.get(path, (_request, reply) => reply.redirect('/app/'));
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      /^\/app\/[^.?]*(\?|$)/.test(request.url) &&
      !request.url.startsWith('/app/?');
    if (isPage && request.url !== '/app/') return reply.sendFile('index.html');
    throw new Refusal('notFound');
  });
}
