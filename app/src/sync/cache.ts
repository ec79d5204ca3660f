import { ENTITIES, forDeviceStorage, type Entity } from '@hqms/domain/entities';
import { changedFields, type Id, type Stored } from '@hqms/domain/records';
import type { Effect } from '../redux';
import { applyEffect, type AnyRecord } from './effects';
import type { Journal } from './journal';
import type { Records } from './records';
import { recordTopic } from './topics';
import { unpack } from './unpack';

/** Orders reads and writes on this device. It is near the clock, but never stands still or goes back. */
export type Tick = number;

interface StoredRecord {
  entity: Entity;
  record: AnyRecord;
  tick: Tick;
}

const MOST_REMEMBERED = 20;

function compareAge(a: Stored, b: Stored): number {
  if (a.version !== b.version) return a.version - b.version;
  return a.updatedAt === b.updatedAt ? 0 : a.updatedAt < b.updatedAt ? -1 : 1;
}

/** Decides which of the server's statements about a record stands, and stores it. */
export class Cache {
  private lastTick = 0;
  private clearedAt = 0;
  private readonly changedAt = new Map<string, Tick>();
  /** When a record was last written or evicted. A read that began earlier may not know. */
  private readonly settledAt = new Map<string, Tick>();
  private readonly beforeWrites = new Map<string, [Tick, AnyRecord | undefined][]>();

  constructor(
    private readonly records: Records,
    private readonly journal: Journal,
    private readonly prefix: string,
    private readonly now: () => number,
  ) {}

  async load(): Promise<void> {
    for (const [key, { entity, record, tick }] of await this.journal.load<StoredRecord>(this.prefix)) {
      this.records.setSaid(entity, record.id, record);
      this.changedAt.set(key, tick);
      this.lastTick = Math.max(this.lastTick, tick);
    }
  }

  tick(): Tick {
    return (this.lastTick = Math.max(this.lastTick + 1, this.now()));
  }

  changedSince(entity: Entity, id: Id, tick: Tick): boolean {
    return (this.changedAt.get(recordTopic(entity, id)) ?? 0) > tick;
  }

  /** The record without those of this device's writes that arrived after `tick`. */
  saidAt(entity: Entity, id: Id, tick: Tick): AnyRecord | undefined {
    const write = this.beforeWrites.get(recordTopic(entity, id))?.find(([at]) => at > tick);
    return write ? write[1] : this.records.said(entity, id);
  }

  /** Takes in a reply to a request that was made at `askedAt`. */
  absorb(entity: Entity, reply: Stored, askedAt: Tick): void {
    if (askedAt < this.clearedAt) return;
    const { record, children } = unpack(entity, reply);
    const old = this.records.said(entity, record.id);
    const age = old ? compareAge(record, old) : 0;
    const overtaken = this.isSettledSince(entity, record.id, askedAt);
    if (age > 0 || (age === 0 && !overtaken && (!old || hasNews(old, record)))) {
      // A list's row leaves out the long fields of a detail, which therefore stay.
      this.put(
        entity,
        record.id,
        { ...old, ...(age > 0 && old ? keepingEqual(old, record) : record) },
        askedAt,
      );
    }
    for (const [childEntity, list] of children) {
      const present = new Set(list.map((child) => child.id));
      for (const child of list) this.absorb(childEntity, child, askedAt);
      if (age < 0) continue;
      for (const id of this.records.idsWithin(childEntity, record.id)) {
        if (!present.has(id) && !this.changedSince(childEntity, id, askedAt))
          this.evict(childEntity, id, askedAt);
      }
    }
  }

  /** Takes in a write that the server accepted. Effects that its reply does not show stand in until the next read. */
  settle(effects: readonly Effect[], entity: Entity, reply: Stored | undefined, askedAt: Tick): void {
    const tick = this.tick();
    for (const effect of effects) {
      const key = recordTopic(effect.entity, effect.id);
      const old = this.records.said(effect.entity, effect.id);
      this.beforeWrites.set(key, [
        ...(this.beforeWrites.get(key) ?? []).slice(-MOST_REMEMBERED),
        [tick, old],
      ]);
      const isInReply = effect.entity === entity && effect.id === reply?.id;
      if (old && !isInReply) this.put(effect.entity, effect.id, applyEffect(old, effect), tick);
    }
    if (reply) this.absorb(entity, reply, askedAt);
    for (const effect of effects) {
      const key = recordTopic(effect.entity, effect.id);
      this.settledAt.set(key, tick);
      this.changedAt.set(key, tick);
    }
  }

  evict(entity: Entity, id: Id, askedAt: Tick): void {
    if (!this.records.said(entity, id) || this.isSettledSince(entity, id, askedAt)) return;
    this.put(entity, id, undefined, askedAt);
    this.settledAt.set(recordTopic(entity, id), askedAt);
  }

  clear(): void {
    this.clearedAt = this.tick();
    for (const entity of ENTITIES)
      for (const id of this.records.ids(entity)) this.evict(entity, id, this.clearedAt);
  }

  private isSettledSince(entity: Entity, id: Id, tick: Tick): boolean {
    return (this.settledAt.get(recordTopic(entity, id)) ?? 0) > tick;
  }

  private put(entity: Entity, id: Id, record: AnyRecord | undefined, tick: Tick): void {
    const key = recordTopic(entity, id);
    this.records.setSaid(entity, id, record);
    this.changedAt.set(key, tick);
    this.journal.stage(
      this.prefix + key,
      record ? { entity, record: forDeviceStorage(entity, record), tick } : null,
    );
  }
}

const hasNews = (old: Stored, record: Stored): boolean => Object.keys(changedFields(old, record)).length > 0;

/** `record`, reusing the arrays and objects of `old` that are equal, so that memoised parts do not redraw. */
function keepingEqual(old: Stored, record: Stored): Stored {
  const { version, updatedAt, changedAt, changedById } = record;
  return { ...old, ...changedFields(old, record), version, updatedAt, changedAt, changedById };
}
