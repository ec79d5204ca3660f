import { ENTITY_PATHS, type Entity } from '@hqms/domain/entities';
import { Refusal, statusOf } from '@hqms/domain/errors';
import { LIMITS, type Id, type Page, type Stored } from '@hqms/domain/records';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import { isRefusal } from '../api';
import type { Tick } from './cache';
import type { Parts } from './parts';
import { readTopic } from './topics';

/** What a read left in the query cache. Records are kept once, beside it, so a list holds only ids. */
export interface Answer<T> {
  value: T;
  askedAt: Tick;
}

interface StoredRead {
  key: QueryKey;
  data: unknown;
  at: number;
}

export interface ReadOptions<T> {
  queryKey: QueryKey;
  queryFn: () => Promise<Answer<T>>;
}

const FRESH_MS = 2000;

export const pathOf = (entity: Entity, id: Id): string =>
  entity === 'organisation' ? ENTITY_PATHS[entity] : `${ENTITY_PATHS[entity]}/${encodeURIComponent(id)}`;

/** Searches and log entries may hold a patient reference, which never goes into the stored cache. */
function mayBeStored({ key, data }: StoredRead): boolean {
  const [kind, , query] = key as [string, string, { q?: string } | undefined];
  return kind !== 'record' && !query?.q && !JSON.stringify(data).includes('"patientRef"');
}

/** Every GET, through react-query, with its answers kept on disk. */
export class Reads {
  readonly queries = new QueryClient({
    // Whether we are online is for our own requests to find out, and the poll is what retries.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, staleTime: FRESH_MS },
    },
  });
  /** True when a read has failed for a passing reason since the last refresh began. */
  missed = false;
  private unattended = 0;

  constructor(
    private readonly parts: Parts,
    private readonly prefix: string,
  ) {}

  async load(): Promise<void> {
    const { journal, topics } = this.parts;
    for (const [, { key, data, at }] of await journal.load<StoredRead>(this.prefix)) {
      this.queries.setQueryData(key, data, { updatedAt: at - FRESH_MS });
    }
    this.queries.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      topics.touch(readTopic(event.query.queryHash));
      if (event.action.type !== 'success') return;
      const { queryKey, state } = event.query as {
        queryKey: QueryKey;
        state: { data: unknown; dataUpdatedAt: number };
      };
      const read: StoredRead = { key: queryKey, data: state.data, at: state.dataUpdatedAt };
      if (mayBeStored(read)) journal.stage(this.prefix + hashKey(queryKey), read);
      void journal.flush();
    });
  }

  /** Any GET whose reply is not a record. */
  of<T>(path: string, query: object = {}): ReadOptions<T> {
    return { queryKey: ['get', path, query], queryFn: () => this.ask<T>(path, query) };
  }

  record(entity: Entity, id: Id): ReadOptions<null> {
    return { queryKey: ['record', entity, id], queryFn: () => this.fetchRecord(entity, id) };
  }

  /** All pages of a list. `isExpected` tells which held records it should name: any that it lacks is read again. */
  whole(
    entity: Entity,
    path: string,
    query: object,
    isExpected?: (record: Stored) => boolean,
  ): ReadOptions<Id[]> {
    const queryFn = async (): Promise<Answer<Id[]>> => {
      const askedAt = this.parts.cache.tick();
      const ids = new Set<Id>();
      let cursor: string | null | undefined;
      do {
        const { value } = await this.fetchPage(entity, path, { ...query, cursor, limit: LIMITS.pageMax });
        for (const id of value.items) ids.add(id);
        cursor = value.nextCursor;
      } while (cursor);

      for (const id of this.parts.records.ids(entity)) {
        const held = this.parts.records.said(entity, id);
        if (held && !ids.has(id) && isExpected?.(held)) await this.recheck(entity, id);
      }
      return { value: [...ids], askedAt };
    };
    return { queryKey: ['whole', path, query], queryFn };
  }

  async fetchPage(entity: Entity, path: string, query: object): Promise<Answer<Page<Id>>> {
    const { value, askedAt } = await this.ask<Page<Stored>>(path, query);
    for (const record of value.items) this.parts.cache.absorb(entity, record, askedAt);
    return { value: { items: value.items.map(({ id }) => id), nextCursor: value.nextCursor }, askedAt };
  }

  async fetchRecord(entity: Entity, id: Id): Promise<Answer<null>> {
    const { cache, records, journal } = this.parts;
    const askedAt = cache.tick();
    // The server cannot know a record whose creation is still waiting.
    const isUnsent = !records.said(entity, id) && records.get(entity, id);
    try {
      if (!isUnsent) cache.absorb(entity, (await this.ask<Stored>(pathOf(entity, id))).value, askedAt);
      return { value: null, askedAt };
    } catch (error) {
      if (isRefusal(error, 'notFound', 'forbidden')) cache.evict(entity, id, askedAt);
      throw error;
    } finally {
      void journal.flush();
    }
  }

  /** Reads a record again, content with learning that it is gone. */
  async recheck(entity: Entity, id: Id): Promise<void> {
    await this.fetchRecord(entity, id).catch((error: unknown) => {
      if (!isRefusal(error, 'notFound', 'forbidden')) throw error;
    });
  }

  /** Reads again whatever is on screen. The rest is read when it is next shown. */
  async refresh(): Promise<void> {
    this.missed = false;
    // A read that is under way may have been answered before the change that calls for this.
    await this.queries.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    await this.queries.invalidateQueries();
  }

  /** Runs reads that nobody asked for, which must not keep an abandoned tablet signed in. */
  async inBackground<T>(job: () => Promise<T>): Promise<T> {
    this.unattended += 1;
    try {
      return await job();
    } finally {
      this.unattended -= 1;
    }
  }

  forget(): void {
    for (const { queryHash } of this.queries.getQueryCache().getAll()) {
      this.parts.journal.stage(this.prefix + queryHash, null);
    }
    void this.queries.resetQueries();
  }

  async ask<T>(path: string, query?: object): Promise<Answer<T>> {
    const askedAt = this.parts.cache.tick();
    const headers = this.unattended > 0 ? { Background: 'true' } : undefined;
    try {
      return { value: await this.parts.client.request<T>({ method: 'GET', path, query, headers }), askedAt };
    } catch (error) {
      if (!(error instanceof Refusal) || statusOf(error.code) >= 429) this.missed = true;
      throw error;
    }
  }
}
