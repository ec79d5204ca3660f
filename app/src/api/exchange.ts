import { errorMessages, Refusal, type ErrorBody } from '@hqms/domain/errors';
import { Failure } from './failure';
import type { HttpRequest, Transport } from './transport';

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === 'object' && body !== null && 'code' in body && typeof body.code === 'string';

/**
 * One request. Throws a `Refusal` when our server says no, and `needsConnection` when it was not our
 * server that answered: a proxy's error and a Wi-Fi login page count as no answer at all.
 */
export async function exchange<T>(transport: Transport, server: string, request: HttpRequest): Promise<T> {
  const { status, body } = await transport(server, request).catch((cause: unknown) => {
    throw new Failure('needsConnection', { cause });
  });
  if (status === 204 || (status < 300 && typeof body === 'object' && body !== null)) return body as T;
  if (status < 400 || !isErrorBody(body)) throw new Failure('needsConnection');

  const { code, params, problems, blockers, current } = body;
  // A newer server may know codes that this app does not.
  const known = code in errorMessages ? code : status >= 500 ? 'serverFault' : 'invalid';
  throw new Refusal(known, { params, problems, blockers, current });
}

export const isRefusal = (error: unknown, ...codes: Refusal['code'][]): error is Refusal =>
  error instanceof Refusal && codes.includes(error.code);
