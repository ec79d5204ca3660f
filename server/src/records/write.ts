import { randomUUID } from 'node:crypto';
import { latest, localDay, toInstant, type Day, type Instant } from '@hqms/domain/calendar';
import { Refusal, refuseField } from '@hqms/domain/errors';
import type { Diff } from '@hqms/domain/history';
import type { Organisation } from '@hqms/domain/people';
import { changedFields, type Id, type Membership, type Setting, type Stored } from '@hqms/domain/records';
import { isDuplicate } from '../db/engines';
import type { Db } from '../db/open';
import type { Schema } from '../db/schema';
import { nowOf, type Services } from './context';
import { insertRows, lockRows, updateRow } from './rows';
import { anyTable, decode, encode, storedCopy, storedValues, type AnyRow, type Table } from './table';

export interface Note {
  /** What the log calls this change. `create` or `update` when left out. */
  action?: string;
  reason?: string | null;
  /** Columns that the record does not show. They are stored and logged beside its fields. */
  hidden?: { old?: AnyRow; new: AnyRow };
  /** Values that an update's log entry keeps, and no column. */
  logged?: AnyRow;
}

type LogRow = Omit<Schema['auditLogs'], 'seq'>;

/**
 * One transaction's changes. Every method that stores a record logs it, and this is the only code that
 * stores records. It is also the `Setting` (with an actor, the `Occasion`) that domain rules take.
 */
export class Write<Actor extends Membership | undefined = Membership> implements Setting {
  readonly orgId: Id;
  readonly timeZone: string;
  readonly weekend: number[];
  readonly now: Instant;
  readonly today: Day;
  readonly newId = randomUUID;
  at: Instant;
  private readonly held = new Map<string, Stored>();

  constructor(
    readonly db: Db,
    readonly services: Services,
    readonly organisation: Organisation,
    readonly actor: Actor,
    occurredAt?: Instant,
  ) {
    this.orgId = organisation.id;
    this.timeZone = organisation.timeZone;
    this.weekend = organisation.weekend;
    this.now = nowOf(services);
    this.today = localDay(this.now, this.timeZone);
    this.at = occurredAt !== undefined && occurredAt < this.now ? occurredAt : this.now;
    this.notBefore(organisation.createdAt);
  }

  /** A device's clock cannot put this change before an event that it follows. */
  notBefore(event: Instant): void {
    this.at = latest(this.at, event < this.now ? event : this.now);
  }

  /** The record, held until the transaction ends. Its parent is locked first, so writers never deadlock. */
  async lock<T extends Stored>(table: Table<T>, id: Id): Promise<T> {
    const known = this.held.get(table.name + id);
    if (known) return known as T;
    const { parent } = table;
    if (parent) await this.lockRow(parent.table, id, { table: table.name, key: parent.key });
    const record = await this.lockRow(table, id);
    if (!record) throw new Refusal('notFound');
    return record;
  }

  /** Like `lock`, for a record that the field at `path` names. */
  async lockNamed<T extends Stored>(table: Table<T>, id: Id, path: string): Promise<T> {
    return this.lock(table, id).catch((error: unknown) => {
      if (error instanceof Refusal) refuseField(path, 'unknownRecord');
      throw error;
    });
  }

  async insert<T extends Stored, R extends T>(table: Table<T>, record: R, note: Note = {}): Promise<R> {
    await this.insertMany(table, [record], note);
    return this.hold(table, record);
  }

  async insertMany<T extends Stored>(table: Table<T>, records: readonly T[], note: Note = {}): Promise<void> {
    await this.insertParts(table, records, note.hidden?.new);
    const diffOf = (record: T): Diff => ({
      new: { ...changedFields({}, storedCopy(table, record)), ...note.hidden?.new },
    });
    await this.storeLog(
      records.map((record) => this.logRow(table, record, { action: 'create', ...note }, diffOf(record))),
    );
  }

  /** Stores records that their parent's own log entry accounts for, such as the items of a started audit. */
  async insertParts<T extends Stored>(
    table: Table<T>,
    records: readonly T[],
    hidden?: AnyRow,
  ): Promise<void> {
    try {
      const rows = records.map((record) => ({ ...encode(table, record, record), ...hidden }));
      await insertRows(this.db, table.name, rows);
    } catch (error) {
      if (isDuplicate(error)) throw new Refusal('duplicate');
      throw error;
    }
  }

  /** Stores `after` as the next version. A change that changes nothing stores nothing. */
  async update<T extends Stored, R extends T>(
    table: Table<T>,
    before: T,
    after: R,
    note: Note = {},
  ): Promise<R> {
    const changes = storedValues(table, changedFields<T>(before, after));
    if (Object.keys(changes).length === 0 && !note.hidden && !note.action) return after;
    const stamp = {
      version: before.version + 1,
      changedAt: this.at,
      changedById: this.actor?.userId ?? null,
    };
    const stored = await this.store(table, before, { ...changes, ...stamp }, note.hidden?.new);
    const old = Object.fromEntries(Object.keys(changes).map((name) => [name, (before as AnyRow)[name]]));
    await this.log(table, stored, note, {
      old: { ...old, ...note.hidden?.old },
      new: { ...changes, ...note.hidden?.new, ...note.logged },
    });
    return { ...after, ...stored };
  }

  /** Stores what follows from another, logged change (counts, lists of photos), leaving the version alone. */
  touch<T extends Stored>(table: Table<T>, record: T, changes: Partial<T> = {}): Promise<T> {
    return this.store(table, record, changes);
  }

  /** The log keeps the values that the record had. */
  async remove<T extends Stored>(table: Table<T>, record: T, note: Note): Promise<void> {
    await anyTable(this.db).deleteFrom(table.name).where('id', '=', record.id).execute();
    this.held.delete(table.name + record.id);
    await this.log(table, record, note, { old: changedFields({}, storedCopy(table, record)) });
  }

  /** Logs an event on `record`. */
  log<T extends Stored>(table: Table<T>, record: T, note: Note, diff: Diff = {}): Promise<void> {
    return this.storeLog([this.logRow(table, record, note, diff)]);
  }

  private hold<T extends Stored, R extends T>(table: Table<T>, record: R): R {
    this.held.set(table.name + record.id, record);
    return record;
  }

  private async lockRow<T extends Stored>(
    table: Table<T>,
    id: Id,
    child?: { table: string; key: string },
  ): Promise<T | undefined> {
    const [row] = await lockRows(this.db, table.name, id, child);
    return row && this.hold(table, decode(table, row));
  }

  private async store<T extends Stored>(
    table: Table<T>,
    before: T,
    changes: object,
    hidden?: AnyRow,
  ): Promise<T> {
    // Devices tell two states of one version apart by `updatedAt`, so it always moves on.
    const updatedAt = this.now > before.updatedAt ? this.now : toInstant(Date.parse(before.updatedAt) + 1);
    const values = { ...changes, updatedAt } as Partial<T>;
    const stored = Object.assign(storedCopy(table, before), values);
    const row = Object.assign(encode(table, values, stored, before), hidden);
    await updateRow(this.db, table.name, before.id, row);
    return this.hold(table, stored);
  }

  private logRow<T extends Stored>(table: Table<T>, record: T, note: Note, diff: Diff): LogRow {
    const values = record as Record<string, Id | null | undefined> & T;
    return {
      id: randomUUID(),
      orgId: this.orgId,
      userId: this.actor?.userId ?? null,
      entity: table.entity,
      entityId: record.id,
      rootId: (table.parent && values[table.parent.key]) ?? record.id,
      departmentId: values.departmentId ?? null,
      action: note.action ?? 'update',
      reason: note.reason?.trim() || null,
      at: this.now,
      occurredAt: this.at,
      diff: JSON.stringify(diff),
    };
  }

  private storeLog(rows: LogRow[]): Promise<void> {
    return insertRows(this.db, 'auditLogs', rows);
  }
}

/** A write by a user, or by the server itself. */
export type AnyWrite = Write<Membership | undefined>;
