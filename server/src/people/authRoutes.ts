import { refreshSchema, signInSchema, type Me, type Pulse, type Session } from '@hqms/domain/people';
import { sql } from 'kysely';
import type { Db } from '../db/open';
import type { Caller } from '../records/context';
import { findOrganisation } from '../records/members';
import { bodyOf, callerOf, readRoute, type Route } from '../records/route';
import { authenticate, endSession, refreshSession } from './sessions';
import { signIn } from './signIn';

async function describe(db: Db, { membership, organisation, identity, displayName }: Caller): Promise<Me> {
  const needsSetup = !membership && !(await findOrganisation(db));
  return { membership, needsSetup, identity, displayName, organisation };
}

// PostgreSQL can commit log entries out of order, so the newest number alone could miss one.
const PULSE = sql<{ databaseId: string; newest: number | null; recent: number }>`
  select (select value from settings where name = 'databaseId') as "databaseId", max(seq) as newest, count(*) as recent
  from "auditLogs" where seq > (select max(seq) - 1000 from "auditLogs")`;

export const authRoutes: Route[] = [
  {
    method: 'POST',
    path: '/auth/session',
    summary: 'Sign in. A one-time `code` sets the password.',
    access: 'public',
    body: signInSchema,
    handle: async (call): Promise<Session> => {
      const { services } = call;
      const tokens = await signIn(services, bodyOf(call, signInSchema));
      return {
        ...tokens,
        ...(await describe(services.db, await authenticate(services, tokens.accessToken, false))),
      };
    },
  },
  {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens.',
    access: 'public',
    body: refreshSchema,
    handle: (call) => refreshSession(call.services, bodyOf(call, refreshSchema).refreshToken),
  },
  {
    method: 'DELETE',
    path: '/auth/session',
    summary: 'Sign out.',
    access: 'account',
    status: 204,
    handle: (call) => endSession(call.services.db, callerOf(call).sessionId),
  },
  {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their membership.',
    access: 'account',
    handle: (call) => describe(call.services.db, callerOf(call)),
  },
  readRoute({
    path: '/pulse',
    summary: 'A light poll: `cursor` differs whenever any record has changed.',
    read: async ({ db, now, actor }): Promise<Pulse> => {
      const [row] = (await PULSE.execute(db)).rows;
      return {
        databaseId: row?.databaseId ?? '',
        cursor: `${row?.newest}.${row?.recent}`,
        now,
        membership: actor,
      };
    },
  }),
];
