import type { Instant } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';
import type { ApiClient } from '../api';
import type { Cache } from './cache';
import type { Chains } from './chains';
import type { Journal } from './journal';
import type { Outbox } from './outbox';
import type { Photos } from './photos';
import type { Records } from './records';
import type { Topics } from './topics';
import type { InTurn } from './turns';

/** What sending, queueing and deciding all work on. */
export interface Parts {
  userId: Id;
  client: ApiClient;
  journal: Journal;
  topics: Topics;
  records: Records;
  cache: Cache;
  outbox: Outbox;
  chains: Chains;
  photos: Photos;
  /** Whatever changes the queue takes its turn here, so that each sees the result of the one before. */
  inTurn: InTurn;
  newId: () => Id;
  now: () => Instant;
}
