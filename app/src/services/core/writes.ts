import { ENTITY_PATHS, forDeviceStorage } from '@hqms/domain/entities';
import { changedFields, type Id, type Occasion, type Stored } from '@hqms/domain/records';
import type { ParseKeys } from 'i18next';
import { Failure } from '../../api';
import type { Change, Effect, Values } from '../../redux';
import { parentsOf, pathOf, type Workspace, type WriteOptions } from '../../sync';
import type { Kind } from './resource';

/** A change in words, as the list of pending changes shows it. */
export interface Label {
  key: ParseKeys;
  params?: Record<string, string | number>;
}

export interface RuleOccasion extends Occasion {
  /** Shows another record that the server will make or change along with this one. */
  also: <T extends Stored>(kind: Kind<T>, record: T) => void;
}

/** The record as the user saw it when they began. */
export type Seen = Pick<Stored, 'id' | 'version'>;

interface Described {
  label: Label;
  /** Other records whose waiting changes must arrive before this one. */
  after?: Id[];
}

export interface CreateWrite<T> extends Described {
  /** The record's id is added. A function sees the rule's result, to send ids that the rule made. */
  body: Values | ((record: T) => Values);
  rule: (occasion: RuleOccasion) => T;
}

export interface EditWrite<T, V> extends Described {
  /** The form's values. Only those that differ from the record as it was opened are sent. */
  values: V;
  rule: (current: T, changes: Partial<V>, occasion: RuleOccasion) => T;
  /** Sent with the changes, such as a reason. It may replace them. */
  extra?: Values | ((next: T) => Values);
}

export interface VerbWrite<T> extends Described {
  body?: Values;
  rule: (current: T, occasion: RuleOccasion) => T;
  /** False when the user must see a changed record again. Verify, approve and close are always so. */
  keepMine?: false | Values;
  survivesTakeTheirs?: boolean;
}

export interface RemoveWrite<T> extends Described {
  rule?: (current: T, occasion: RuleOccasion) => void;
}

const SIGN_OFFS = ['verify', 'approve', 'close'];

const defined = (values: Values): Values =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

/** Describes changes that are stored together or not at all. Each rule sees the records as they were before. */
export class Batch {
  constructor(
    private readonly workspace: Workspace,
    readonly changes: Change[],
    readonly occasion: Occasion,
  ) {}

  current<T extends Stored>({ entity }: Kind<T>, id: Id): T {
    const record = this.workspace.records.get<T>(entity, id);
    if (!record) throw new Failure('notOnDevice');
    return record;
  }

  create<T extends Stored>(kind: Kind<T>, write: CreateWrite<T>): T {
    const [record, others] = this.run(write.rule);
    const body = { ...(typeof write.body === 'function' ? write.body(record) : write.body), id: record.id };
    const effects = [this.effectOf(kind, record), ...others];
    const path = ENTITY_PATHS[kind.entity];
    this.push(kind, record, write, { kind: 'create', method: 'POST', path, body, version: null, effects });
    return record;
  }

  edit<T extends Stored, V extends object>(kind: Kind<T>, opened: Seen, write: EditWrite<T, V>): T {
    const current = this.current(kind, opened.id);
    const changes = changedFields<V>(opened as object, write.values);
    if (Object.keys(changes).length === 0) return current;

    const [next, others] = this.run((occasion) => write.rule(current, changes, occasion));
    // A field that a colleague has since set alike is still this user's change.
    const fields = Object.keys({ ...changes, ...changedFields(current, next) }).filter(
      (field) => field in next,
    );
    this.push(kind, current, write, {
      kind: 'edit',
      method: 'PATCH',
      path: pathOf(kind.entity, opened.id),
      body: { ...changes, ...(typeof write.extra === 'function' ? write.extra(next) : write.extra) },
      version: opened.version,
      effects: [{ kind: 'set', entity: kind.entity, id: next.id, values: pick(next, fields) }, ...others],
      before: forDeviceStorage(kind.entity, pick({ ...current, ...opened }, fields)),
    });
    return next;
  }

  verb<T extends Stored>(kind: Kind<T>, seen: Seen, verb: string, write: VerbWrite<T>): T {
    const current = this.current(kind, seen.id);
    const [next, others] = this.run((occasion) => write.rule(current, occasion));
    this.push(kind, current, write, {
      kind: 'verb',
      method: 'POST',
      path: `${pathOf(kind.entity, seen.id)}/${verb}`,
      body: write.body ?? {},
      version: seen.version,
      effects: [this.effectOf(kind, next), ...others],
      before: pick(current, Object.keys(changedFields(current, next))),
      keepMine: write.keepMine === false || SIGN_OFFS.includes(verb) ? null : (write.keepMine ?? {}),
      survivesTakeTheirs: write.survivesTakeTheirs,
    });
    return next;
  }

  remove<T extends Stored>(kind: Kind<T>, seen: Seen, write: RemoveWrite<T>): void {
    const current = this.current(kind, seen.id);
    const [, others] = this.run((occasion) => write.rule?.(current, occasion));
    this.push(kind, current, write, {
      kind: 'remove',
      method: 'DELETE',
      path: pathOf(kind.entity, seen.id),
      body: {},
      version: seen.version,
      effects: [{ kind: 'remove', entity: kind.entity, id: seen.id }, ...others],
    });
  }

  private run<R>(rule: (occasion: RuleOccasion) => R): [R, Effect[]] {
    const others: Effect[] = [];
    const result = rule({
      ...this.occasion,
      also: (kind, record) => void others.push(this.effectOf(kind, record)),
    });
    return [result, others];
  }

  private effectOf<T extends Stored>({ entity }: Kind<T>, record: T): Effect {
    const current = this.workspace.records.get<T>(entity, record.id);
    const values = (current ? changedFields(current, record) : record) as Values;
    return { kind: current ? 'set' : 'create', entity, id: record.id, values };
  }

  private push(
    { entity }: Kind<Stored>,
    record: Stored,
    { label, after = [] }: Described,
    change: Pick<Change, 'kind' | 'method' | 'path' | 'body' | 'version' | 'effects'> & Partial<Change>,
  ): void {
    const target = { entity, id: record.id };
    const body = defined(change.body);
    this.changes.push({
      target,
      parents: parentsOf(record),
      label,
      after,
      before: {},
      keepMine: {},
      ...change,
      body,
    });
  }
}

const pick = (record: object, fields: string[]): Values =>
  Object.fromEntries(fields.map((field) => [field, (record as Values)[field]]));

/** Each resolves once the change is on disk, and rejects with the rule's `Refusal` or a `Failure`. */
export interface Writes {
  create: <T extends Stored>(kind: Kind<T>, write: CreateWrite<T>) => Promise<T>;
  edit: <T extends Stored, V extends object>(
    kind: Kind<T>,
    opened: NoInfer<T>,
    write: EditWrite<T, V>,
  ) => Promise<T>;
  verb: <T extends Stored>(kind: Kind<T>, seen: Seen, verb: string, write: VerbWrite<T>) => Promise<T>;
  remove: <T extends Stored>(kind: Kind<T>, seen: Seen, write: RemoveWrite<T>) => Promise<void>;
  together: <R>(describe: (batch: Batch) => R, options?: WriteOptions) => Promise<R>;
}

export function writesOf(workspace: Workspace): Writes {
  const together: Writes['together'] = (describe, options) =>
    workspace.write((changes, occasion) => describe(new Batch(workspace, changes, occasion)), options);
  return {
    together,
    create: (kind, write) => together((batch) => batch.create(kind, write)),
    edit: (kind, opened, write) => together((batch) => batch.edit(kind, opened, write)),
    verb: (kind, seen, verb, write) => together((batch) => batch.verb(kind, seen, verb, write)),
    remove: (kind, seen, write) => together((batch) => batch.remove(kind, seen, write)),
  };
}
