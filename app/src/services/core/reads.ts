import { Refusal } from '@hqms/domain/errors';
import type { Id, Stored } from '@hqms/domain/records';
import { hashKey } from '@tanstack/react-query';
import { Failure, isRefusal, isUnreachable } from '../../api';
import { childrenTopic, recordTopic, type ReadOptions } from '../../sync';
import { useDerived, useWorkspace } from './context';
import { composeCount, composeList, wholeRead } from './lists';
import type { Kind, Resource } from './resource';
import { useIsOnline, VIEWPOINT } from './session';
import { useAnswer, useAnswerPages, type Watch } from './watch';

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
  /** The first item's id, once it is more than whichever record the device happened to hold. */
  topId?: Id;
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
  refetch: () => Promise<unknown>;
}

/** Redraws its caller only when what `select` picks has changed. */
const useOf = <D, T>(watch: Watch<D>, select: (watch: Watch<D>) => T, inputs: unknown[] = []): T =>
  useDerived([watch.topic], () => select(watch), inputs);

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
  const held = useHeld(kind, id);
  const data = held && isWhole(held) ? held : undefined;
  const hasData = data !== undefined;
  const watch = useAnswer(reads.record(kind.entity, id ?? ''), enabled, () => hasData);
  const [error, isSettled] = useOf(watch, (read) => [read.error, !hasData && read.isSettled] as const, [
    hasData,
  ]);
  const state = useReadState({ error, refetch: watch.refetch }, hasData, enabled);
  // Read, and gone since: its removal is waiting, or its parent no longer lists it.
  const isGone = state.loading && isSettled;
  return { ...state, data, ...(isGone && { loading: false, error: new Refusal('notFound') }) };
}

function useListState<D>(watch: Watch<D>, total: number, enabled: boolean): ReadState {
  const offline = !useIsOnline();
  const [error, isAnswered] = useOf(watch, (read) => [read.error, read.data !== undefined] as const);
  // Offline, what the device holds is the answer, even if that is nothing.
  const hasData = !isRefusal(error, 'forbidden') && (isAnswered || total > 0 || offline);
  return useReadState({ error, refetch: watch.refetch }, hasData, enabled);
}

const doNothing = (): void => undefined;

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
  const watch = useAnswerPages(
    {
      queryKey: ['list', path, params],
      fetchPage: (cursor) => reads.fetchPage(entity, path, { ...params, cursor }),
    },
    enabled,
  );
  const offline = !useIsOnline();
  const items = useDerived(
    [watch.topic, entity, VIEWPOINT],
    (workspace) =>
      enabled ? composeList(workspace, resource, filter, { q, pages: watch.data?.pages, offline }) : [],
    [offline, enabled],
  );
  const [hasNext, loadingMore, isAwaited] = useOf(
    watch,
    ({ data, error, isLoadingMore }) =>
      [Boolean(data?.pages.at(-1)?.value.nextCursor), isLoadingMore, !data && !error] as const,
  );
  const topId = isAwaited && !offline ? undefined : items[0]?.id;
  const hasMore = hasNext && !offline;
  const loadMore = hasMore ? watch.loadMore : doNothing;
  return { ...useListState(watch, items.length, enabled), items, topId, hasMore, loadingMore, loadMore };
}

/** A whole list at once, for pick-lists and a record's children. */
export function useAll<T extends Stored, F extends object>(
  resource: Resource<T, F>,
  filter: NoInfer<F>,
  { enabled = true }: Pick<ListOptions, 'enabled'> = {},
): ReadState & { items: T[] } {
  const workspace = useWorkspace();
  const watch = useAnswer(wholeRead(workspace, resource, filter), enabled);
  const items = useDerived(
    [watch.topic, resource.entity, VIEWPOINT],
    () => {
      const answer = watch.data;
      const pages = answer && [{ ...answer, value: { items: answer.value, nextCursor: null } }];
      return enabled ? composeList(workspace, resource, filter, { pages, offline: false }) : [];
    },
    [enabled],
  );
  return { ...useListState(watch, items.length, enabled), items };
}

/** A list's length as `pick` finds it in the answer to `read`, with waiting changes included. */
export function useCountIn<Reply, T extends Stored, F extends object>(
  read: ReadOptions<Reply>,
  pick: (reply: Reply) => number,
  resource: Resource<T, F>,
  filter: NoInfer<F>,
  { q, enabled = true }: ListOptions = {},
): number | undefined {
  const watch = useAnswer(read, enabled);
  const isOnline = useIsOnline();
  return useDerived(
    [watch.topic, resource.entity, VIEWPOINT],
    (workspace) => {
      const answer = watch.data && { ...watch.data, value: { count: pick(watch.data.value) } };
      const isKnown = enabled && (!isOnline || answer !== undefined);
      return isKnown ? composeCount(workspace, resource, filter, { q, answer }) : undefined;
    },
    [hashKey([filter]), isOnline, enabled],
  );
}

/** The length of that list, waiting changes included. Undefined until it is known. */
export function useCount<T extends Stored, F extends object>(
  resource: Resource<T, F>,
  filter: NoInfer<F>,
  { enabled, ...options }: ListOptions = {},
): number | undefined {
  const q = options.q?.trim() || undefined;
  const read = useWorkspace().reads.of<{ count: number }>(`${resource.path}/count`, { ...filter, q });
  return useCountIn(read, ({ count }) => count, resource, filter, { q, enabled });
}

/** Any other GET, cached for offline use. It shows the server's figures, without the queue. */
export function useGet<T>(path: string, params: object = {}, { enabled = true } = {}): Read<T> {
  const watch = useAnswer(useWorkspace().reads.of<T>(path, params), enabled);
  const [error, value] = useOf(watch, (read) => [read.error, read.data?.value] as const);
  const data = isRefusal(error, 'forbidden', 'notFound') ? undefined : value;
  return { ...useReadState({ error, refetch: watch.refetch }, data !== undefined, enabled), data };
}
