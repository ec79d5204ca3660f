import { randomUUID } from 'node:crypto';
import { toInstant, type Instant } from '@hqms/domain/calendar';
import { Refusal } from '@hqms/domain/errors';
import type { Tokens } from '@hqms/domain/people';
import type { Id } from '@hqms/domain/records';
import type { Db } from '../db/open';
import { prepared } from '../db/prepared';
import { sha256 } from '../files/digest';
import { nowOf, type Caller, type Services } from '../records/context';
import { organisationTable } from '../records/members';
import { decode } from '../records/table';
import { newToken } from './secrets';

const MINUTE = 60_000;
const ACCESS_LIFE = 15 * MINUTE;
const IDLE_LIFE = 12 * 60 * MINUTE;
const SESSION_LIFE = 7 * 24 * 60 * MINUTE;

const shifted = (instant: Instant, ms: number): Instant => toInstant(Date.parse(instant) + ms);

interface PairInSession {
  sessionId: Id;
  accessHash: string;
  parent: string | null;
  currentPair: string;
  startedAt: Instant;
  usedAt: Instant;
}

const isAlive = ({ startedAt, usedAt }: PairInSession, now: Instant): boolean =>
  Date.parse(now) < Math.min(Date.parse(startedAt) + SESSION_LIFE, Date.parse(usedAt) + IDLE_LIFE);

/** A pair stays good until one made from it is first used, so a lost reply to a refresh signs nobody out. */
async function takeIntoUse(
  db: Db,
  { sessionId, accessHash, parent, currentPair }: PairInSession,
): Promise<boolean> {
  if (currentPair === accessHash) return true;
  if (currentPair !== parent) return false;
  const advance = db.updateTable('sessions').set({ currentPair: accessHash }).where('id', '=', sessionId);
  const { numUpdatedRows } = await advance
    .where('currentPair', 'in', [parent, accessHash])
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function issuePair(
  db: Db,
  sessionId: Id,
  parent: string | null,
  accessToken: string,
  now: Instant,
): Promise<Tokens> {
  const refreshToken = newToken();
  const hashes = { accessHash: sha256(accessToken), refreshHash: sha256(refreshToken) };
  await db
    .insertInto('tokenPairs')
    .values({ ...hashes, sessionId, parent, expiresAt: shifted(now, ACCESS_LIFE) })
    .execute();
  return { accessToken, refreshToken };
}

export async function startSession(db: Db, accountId: Id, now: Instant): Promise<Tokens> {
  const [id, accessToken] = [randomUUID(), newToken()];
  await db
    .insertInto('sessions')
    .values({ id, accountId, currentPair: sha256(accessToken), startedAt: now, usedAt: now })
    .execute();
  return issuePair(db, id, null, accessToken, now);
}

export async function endSession(db: Db, id: Id): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
  const now = nowOf(services);
  const tokens = await services.db.transaction().execute(async (db) => {
    const pair = await db
      .selectFrom('tokenPairs')
      .innerJoin('sessions', 'sessions.id', 'tokenPairs.sessionId')
      .select(['sessionId', 'accessHash', 'parent', 'currentPair', 'startedAt', 'usedAt'])
      .where('refreshHash', '=', sha256(refreshToken))
      .executeTakeFirst();
    if (!pair) return undefined;
    if (isAlive(pair, now) && (await takeIntoUse(db, pair)))
      return issuePair(db, pair.sessionId, pair.accessHash, newToken(), now);
    // A spent token that comes back may have been stolen.
    await endSession(db, pair.sessionId);
    return undefined;
  });
  if (!tokens) throw new Refusal('signInRequired');
  return tokens;
}

const selectCaller = prepared((db, accessHash: string) =>
  db
    .selectFrom('tokenPairs as p')
    .innerJoin('sessions as s', 's.id', 'p.sessionId')
    .innerJoin('accounts as a', 'a.id', 's.accountId')
    .leftJoin('users as u', 'u.id', 'a.id')
    .leftJoin('organisations as o', 'o.id', 'u.orgId')
    .selectAll('o')
    .select(['p.sessionId', 'p.accessHash', 'p.parent', 'p.expiresAt'])
    .select(['s.currentPair', 's.startedAt', 's.usedAt', 's.accountId'])
    .select(['a.identity', 'u.role', 'u.departmentIds', 'u.active'])
    .select(({ fn }) => fn.coalesce('u.displayName', 'a.displayName').as('displayName'))
    .where('p.accessHash', '=', accessHash),
);

/** Who holds this access token. Polling in the background does not keep a sign-in alive. */
export async function authenticate(
  services: Services,
  accessToken: string,
  isBackground: boolean,
): Promise<Caller> {
  const { db } = services;
  const now = nowOf(services);
  const [row] = (await selectCaller(db, sha256(accessToken))).rows;
  if (!row || row.expiresAt <= now || !isAlive(row, now) || !(await takeIntoUse(db, row)))
    throw new Refusal('signInRequired');

  const { sessionId, accountId, identity, displayName, role } = row;
  if (!isBackground && Date.parse(now) - Date.parse(row.usedAt) >= MINUTE) {
    await db.updateTable('sessions').set({ usedAt: now }).where('id', '=', sessionId).execute();
  }
  const account = { sessionId, accountId, identity, displayName };
  if (!role || !row.active) return { ...account, membership: null, organisation: null };
  const organisation = decode(organisationTable, row);
  const departmentIds = JSON.parse(row.departmentIds ?? '[]') as Id[];
  return {
    ...account,
    organisation,
    membership: { userId: accountId, orgId: organisation.id, role, departmentIds },
  };
}

export async function forgetEndedSessions(services: Services): Promise<void> {
  const cutOff = shifted(nowOf(services), -IDLE_LIFE);
  await services.db.deleteFrom('sessions').where('usedAt', '<', cutOff).execute();
  await services.db.deleteFrom('signInAttempts').where('lastAt', '<', cutOff).execute();
}
