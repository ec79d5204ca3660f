import type { Entity } from '@hqms/domain/entities';
import type { Id } from '@hqms/domain/records';

export const recordTopic = (entity: Entity, id: Id): string => `${entity}/${id}`;
export const childrenTopic = (entity: Entity, parentId: Id): string => `${entity}<${parentId}`;

export const readTopic = (queryHash: string): string => `read/${queryHash}`;

/** The waiting changes to a record or to any of its parts. */
export const queueTopic = (id: Id): string => `queue/${id}`;

/** Moves when any change joins or leaves the queue. */
export const QUEUE = 'queue';

/** Moves when a change stops, or when one that had stopped moves on. */
export const STOPPAGES = 'stoppages';

/** Tells each listener about its own topic alone, so that a tap redraws one row. An entity is a topic too. */
export class Topics {
  private readonly revisions = new Map<string, number>();
  private readonly listeners = new Map<string, Set<() => void>>();
  private readonly moved = new Set<string>();

  revision(topic: string): number {
    return this.revisions.get(topic) ?? 0;
  }

  subscribe(topic: string, listener: () => void): () => void {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  /** Listeners hear once the running code has finished, so they never see half of a change. */
  touch(topic: string): void {
    this.revisions.set(topic, this.revision(topic) + 1);
    if (!this.listeners.get(topic)?.size) return;
    if (this.moved.size === 0) void Promise.resolve().then(() => this.announce());
    this.moved.add(topic);
  }

  private announce(): void {
    const listeners = new Set([...this.moved].flatMap((topic) => [...(this.listeners.get(topic) ?? [])]));
    this.moved.clear();
    for (const listener of listeners) listener();
  }
}
