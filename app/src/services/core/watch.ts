import {
  hashKey,
  InfiniteQueryObserver,
  QueryObserver,
  type InfiniteData,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';
import { useContext, useEffect, useMemo } from 'react';
import { readTopic, type Answer, type ReadOptions, type Workspace } from '../../sync';
import { StageContext, useWorkspace } from './context';
import { afterPaint, late, type Stage } from './stage';

export interface PagedOptions<P extends { nextCursor: string | null }> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Answer<P>>;
}

interface Observer {
  subscribe: (listener: () => void) => () => void;
  refetch: () => Promise<unknown>;
  fetchNextPage?: () => Promise<unknown>;
}

/**
 * One query, kept fresh while its screen shows. Unlike `useQuery`, it redraws nothing by itself: callers
 * derive what they show from its `topic`, so an answer that brings no news costs no drawing.
 */
export class Watch<Data> {
  readonly topic: string;
  private observer: Observer | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly workspace: Workspace,
    private readonly hash: string,
    private readonly enabled: boolean,
    public observe: () => Observer,
    /** True when the screen has something to show without the answer. */
    public canWait: () => boolean,
  ) {
    this.topic = readTopic(hash);
  }

  private get state(): QueryState<Data> | undefined {
    return this.workspace.reads.queries.getQueryCache().get<Data>(this.hash)?.state;
  }

  get data(): Data | undefined {
    return this.state?.data;
  }

  /** An earlier screen's failure does not count while this one has yet to ask. */
  get error(): Error | null {
    return this.observer || this.data !== undefined ? (this.state?.error ?? null) : null;
  }

  /** It has been asked, and no answer is on its way. */
  get isSettled(): boolean {
    return (
      this.observer !== undefined && this.state?.fetchStatus === 'idle' && this.state.status !== 'pending'
    );
  }

  get isLoadingMore(): boolean {
    return this.state?.fetchStatus === 'fetching' && this.state.fetchMeta?.fetchMore !== undefined;
  }

  readonly refetch = (): Promise<unknown> => (this.observer ??= this.observe()).refetch();

  readonly loadMore = (): void => {
    if (!this.isLoadingMore) void (this.observer ??= this.observe()).fetchNextPage?.();
  };

  /** Runs until the function that it returns is called. */
  follow(stage: Stage): (() => void) | undefined {
    if (!this.enabled) return;
    const adjust = (): void => {
      if (!stage.isShown) this.stop();
      // Starting a screen's requests takes as long as drawing it, so what the device holds is drawn first.
      else if (this.data !== undefined || this.canWait()) afterPaint(this.start);
      else this.start();
    };
    stage.followers.add(adjust);
    adjust();
    return () => {
      stage.followers.delete(adjust);
      this.stop();
    };
  }

  private readonly start = (): void => {
    this.observer = this.observe();
    this.unsubscribe = this.observer.subscribe(() => undefined);
    this.workspace.topics.touch(this.topic);
  };

  private stop(): void {
    late.delete(this.start);
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }
}

const never = (): boolean => false;

function useWatch<Data>(
  key: QueryKey,
  enabled: boolean,
  observe: () => Observer,
  canWait = never,
): Watch<Data> {
  const workspace = useWorkspace();
  const stage = useContext(StageContext);
  const hash = hashKey(key);
  const watch = useMemo(
    () => new Watch<Data>(workspace, hash, enabled, observe, canWait),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the request
    [workspace, hash, enabled],
  );
  Object.assign(watch, { observe, canWait });
  useEffect(() => watch.follow(stage), [watch, stage]);
  return watch;
}

export function useAnswer<T>(
  options: ReadOptions<T>,
  enabled = true,
  canWait?: () => boolean,
): Watch<Answer<T>> {
  const { queries } = useWorkspace().reads;
  return useWatch(options.queryKey, enabled, () => new QueryObserver(queries, options), canWait);
}

export function useAnswerPages<P extends { nextCursor: string | null }>(
  { queryKey, fetchPage }: PagedOptions<P>,
  enabled = true,
): Watch<InfiniteData<Answer<P>>> {
  const { queries } = useWorkspace().reads;
  const observe = (): Observer =>
    new InfiniteQueryObserver(queries, {
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
      initialPageParam: '',
      getNextPageParam: (page: Answer<P>) => page.value.nextCursor,
    });
  return useWatch(queryKey, enabled, observe);
}
