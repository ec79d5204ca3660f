import { Refusal } from '@hqms/domain/errors';
import type { Id, Stored } from '@hqms/domain/records';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Failure, isRefusal, isUnreachable } from '../../api';
import { childrenTopic, recordTopic } from '../../sync';
import { useDerived, useIsShown, useWorkspace } from './context';
import { composeCount, composeList, wholeRead } from './lists';
import type { Kind, Resource } from './resource';
import { useIsOnline, VIEWPOINT } from './session';

export interface ReadState {
  /** There is nothing to show yet. */
  loading: boolean;
  /** Why there is nothing to show: a `Refusal`, or a `Failure` when offline. Null while there is something. */
  error: Error | null;
  /** What shows is the device's copy. */
  offline: boolean;
  refetch: () => Promise<unknown>;
}

export interface Read<T> extends ReadState {
  data: T | undefined;
}

export interface ListRead<T> extends ReadState {
  items: T[];
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

export interface ListOptions {
  q?: string;
  enabled?: boolean;
}

interface Query {
  error: Error | null;
  isFetching: boolean;
  isPending: boolean;
  refetch: () => Promise<unknown>;
}

export function useReadState(query: Query, hasData: boolean, enabled: boolean): ReadState {
  const offline = !useIsOnline();
  const isMissing = enabled && !hasData;
  let error = isMissing ? query.error : null;
  if (isMissing && (error ? isUnreachable(error) : offline)) error = new Failure('notOnDevice');
  return { loading: isMissing && !error, error, offline, refetch: query.refetch };
}

/** A record that the device already holds. It makes no request, so every row of a long list may call it. */
export function useHeld<T extends Stored>({ entity }: Kind<T>, id: Id | null | undefined): T | undefined {
  return useDerived([recordTopic(entity, id ?? '')], ({ records }) => records.get<T>(entity, id ?? ''));
}

/** The held records that name `parentId` as their audit, source, document, version, equipment or program. */
export function useHeldChildren<T extends Stored>(
  { entity }: Kind<T>,
  parentId: Id | undefined,
): readonly T[] {
  return useDerived([childrenTopic(entity, parentId ?? '')], ({ records }) =>
    records.children<T>(entity, parentId ?? ''),
  );
}

/** `isWhole` tells a detail from a list's row, where the two differ. */
export function useRecord<T extends Stored>(
  kind: Kind<T>,
  id: Id | null | undefined,
  isWhole: (record: T) => boolean = () => true,
): Read<T> {
  const { reads } = useWorkspace();
  const enabled = Boolean(id);
  const query = useQuery(
    { ...reads.record(kind.entity, id ?? ''), enabled, subscribed: useIsShown() },
    reads.queries,
  );
  const held = useHeld(kind, id);
  const data = held && isWhole(held) ? held : undefined;
  const state = useReadState(query, data !== undefined, enabled);
  // Read, and gone since: its removal is waiting, or its parent no longer lists it.
  const isGone = state.loading && !query.isPending && !query.isFetching;
  return { ...state, data, ...(isGone && { loading: false, error: new Refusal('notFound') }) };
}

function useListState(query: Query & { data: unknown }, total: number, enabled: boolean): ReadState {
  const offline = !useIsOnline();
  const isDenied = isRefusal(query.error, 'forbidden');
  // Offline, what the device holds is the answer, even if that is nothing.
  return useReadState(query, !isDenied && (query.data !== undefined || total > 0 || offline), enabled);
}

/** A list, a page at a time, with waiting changes laid over it. */
export function useList<T extends Stored, F extends object>(
  resource: Resource<T, F>,
  filter: NoInfer<F>,
  options: ListOptions = {},
): ListRead<T> {
  const { reads } = useWorkspace();
  const { entity, path } = resource;
  const { enabled = true } = options;
  const q = options.q?.trim() || undefined;
  const params = { ...filter, q };
  const query = useInfiniteQuery(
    {
      queryKey: ['list', path, params],
      queryFn: ({ pageParam }) =>
        reads.fetchPage(entity, path, { ...params, cursor: pageParam || undefined }),
      initialPageParam: '',
      getNextPageParam: (page) => page.value.nextCursor,
      enabled,
      subscribed: useIsShown(),
    },
    reads.queries,
  );
  const offline = !useIsOnline();
  const pages = query.data?.pages;
  const items = useDerived(
    [entity, VIEWPOINT],
    (workspace) => (enabled ? composeList(workspace, resource, filter, { q, pages, offline }) : []),
    [hashKey([params]), pages, offline, enabled],
  );
  const { fetchNextPage, isFetchingNextPage } = query;
  const hasMore = query.hasNextPage && !offline;
  const loadMore = useCallback(() => {
    if (hasMore && !isFetchingNextPage) void fetchNextPage();
  }, [hasMore, isFetchingNextPage, fetchNextPage]);
  return {
    ...useListState(query, items.length, enabled),
    items,
    hasMore,
    loadingMore: isFetchingNextPage,
    loadMore,
  };
}

/** A whole list at once, for pick-lists and a record's children. */
export function useAll<T extends Stored, F extends object>(
  resource: Resource<T, F>,
  filter: NoInfer<F>,
  { enabled = true }: Pick<ListOptions, 'enabled'> = {},
): ReadState & { items: T[] } {
  const workspace = useWorkspace();
  const query = useQuery(
    { ...wholeRead(workspace, resource, filter), enabled, subscribed: useIsShown() },
    workspace.reads.queries,
  );
  const answer = query.data;
  const items = useDerived(
    [resource.entity, VIEWPOINT],
    () => {
      const pages = answer && [{ ...answer, value: { items: answer.value, nextCursor: null } }];
      return enabled ? composeList(workspace, resource, filter, { pages, offline: false }) : [];
    },
    [hashKey([filter]), answer, enabled],
  );
  return { ...useListState(query, items.length, enabled), items };
}

/** The length of that list, waiting changes included. Undefined until it is known. */
export function useCount<T extends Stored, F extends object>(
  resource: Resource<T, F>,
  filter: NoInfer<F>,
  options: ListOptions = {},
): number | undefined {
  const { reads } = useWorkspace();
  const { enabled = true } = options;
  const q = options.q?.trim() || undefined;
  const read = reads.of<{ count: number }>(`${resource.path}/count`, { ...filter, q });
  const answer = useQuery({ ...read, enabled, subscribed: useIsShown() }, reads.queries).data;
  const isKnown = (!useIsOnline() || answer !== undefined) && enabled;
  return useDerived(
    [resource.entity, VIEWPOINT],
    (workspace) => (isKnown ? composeCount(workspace, resource, filter, { q, answer }) : undefined),
    [hashKey(read.queryKey), answer, isKnown],
  );
}

/** Any other GET, cached for offline use. It shows the server's figures, without the queue. */
export function useGet<T>(path: string, params: object = {}, { enabled = true } = {}): Read<T> {
  const { reads } = useWorkspace();
  const query = useQuery({ ...reads.of<T>(path, params), enabled, subscribed: useIsShown() }, reads.queries);
  const data = isRefusal(query.error, 'forbidden', 'notFound') ? undefined : query.data?.value;
  return { ...useReadState(query, data !== undefined, enabled), data };
}
