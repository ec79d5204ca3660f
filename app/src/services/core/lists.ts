import { compareBy, matchesSearch, type Id, type Page, type Stored } from '@hqms/domain/records';
import type { Answer, ReadOptions, Workspace } from '../../sync';
import type { Resource } from './resource';

function matcherOf<T extends Stored, F>(
  workspace: Workspace,
  resource: Resource<T, F>,
  filter: F,
  q?: string,
): (record: T | undefined) => boolean {
  const { listing } = resource;
  const viewpoint = workspace.viewpoint();
  return (record) =>
    record !== undefined &&
    listing.matches(record, filter, viewpoint) &&
    (!q ||
      matchesSearch(
        [...listing.searchable(record), ...(resource.alsoSearchable?.(record, workspace) ?? [])],
        q,
      ));
}

/**
 * The server's pages, corrected by whatever the device has learnt or changed since it asked for them.
 * With no pages, or no way to get the rest, it is all the matching records that the device holds.
 */
export function composeList<T extends Stored, F>(
  workspace: Workspace,
  resource: Resource<T, F>,
  filter: F,
  { q, pages = [], offline }: { q?: string; pages?: readonly Answer<Page<Id>>[]; offline: boolean },
): T[] {
  const { records, cache } = workspace;
  const { entity } = resource;
  const matches = matcherOf(workspace, resource, filter, q);
  const compare = compareBy(resource.listing.order(filter));
  const listed = new Set(pages.flatMap((page) => page.value.items));
  const askedAt = pages[0]?.askedAt ?? 0;
  const last = pages.at(-1)?.value;
  const edge = last?.nextCursor ? records.said<T>(entity, last.items.at(-1) ?? '') : undefined;

  const belongs = (record: T): boolean => {
    if (records.isPending(entity, record.id)) return matches(record);
    const isNews = !last || cache.changedSince(entity, record.id, askedAt);
    if (listed.has(record.id)) return !isNews || matches(record);
    const isPastEdge = edge !== undefined && compare(record, edge) > 0;
    return (isPastEdge ? offline : isNews) && matches(record);
  };
  return records.all<T>(entity).filter(belongs).sort(compare);
}

/** The server's count, corrected by this device's changes that it did not yet include. */
export function composeCount<T extends Stored, F>(
  workspace: Workspace,
  resource: Resource<T, F>,
  filter: F,
  { q, answer }: { q?: string; answer: Answer<{ count: number }> | undefined },
): number {
  const { records, cache } = workspace;
  const { entity } = resource;
  const matches = matcherOf(workspace, resource, filter, q);
  if (!answer) return records.all<T>(entity).filter(matches).length;

  let { count } = answer.value;
  for (const id of records.ids(entity)) {
    const counted = cache.saidAt(entity, id, answer.askedAt) as T | undefined;
    const shown = records.get<T>(entity, id);
    if (counted !== shown) count += Number(matches(shown)) - Number(matches(counted));
  }
  return Math.max(0, count);
}

export function wholeRead<T extends Stored, F extends object>(
  workspace: Workspace,
  resource: Resource<T, F>,
  filter: F,
): ReadOptions<Id[]> {
  // People are never deleted, and only an administrator may read one alone.
  const isExpected =
    resource.entity === 'user'
      ? undefined
      : (record: Stored) => matcherOf(workspace, resource, filter)(record as T);
  return workspace.reads.whole(resource.entity, resource.path, filter, isExpected);
}

/** Brings every record of a list onto the device. */
export async function prefetchAll<T extends Stored, F extends object>(
  workspace: Workspace,
  resource: Resource<T, F>,
  filter: F,
): Promise<T[]> {
  const { value } = await workspace.reads.queries.fetchQuery({
    ...wholeRead(workspace, resource, filter),
    staleTime: 0,
  });
  return value.flatMap((id) => workspace.records.said<T>(resource.entity, id) ?? []);
}
