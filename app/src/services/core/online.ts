import type { Entity } from '@hqms/domain/entities';
import type { Id, Stored } from '@hqms/domain/records';
import { isUnreachable, type HttpRequest } from '../../api';
import type { FilePart } from '../../device/contracts';
import type { Workspace } from '../../sync';

export interface OnlineCall<R> extends Pick<HttpRequest, 'method' | 'path' | 'body' | 'query'> {
  /** The records in the reply, which then show everywhere at once. */
  holds?: (reply: R) => [Entity, Stored[]];
}

/** What cannot wait in the queue. Each rejects with a `Refusal`, or with `needsConnection`. */
export interface Online {
  /** Repeating a call whose reply was lost reuses its idempotency key, so it is never applied twice. */
  send: <R>(call: OnlineCall<R>) => Promise<R>;
  get: <R>(path: string, query?: object) => Promise<R>;
  upload: <R>(path: string, fields: object, file: FilePart) => Promise<R>;
  download: (path: string, query?: object) => Promise<Uint8Array<ArrayBuffer>>;
}

export function onlineOf({ client, cache, reads, newId }: Workspace): Online {
  const unanswered = new Map<string, Id>();

  async function send<R>({ holds, ...request }: OnlineCall<R>): Promise<R> {
    const sameness = JSON.stringify(request);
    const key = unanswered.get(sameness) ?? newId();
    unanswered.delete(sameness);
    const askedAt = cache.tick();
    try {
      const reply = await client.request<R>({ ...request, headers: { 'Idempotency-Key': key } });
      const held = holds?.(reply);
      if (held) for (const record of held[1]) cache.absorb(held[0], record, askedAt);
      void reads.refresh();
      return reply;
    } catch (error) {
      if (isUnreachable(error)) unanswered.set(sameness, key);
      throw error;
    }
  }

  return {
    send,
    get: (path, query) => client.request({ method: 'GET', path, query }),
    upload: (path, body, file) => client.request({ method: 'POST', path, body, file }),
    download: (path, query) => client.request({ method: 'GET', path, query, binary: true }),
  };
}
