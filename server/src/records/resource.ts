import { ENTITY_PATHS, type Entity } from '@hqms/domain/entities';
import { Refusal, requireAllowed } from '@hqms/domain/errors';
import type { Id, Membership, Stored } from '@hqms/domain/records';
import type { AnyObjectSchema, InferType } from 'yup';
import type { Reading } from './context';
import { bodyOf, idOf, readRoute, type Call, type Route } from './route';
import { findReadable, findRecord, forReader, type Table } from './table';
import type { Write } from './write';
import { runWrite, type Outcome } from './writePath';

/** A table as the API serves it. */
export interface Resource<T extends Stored> {
  table: Table<T>;
  /** Adds what one record is served with, such as an audit's items. */
  detail?: (reading: Reading, record: T) => Promise<T>;
}

export interface RecordReceipt {
  id: Id;
  version: number;
}

export async function present<T extends Stored>(
  reading: Reading,
  { table, detail }: Resource<T>,
  record: T,
): Promise<object> {
  const isDetailed = detail && table.mayRead(reading.actor, record);
  return forReader(reading.actor, table, isDetailed ? await detail(reading, record) : record);
}

export async function outcomeOf<T extends Stored>(
  write: Write,
  resource: Resource<T>,
  record: T,
): Promise<Outcome<RecordReceipt>> {
  return {
    reply: await present(write, resource, record),
    receipt: { id: record.id, version: record.version },
  };
}

/** Today's record under the version that the write made, so that a device chains only through its own changes. */
export const replayOf =
  <T extends Stored>(resource: Resource<T>) =>
  async (reading: Reading, receipt: RecordReceipt): Promise<object> => {
    const record = await findRecord(reading.db, resource.table, receipt.id);
    return { ...(record && (await present(reading, resource, record))), ...receipt };
  };

export async function requireVersion<T extends Stored>(
  write: Write,
  resource: Resource<T>,
  record: T,
  version: number,
): Promise<void> {
  if (record.version === version) return;
  throw new Refusal('versionMismatch', { current: await present(write, resource, record) });
}

export function getRoute<T extends Stored>(
  resource: Resource<T>,
  allowed?: (actor: Membership) => boolean,
): Route {
  return readRoute({
    path: `${ENTITY_PATHS[resource.table.entity]}/:id`,
    summary: 'Read one record.',
    allowed,
    read: async (reading, { id }) =>
      present(reading, resource, await findReadable(reading, resource.table, id)),
  });
}

interface Creation<T extends Stored, Body extends AnyObjectSchema> {
  summary: string;
  body: Body;
  /** Checked before the body is. What depends on the body is for `create` to check. */
  allowed: (actor: Membership) => boolean;
  /** Applies the domain rule, stores the record and resolves with it. */
  create: (write: Write, body: InferType<Body>) => Promise<T>;
}

/** History goes by id alone, so a device may not give a new record the id of one of another kind. */
async function requireUnusedId({ db }: Write, id: Id | undefined, entity: Entity): Promise<void> {
  if (id === undefined) return;
  const entries = db.selectFrom('auditLogs').select('seq').where('entityId', '=', id);
  if (await entries.where('entity', '<>', entity).limit(1).executeTakeFirst()) throw new Refusal('duplicate');
}

export function createRoute<T extends Stored, Body extends AnyObjectSchema>(
  resource: Resource<T>,
  { summary, body, allowed, create }: Creation<T, Body>,
): Route {
  return {
    method: 'POST',
    path: ENTITY_PATHS[resource.table.entity],
    summary,
    status: 201,
    body,
    handle: (call) =>
      runWrite(call, {
        replay: replayOf(resource),
        act: async (write) => {
          requireAllowed(allowed(write.actor));
          const input = bodyOf(call, body);
          await requireUnusedId(write, (input as { id?: Id }).id, resource.table.entity);
          return outcomeOf(write, resource, await create(write, input));
        },
      }),
  };
}

export interface Change<T extends Stored, Body extends AnyObjectSchema> {
  /** `POST /things/:id/VERB`. Without one, this is the record's PATCH. */
  verb?: string;
  summary: string;
  /** Carries `version`. */
  body: Body;
  /** A PATCH is checked against the record as it is and as it would become. */
  allowed: (actor: Membership, record: T) => boolean;
  /** True when the record is already what the verb would make it. The reply is then 200, whatever the version. */
  alreadyDone?: (record: T) => boolean;
  /** Applies the domain rule, stores the result with `save` and resolves with it. */
  apply: (write: Write, record: T, body: InferType<Body>, save: (next: T) => Promise<T>) => Promise<T>;
  /** For a record whose path has no `:id`. */
  at?: { path: string; id: (write: Write) => Id };
}

export function changeRoute<T extends Stored, Body extends AnyObjectSchema>(
  resource: Resource<T>,
  change: Change<T, Body>,
): Route {
  const { table } = resource;
  const { verb, allowed, at } = change;

  async function act(write: Write, call: Call): Promise<Outcome<RecordReceipt>> {
    const record = await write.lock(table, at ? at.id(write) : idOf(call));
    requireAllowed(table.mayRead(write.actor, record) && allowed(write.actor, record));
    const body = bodyOf(call, change.body) as { version: number; reason?: string };
    if (!verb) requireAllowed(allowed(write.actor, { ...record, ...body }));
    if (change.alreadyDone?.(record)) return outcomeOf(write, resource, record);
    await requireVersion(write, resource, record, body.version);
    write.notBefore(record.changedAt);
    const save = (next: T): Promise<T> =>
      write.update(table, record, next, { action: verb, reason: body.reason });
    return outcomeOf(write, resource, await change.apply(write, record, body, save));
  }

  return {
    method: verb ? 'POST' : 'PATCH',
    path: at?.path ?? `${ENTITY_PATHS[table.entity]}/:id${verb ? `/${verb}` : ''}`,
    summary: change.summary,
    body: change.body,
    handle: (call) => runWrite(call, { replay: replayOf(resource), act: (write) => act(write, call) }),
  };
}
