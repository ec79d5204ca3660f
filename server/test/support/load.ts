import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { sha256 } from '../../src/files/digest';
import { form } from './client';
import type { ServerProcess } from './command';
import { photo, type Hospital } from './hospital';

const AUDITORS = 3;
const PHOTO_ITEMS = 300;

export const complaintFor = ({ ward }: Hospital, description = 'The call bell went unanswered.') => ({
  channel: 'phone',
  receivedAt: '2025-03-10T15:00:00Z',
  complainantType: 'relative',
  description,
  category: 'Waiting time',
  severity: 'high',
  departmentId: ward.id,
});

/**
 * Six devices that write without a pause: notes, complaints and photos. Like the app, one that gets no reply
 * sends the same request again under the same key.
 */
export async function prepareLoad(hospital: Hospital) {
  const { items } = await hospital.startAudit(AUDITORS + PHOTO_ITEMS);
  const picture = await photo('jpeg', '#7a9aa8', 64, 48);
  const acknowledged = { versions: new Map<string, number>(), complaints: new Map(), photos: [] as string[] };
  const replies = new EventEmitter();
  const load = { servers: [] as ServerProcess[], isRunning: true, unanswered: 0, turn: 0 };

  async function send(method: string, path: string, body: unknown) {
    const key = { 'idempotency-key': randomUUID() };
    for (;;) {
      const server = load.servers[load.turn++ % load.servers.length]!;
      const reply = await server
        .as(hospital.officer)
        .send(method, path, body, key)
        .catch(() => undefined);
      if (reply && reply.status >= 400) throw new Error(`${path}: ${JSON.stringify(reply.body)}`);
      if (reply) return (replies.emit('reply'), reply.body);
      load.unanswered += 1;
      await sleep(50);
    }
  }

  const auditors = items.slice(0, AUDITORS).map(({ id }) => async () => {
    const version = acknowledged.versions.get(id) ?? 1;
    const item = await send('PATCH', `/audit-items/${id}`, { version, note: `Note ${version + 1}` });
    acknowledged.versions.set(id, item.version);
  });
  async function complain() {
    const { id, reference } = await send('POST', '/complaints', complaintFor(hospital));
    acknowledged.complaints.set(id, reference);
  }
  async function photograph() {
    const ownerId = items[AUDITORS + (acknowledged.photos.length % PHOTO_ITEMS)].id;
    const { id } = await send('POST', '/attachments', form({ ownerType: 'auditItem', ownerId }, picture));
    acknowledged.photos.push(id);
  }

  return Object.assign(load, {
    /** Settles once `isRunning` is false and every device has its last reply. */
    run: () =>
      Promise.all(
        [...auditors, complain, complain, photograph].map(async (write) => {
          while (load.isRunning) await write();
        }),
      ),

    async afterReplies(count: number) {
      for (let seen = 0; seen < count; seen += 1) await once(replies, 'reply');
    },

    /** The data holds each acknowledged write once, with its log entry, and nothing else. */
    async expectAllKept() {
      const { db, photos } = hospital.server.services;
      const log = await db.selectFrom('auditLogs').selectAll().orderBy('seq').execute();
      const logged = (id: string) =>
        log.filter((entry) => entry.entityId === id).map(({ diff }) => JSON.parse(diff).new);

      expect(acknowledged.versions.size).toBe(AUDITORS);
      for (const [id, version] of acknowledged.versions) {
        const item = await db.selectFrom('auditItems').selectAll().where('id', '=', id).executeTakeFirst();
        expect(item).toMatchObject({ version, note: `Note ${version}` });
        expect(logged(id)).toEqual(
          Array.from({ length: version - 1 }, (_, index) => ({ note: `Note ${index + 2}` })),
        );
      }

      const complaints = await db.selectFrom('complaints').selectAll().execute();
      expect(new Map(complaints.map(({ id, reference }) => [id, reference]))).toEqual(
        acknowledged.complaints,
      );
      const numbers = complaints
        .map(({ reference }) => Number(reference.split('-')[2]))
        .sort((a, b) => a - b);
      expect(numbers).toEqual(complaints.map((_, index) => index + 1));
      for (const { id, reference } of complaints) expect(logged(id)).toMatchObject([{ reference }]);
      expect(log.filter(({ entity }) => entity === 'complaint')).toHaveLength(complaints.length);

      const attachments = await db.selectFrom('attachments').selectAll().execute();
      expect(attachments.map(({ id }) => id).sort()).toEqual(acknowledged.photos.toSorted());
      for (const attachment of attachments) {
        expect(sha256((await photos.read(attachment.storageKey)) ?? '')).toBe(attachment.sha256);
        expect(logged(attachment.ownerId).at(-1).photoIds).toContain(attachment.id);
      }
      expect(log.filter(({ action }) => action === 'addPhoto')).toHaveLength(attachments.length);
    },
  });
}
