import type { Id } from '@hqms/domain/records';
import type { QueueEntry } from '../redux';
import { createdBy, mentionedBy } from './effects';

/** Works out which entries may be sent, and which are held behind one that is parked. */
export class Schedule {
  /** Parked entries and conflicts. */
  readonly stopped: QueueEntry[] = [];
  /** In order. */
  private readonly ready = new Set<number>();
  private readonly held = new Set<number>();
  private readonly stuckTargets = new Set<Id>();
  private readonly stuckParents = new Set<Id>();
  private readonly neverMade = new Set<unknown>();

  constructor(entries: readonly QueueEntry[]) {
    for (const entry of entries) this.append(entry);
  }

  get next(): number | undefined {
    return this.ready.values().next().value;
  }

  isHeld(seq: number): boolean {
    return this.held.has(seq);
  }

  append(entry: QueueEntry): void {
    if (entry.state !== 'waiting') this.stopped.push(entry);
    if (entry.state !== 'parked') {
      if (!this.mustWait(entry)) return void this.ready.add(entry.seq);
      this.held.add(entry.seq);
    }
    this.stuckTargets.add(entry.target.id);
    for (const id of entry.parents) this.stuckParents.add(id);
    for (const id of createdBy(entry)) this.neverMade.add(id);
  }

  sent(seq: number): void {
    this.ready.delete(seq);
  }

  private mustWait(entry: QueueEntry): boolean {
    if (this.stuckTargets.size === 0) return false;
    return (
      [entry.target.id, ...entry.after].some((id) => this.stuckTargets.has(id)) ||
      (entry.kind === 'verb' && this.stuckParents.has(entry.target.id)) ||
      mentionedBy(entry).some((id) => this.neverMade.has(id))
    );
  }
}

/** `first`, and the later entries that are about a record which only it would have made. */
export function withDependants(first: QueueEntry, entries: readonly QueueEntry[]): QueueEntry[] {
  const neverMade = new Set<unknown>(createdBy(first));
  const found = [first];
  for (const entry of entries) {
    if (entry.seq <= first.seq || !mentionedBy(entry).some((id) => neverMade.has(id))) continue;
    found.push(entry);
    for (const id of createdBy(entry)) neverMade.add(id);
  }
  return found;
}
