import { localDay, toInstant, type Instant } from '@hqms/domain/calendar';
import type { Organisation } from '@hqms/domain/people';
import type { Id, Membership, Viewpoint } from '@hqms/domain/records';
import type { Db } from '../db/open';
import type { PhotoFolder } from '../files/photoFolder';
import type { JobPool } from './jobs';

export interface Services {
  db: Db;
  photos: PhotoFolder;
  jobs: JobPool;
  /** The only source of time. */
  clock: () => Date;
}

/** Whoever holds a valid access token. Without a membership they can only set up or sign out. */
export interface Caller {
  sessionId: Id;
  accountId: Id;
  identity: string;
  displayName: string;
  membership: Membership | null;
  organisation: Organisation | null;
}

/** A member's request. Inside a write, `db` is the transaction, and nothing may use `services.db`. */
export interface Reading extends Viewpoint {
  db: Db;
  services: Services;
  organisation: Organisation;
  now: Instant;
}

/** A member's request as a job has it: the worker has a database, but no services. */
export type Looking = Omit<Reading, 'services'> & { services?: Services };

export const nowOf = ({ clock }: Services): Instant => toInstant(clock());

export function readingFor(services: Services, actor: Membership, organisation: Organisation): Reading {
  const now = nowOf(services);
  const { timeZone } = organisation;
  return { db: services.db, services, actor, organisation, now, timeZone, today: localDay(now, timeZone) };
}
