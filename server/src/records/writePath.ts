import { isInstant, toInstant, type Instant } from '@hqms/domain/calendar';
import { Refusal, refuseField, requireAllowed } from '@hqms/domain/errors';
import type { Id, Membership } from '@hqms/domain/records';
import { field } from '@hqms/domain/validation';
import type { AnyObjectSchema, InferType } from 'yup';
import type { Db } from '../db/open';
import { prepared } from '../db/prepared';
import { sha256 } from '../files/digest';
import type { Reading } from './context';
import { requireMembership } from './members';
import { bodyOf, idOf, memberOf, type Call, type Route } from './route';
import { Write } from './write';

/** What a write did. The receipt is stored under the idempotency key, so it holds ids and numbers only. */
export interface Outcome<Receipt> {
  reply: unknown;
  receipt: Receipt;
}

export interface Steps<Receipt> {
  act: (write: Write) => Promise<Outcome<Receipt>>;
  /** The reply to a request that was sent again, from the records as the user may see them today. */
  replay: (reading: Reading, receipt: Receipt) => Promise<unknown>;
  /** What the request says, when that is not its JSON body. */
  content?: unknown;
}

function header(
  call: Call,
  name: string,
  isValid: (value: string) => boolean,
  code: 'notAnId' | 'notAnInstant',
): string | undefined {
  const value = call.request.headers[name.toLowerCase()];
  if (value === undefined || (typeof value === 'string' && isValid(value))) return value;
  return refuseField(name, code);
}

function occurredAtOf(call: Call): Instant | undefined {
  const given = header(call, 'Occurred-At', isInstant, 'notAnInstant');
  return given && toInstant(given);
}

const insertKey = prepared((db, userId: Id, key: Id, requestHash: string) =>
  db
    .insertInto('idempotencyKeys')
    .values({ userId, key, requestHash, receipt: '' })
    .onConflict((conflict) => conflict.doNothing()),
);

const keepReceipt = prepared((db, userId: Id, key: Id, receipt: string) =>
  db.updateTable('idempotencyKeys').set({ receipt }).where('userId', '=', userId).where('key', '=', key),
);

/**
 * Claims the key, or returns the receipt that it already has. Claiming by insert makes a concurrent
 * twin wait for this transaction, and a refusal rolls the claim back.
 */
async function claimKey(db: Db, userId: Id, key: Id, requestHash: string): Promise<string | undefined> {
  if ((await insertKey(db, userId, key, requestHash)).numAffectedRows) return undefined;
  const known = db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('userId', '=', userId)
    .where('key', '=', key);
  const earlier = await known.executeTakeFirstOrThrow();
  if (earlier.requestHash !== requestHash) throw new Refusal('keyReused');
  return earlier.receipt;
}

/** The one write path: one transaction, the user afresh, and at most one effect for each key. */
export function runWrite<Receipt>(call: Call, { act, replay, content }: Steps<Receipt>): Promise<unknown> {
  const { services, request } = call;
  const { actor, organisation } = memberOf(call);
  const { userId } = actor;
  const key = header(call, 'Idempotency-Key', field.isId, 'notAnId');
  const occurredAt = occurredAtOf(call);

  return services.db.transaction().execute(async (db) => {
    const write = new Write(db, services, organisation, await requireMembership(db, userId), occurredAt);
    if (key === undefined) return (await act(write)).reply;

    const requestHash = sha256(JSON.stringify([request.method, request.url, content ?? request.body]));
    const earlier = await claimKey(db, userId, key, requestHash);
    if (earlier !== undefined) return replay(write, JSON.parse(earlier) as Receipt);
    const { reply, receipt } = await act(write);
    await keepReceipt(db, userId, key, JSON.stringify(receipt));
    return reply;
  });
}

interface WriteRoute<Body extends AnyObjectSchema, Receipt> extends Pick<
  Route,
  'path' | 'summary' | 'status'
> {
  allowed: (actor: Membership) => boolean;
  body: Body;
  act: (write: Write, input: { id: Id; body: InferType<Body> }) => Promise<Outcome<Receipt>>;
  replay: Steps<Receipt>['replay'];
}

/** A POST that is not one record's create or change, such as planning a programme. */
export function writeRoute<Body extends AnyObjectSchema, Receipt>(route: WriteRoute<Body, Receipt>): Route {
  const { allowed, act, replay, ...described } = route;
  return {
    ...described,
    method: 'POST',
    handle: (call) =>
      runWrite(call, {
        replay,
        act: (write) => {
          requireAllowed(allowed(write.actor));
          return act(write, {
            id: route.path.includes(':id') ? idOf(call) : '',
            body: bodyOf(call, route.body),
          });
        },
      }),
  };
}
