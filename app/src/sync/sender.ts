import { forDeviceStorage } from '@hqms/domain/entities';
import { Refusal, statusOf } from '@hqms/domain/errors';
import type { Stored } from '@hqms/domain/records';
import { isRefusal, type HttpRequest } from '../api';
import type { QueueEntry } from '../redux';
import type { Tick } from './cache';
import { dropAsAlreadySo, isAlreadySo } from './conflicts';
import type { AnyRecord } from './effects';
import type { Parts } from './parts';

/** Why the sender stopped: nothing left that can go, a choice for the user, or something that time may mend. */
export type Halt = 'done' | 'conflict' | 'retryLater';

const UPLOAD_ATTEMPTS = 3;

/** Refusals that are about the moment or the sign-in, and say nothing of the change itself. */
function isPassing({ code }: Refusal): boolean {
  const status = statusOf(code);
  return status === 401 || status === 429 || status >= 500 || code === 'noMembership';
}

/** Sends the queue in order, one entry at a time. It has no timers: its caller decides when to try again. */
export class Sender {
  private running: Promise<Halt> | null = null;
  private closed = false;
  private readonly failedUploads = new Map<number, number>();

  constructor(
    private readonly parts: Parts,
    private readonly onSent: () => void,
  ) {}

  drain(): Promise<Halt> {
    this.running ??= this.run();
    return this.running;
  }

  close(): void {
    this.closed = true;
  }

  private async run(): Promise<Halt> {
    try {
      for (;;) {
        const entry = await this.parts.inTurn(() => this.parts.outbox.next);
        if (!entry || this.closed) return 'done';
        if (entry.state === 'conflict') return 'conflict';
        await this.send(entry);
      }
    } catch {
      return 'retryLater';
    } finally {
      this.running = null;
    }
  }

  private async send(entry: QueueEntry): Promise<void> {
    const { client, cache, chains, photos } = this.parts;
    const version = entry.version === null ? null : chains.advance(entry.target.id, entry.version);
    const file = entry.kind === 'upload' ? await photos.part(entry.target.id) : undefined;
    if (file === null) return this.unlessClosed(() => this.park(entry, new Refusal('damagedPhoto')));

    const askedAt = cache.tick();
    let reply: Stored | undefined;
    try {
      reply = await client.request<Stored | undefined>({ ...requestOf(entry, version), file });
    } catch (error) {
      const refusal = await this.lastingRefusal(entry, error);
      const isGone = entry.kind === 'remove' && refusal.code === 'notFound';
      if (!isGone) return this.unlessClosed(() => this.refused(entry, version, refusal, askedAt));
    }
    await this.unlessClosed(() => this.accepted(entry, version, reply, askedAt));
  }

  private unlessClosed(job: () => Promise<void>): Promise<void> {
    return this.parts.inTurn(() => (this.closed ? undefined : job()));
  }

  /** Throws `error` again if trying later may help. */
  private async lastingRefusal(entry: QueueEntry, error: unknown): Promise<Refusal> {
    if (error instanceof Refusal && !isPassing(error)) return error;
    if (entry.kind !== 'upload' || (error instanceof Refusal && !isRefusal(error, 'serverFault')))
      throw error;

    // A photo that fails while the server answers smaller requests must not block the rest for ever.
    await this.parts.client.request({ method: 'GET', path: '/health' });
    const failures = (this.failedUploads.get(entry.seq) ?? 0) + 1;
    this.failedUploads.set(entry.seq, failures % UPLOAD_ATTEMPTS);
    if (failures < UPLOAD_ATTEMPTS) throw error;
    return new Refusal('serverFault');
  }

  private async accepted(
    entry: QueueEntry,
    sent: number | null,
    reply: Stored | undefined,
    askedAt: Tick,
  ): Promise<void> {
    const { cache, chains, outbox, journal, photos, records, userId } = this.parts;
    const { entity, id } = entry.target;
    // Starting an audit that a colleague has started succeeds too, with a version that is theirs.
    if (sent !== null && reply?.version === sent + 1 && (reply.changedById ?? userId) === userId) {
      chains.extend(id, sent, reply.version);
    }
    for (const effect of entry.effects) {
      const isSideEffect = effect.kind === 'set' && effect.id !== id && Object.keys(effect.values).length > 0;
      const other = isSideEffect && records.said(effect.entity, effect.id);
      if (other) chains.noteSideEffect(other.id, other.version);
    }

    // The replay of a record that the user may no longer read holds only its id and version.
    const isRecord = reply?.updatedAt !== undefined && entity !== 'attachment';
    cache.settle(entry.effects, entity, isRecord ? reply : undefined, askedAt);
    outbox.acknowledge(entry);
    this.onSent();
    const isStored = await journal.flush();
    if (entity === 'attachment' && isStored)
      await (entry.kind === 'upload' ? photos.sent(id) : photos.forget(id));
  }

  private async refused(
    entry: QueueEntry,
    sent: number | null,
    refusal: Refusal,
    askedAt: Tick,
  ): Promise<void> {
    const { cache, chains, outbox, journal, userId } = this.parts;
    const theirs = refusal.details.current as AnyRecord | undefined;
    if (refusal.code !== 'versionMismatch' || !theirs || sent === null) return this.park(entry, refusal);

    const { entity, id } = entry.target;
    cache.absorb(entity, theirs, askedAt);
    const steps = theirs.version - sent;
    const isOwnDoing =
      theirs.changedById === userId && steps > 0 && steps <= chains.sideEffectsSince(id, sent);
    if (isOwnDoing) chains.extend(id, sent, theirs.version);
    await journal.flush();
    if (isOwnDoing) return;
    if (isAlreadySo(entry, theirs)) return dropAsAlreadySo(this.parts, entry, theirs);

    const { items, actions, ...record } = theirs;
    const error = { ...refusal.body, current: forDeviceStorage(entity, record) };
    await outbox.revise([{ ...entry, state: 'conflict', error }]);
  }

  private park(entry: QueueEntry, refusal: Refusal): Promise<void> {
    this.onSent();
    return this.parts.outbox.revise([{ ...entry, state: 'parked', error: refusal.body }]);
  }
}

function requestOf({ id, at, method, path, body }: QueueEntry, version: number | null): HttpRequest {
  const values = version === null ? body : { ...body, version };
  const headers = { 'Idempotency-Key': id, 'Occurred-At': at };
  return { method, path, headers, ...(method === 'DELETE' ? { query: values } : { body: values }) };
}
