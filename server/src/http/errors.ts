import { Refusal, statusOf } from '@hqms/domain/errors';
import { MEGABYTE } from '@hqms/domain/records';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDuplicate } from '../db/engines';
import { faultOf } from './fault';

const inWords = (bytes: number): string =>
  bytes < MEGABYTE ? `${bytes / 1024} KB` : `${bytes / MEGABYTE} MB`;

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (isDuplicate(error)) return new Refusal('duplicate');
  const status = error.statusCode ?? 500;
  if (status === 413)
    return new Refusal('tooLarge', { params: { limit: inWords(request.routeOptions.bodyLimit) } });
  if (status === 415) return new Refusal('unsupportedType');
  return new Refusal(status < 500 ? 'unreadable' : 'serverFault');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, body, details } = refusalFor(error, request);
  if (code === 'serverFault') {
    request.log.error({ route: request.routeOptions.url, ...faultOf(error) }, 'Request failed');
  }
  const status = statusOf(code);
  if (status === 429) reply.header('retry-after', details.params?.seconds);
  reply.code(status).send(body);
}
