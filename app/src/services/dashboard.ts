import type { DashboardFigures, WorkCounts, WorkKind } from '@hqms/domain/dashboard';
import type { Stored } from '@hqms/domain/records';
import { useWorkspace } from './core/context';
import { useCountIn, useGet, type Read } from './core/reads';
import type { Resource } from './core/resource';

const WORK_PATH = '/dashboard/work';

/** Like `useCount`, where one reply holds the lengths of several lists and so saves a request for each. */
function useCountWithin<Reply, T extends Stored, F extends object>(
  path: string,
  pick: (reply: Reply) => number,
  resource: Resource<T, F>,
  filter: F | undefined,
): number | undefined {
  const read = useWorkspace().reads.of<Reply>(path);
  const count = useCountIn(read, pick, resource, filter ?? ({} as F), { enabled: filter !== undefined });
  return filter ? count : 0;
}

/** One of the Dashboard's figures, waiting changes included. `filter` is the list that it counts. */
export const useFigure = <T extends Stored, F extends object>(
  resource: Resource<T, F>,
  filter: NoInfer<F>,
  pick: (figures: DashboardFigures) => number,
): number | undefined => useCountWithin('/dashboard', pick, resource, filter);

/** The same for one list of My work. Without a filter, the user's role has no such list. */
export const useWorkFigure = <T extends Stored, F extends object>(
  resource: Resource<T, F>,
  filter: NoInfer<F> | undefined,
  kind: WorkKind,
): number | undefined =>
  useCountWithin(WORK_PATH, (counts: WorkCounts) => counts[kind] ?? 0, resource, filter);

export const useWorkCounts = (): Read<WorkCounts> => useGet(WORK_PATH);
