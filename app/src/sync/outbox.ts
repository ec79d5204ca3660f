import type { Id } from '@hqms/domain/records';
import { entriesOf, entryAt, linkSlice, queueSlice, type AppStore, type QueueEntry } from '../redux';
import type { Journal } from './journal';
import { QUEUE_FORMAT } from './layout';
import type { Records } from './records';
import { Schedule } from './schedule';
import { QUEUE, queueTopic, STOPPAGES, type Topics } from './topics';

interface StoredEntry {
  format: number;
  entry: QueueEntry;
}

const readEntry = ({ format, entry }: StoredEntry): QueueEntry[] => (format === QUEUE_FORMAT ? [entry] : []);

const bySeq = (a: QueueEntry, b: QueueEntry): number => a.seq - b.seq;

/** The queue: on disk, in the store, and laid over the records. A change joins it once it is on disk. */
export class Outbox {
  private schedule = new Schedule([]);
  private lastSeq = 0;
  private previewed = 0;
  private readonly seqsAbout = new Map<Id, Set<number>>();

  constructor(
    private readonly store: AppStore,
    private readonly journal: Journal,
    private readonly prefix: string,
    private readonly records: Records,
    private readonly topics: Topics,
  ) {}

  async load(): Promise<void> {
    const rows = await this.journal.load<StoredEntry>(this.prefix);
    const entries = rows.flatMap(([, row]) => readEntry(row)).sort(bySeq);
    this.lastSeq = rows.reduce((last, [seq]) => Math.max(last, Number(seq)), 0);
    this.store.dispatch(queueSlice.actions.loaded(entries));
    this.store.dispatch(linkSlice.actions.changed({ unreadable: rows.length - entries.length }));
    for (const entry of entries) this.show(entry);
    this.schedule = new Schedule(entries);
  }

  get entries(): QueueEntry[] {
    return entriesOf(this.store.getState().queue);
  }

  /** The entry to send now, or the conflict that stops the queue. */
  get next(): QueueEntry | undefined {
    const seq = this.schedule.next;
    return seq === undefined ? undefined : this.at(seq);
  }

  get stored(): number {
    return this.store.getState().queue.count;
  }

  /** The changes that show but have not reached the server, those still on their way to the disk included. */
  get unsent(): number {
    return this.stored + this.previewed;
  }

  get stopped(): readonly QueueEntry[] {
    return this.schedule.stopped;
  }

  at(seq: number): QueueEntry | undefined {
    return entryAt(this.store.getState().queue, seq);
  }

  isHeld(entry: QueueEntry): boolean {
    return this.schedule.isHeld(entry.seq);
  }

  countAbout(id: Id): number {
    return this.seqsAbout.get(id)?.size ?? 0;
  }

  /** The entries for a record and its parts, in order. */
  about(id: Id): QueueEntry[] {
    return [...(this.seqsAbout.get(id) ?? [])].sort((a, b) => a - b).flatMap((seq) => this.at(seq) ?? []);
  }

  /** The parked entries for exactly this record. */
  parkedOn(id: Id): QueueEntry[] {
    return this.stopped.filter((entry) => entry.state === 'parked' && entry.target.id === id);
  }

  nextSeq(): number {
    return ++this.lastSeq;
  }

  /** With `preview`, the records show the entries while they are being written. A failed write takes that back. */
  async append(entries: readonly QueueEntry[], { preview = false } = {}): Promise<void> {
    const stored = this.journal.commit(entries.map((entry) => this.rowOf(entry)));
    if (preview) {
      for (const entry of entries) this.records.lay(entry);
      this.setPreviewed(entries.length);
    }
    try {
      await stored;
    } catch (error) {
      if (preview) for (const entry of entries) this.records.lift(entry);
      throw error;
    } finally {
      this.setPreviewed(0);
    }
    for (const entry of entries) {
      if (!preview) this.records.lay(entry);
      this.index(entry);
      this.schedule.append(entry);
      this.store.dispatch(queueSlice.actions.saved(entry));
    }
  }

  /** Saves and removes entries anywhere in the queue, all or none. */
  async revise(saved: readonly QueueEntry[], removed: readonly QueueEntry[] = []): Promise<void> {
    await this.journal.commit([
      ...saved.map((entry) => this.rowOf(entry)),
      ...removed.map(({ seq }) => [this.prefix + seq, null] as const),
    ]);
    const replaced = new Set([...saved, ...removed].map(({ seq }) => seq));
    for (const seq of replaced) this.hide(seq);
    for (const entry of saved) this.show(entry);
    // Before the store moves, since whoever listens to it asks what to send next.
    const entries = [...this.entries.filter(({ seq }) => !replaced.has(seq)), ...saved].sort(bySeq);
    this.schedule = new Schedule(entries);
    for (const { seq } of removed) this.store.dispatch(queueSlice.actions.removed(seq));
    for (const entry of saved) this.store.dispatch(queueSlice.actions.saved(entry));
    this.topics.touch(STOPPAGES);
  }

  /** Its row goes with the journal's next flush, together with the reply. Until then a restart only resends it. */
  acknowledge({ seq }: QueueEntry): void {
    this.journal.stage(this.prefix + seq, null);
    this.hide(seq);
    this.schedule.sent(seq);
    this.store.dispatch(queueSlice.actions.removed(seq));
  }

  private rowOf(entry: QueueEntry): [string, StoredEntry] {
    return [this.prefix + entry.seq, { format: QUEUE_FORMAT, entry }];
  }

  private setPreviewed(count: number): void {
    this.previewed = count;
    this.topics.touch(QUEUE);
  }

  private show(entry: QueueEntry): void {
    this.records.lay(entry);
    this.index(entry);
  }

  private index(entry: QueueEntry): void {
    this.topics.touch(QUEUE);
    for (const id of [entry.target.id, ...entry.parents]) {
      this.seqsAbout.set(id, (this.seqsAbout.get(id) ?? new Set<number>()).add(entry.seq));
      this.topics.touch(queueTopic(id));
    }
  }

  private hide(seq: number): void {
    const entry = this.at(seq);
    if (!entry) return;
    this.records.lift(entry);
    this.topics.touch(QUEUE);
    for (const id of [entry.target.id, ...entry.parents]) {
      this.seqsAbout.get(id)?.delete(seq);
      if (this.countAbout(id) === 0) this.seqsAbout.delete(id);
      this.topics.touch(queueTopic(id));
    }
  }
}
