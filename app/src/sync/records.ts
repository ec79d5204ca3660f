import type { Entity } from '@hqms/domain/entities';
import type { Id, Stored } from '@hqms/domain/records';
import type { Effect, QueueEntry } from '../redux';
import { applyEffect, parentsOf, shownEffects, type AnyRecord } from './effects';
import { childrenTopic, recordTopic, type Topics } from './topics';

interface Slot {
  /** What the server said. */
  said?: AnyRecord;
  /** By `seq`. */
  pending?: Map<number, Effect[]>;
  /** `said` with `pending` laid over it. Null when that has to be worked out again. */
  view: AnyRecord | undefined | null;
}

function viewOf(slot: Slot): AnyRecord | undefined {
  if (slot.view === null) {
    const inOrder = [...(slot.pending ?? [])].sort(([a], [b]) => a - b);
    slot.view = inOrder.flatMap(([, effects]) => effects).reduce(applyEffect, slot.said);
  }
  return slot.view;
}

/** Every record as the user should see it: what the server said, with the queue laid over it. */
export class Records {
  private readonly slots = new Map<Entity, Map<Id, Slot>>();
  private readonly childIds = new Map<string, Set<Id>>();
  private readonly childLists = new Map<string, AnyRecord[]>();
  private newestSeq = 0;

  constructor(private readonly topics: Topics) {}

  get<T extends Stored = AnyRecord>(entity: Entity, id: Id): T | undefined {
    const slot = this.slots.get(entity)?.get(id);
    return (slot && viewOf(slot)) as T | undefined;
  }

  said<T extends Stored = AnyRecord>(entity: Entity, id: Id): T | undefined {
    return this.slots.get(entity)?.get(id)?.said as T | undefined;
  }

  isPending(entity: Entity, id: Id): boolean {
    return Boolean(this.slots.get(entity)?.get(id)?.pending?.size);
  }

  /** Includes the ids of records whose removal is waiting. */
  ids(entity: Entity): Id[] {
    return [...(this.slots.get(entity)?.keys() ?? [])];
  }

  all<T extends Stored = AnyRecord>(entity: Entity): T[] {
    return this.ids(entity).flatMap((id) => this.get<T>(entity, id) ?? []);
  }

  idsWithin(entity: Entity, parentId: Id): Id[] {
    return [...(this.childIds.get(childrenTopic(entity, parentId)) ?? [])];
  }

  /** In no order. The same array until one of them changes. */
  children<T extends Stored = AnyRecord>(entity: Entity, parentId: Id): readonly T[] {
    const topic = childrenTopic(entity, parentId);
    let list = this.childLists.get(topic);
    if (!list) {
      // A plain loop, since every answer in a checklist of a thousand comes through here.
      this.childLists.set(topic, (list = []));
      for (const id of this.childIds.get(topic) ?? []) {
        const record = this.get(entity, id);
        if (record) list.push(record);
      }
    }
    return list as Stored[] as T[];
  }

  setSaid(entity: Entity, id: Id, record: AnyRecord | undefined): void {
    this.alter(entity, id, (slot) => {
      slot.said = record;
      slot.view = null;
    });
  }

  lay(entry: QueueEntry): void {
    const isLast = entry.seq > this.newestSeq;
    if (isLast) this.newestSeq = entry.seq;
    for (const effect of shownEffects(entry)) {
      this.alter(effect.entity, effect.id, (slot) => {
        slot.pending ??= new Map();
        slot.pending.set(entry.seq, [...(slot.pending.get(entry.seq) ?? []), effect]);
        slot.view = isLast && slot.view !== null ? applyEffect(slot.view, effect) : null;
      });
    }
  }

  lift(entry: QueueEntry): void {
    for (const { entity, id } of shownEffects(entry)) {
      this.alter(entity, id, (slot) => {
        slot.pending?.delete(entry.seq);
        slot.view = null;
      });
    }
  }

  private alter(entity: Entity, id: Id, change: (slot: Slot) => void): void {
    const slots = this.slots.get(entity) ?? new Map<Id, Slot>();
    const slot = slots.get(id) ?? { view: undefined };
    this.slots.set(entity, slots.set(id, slot));

    const oldParents = this.parentsIn(slot);
    change(slot);
    const parents = this.parentsIn(slot);
    for (const parentId of new Set([...oldParents, ...parents])) {
      const topic = childrenTopic(entity, parentId);
      const ids = this.childIds.get(topic) ?? new Set();
      if (parents.includes(parentId)) this.childIds.set(topic, ids.add(id));
      else ids.delete(id);
      this.childLists.delete(topic);
      this.topics.touch(topic);
    }
    if (!slot.said && !slot.pending?.size) slots.delete(id);
    this.topics.touch(recordTopic(entity, id));
    this.topics.touch(entity);
  }

  private parentsIn({ said, pending }: Slot): Id[] {
    if (said) return parentsOf(said);
    for (const [effect] of pending?.values() ?? [])
      if (effect?.kind === 'create') return parentsOf(effect.values);
    return [];
  }
}
