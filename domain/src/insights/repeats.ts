import type { Instant } from '../calendar';
import { groupBy, type Id } from '../records';
import type { Repeat } from './types';

/** A non-compliant item of a finished audit. */
export interface Failure {
  itemId: Id;
  questionId: Id;
  departmentId: Id;
  answeredAt: Instant;
  completedAt: Instant;
}

/** A verified action. */
export interface Fix {
  id: Id;
  itemId: Id;
  verifiedAt: Instant;
}

const ascending = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The latest fix of an earlier failure that had been verified by the time of the last one. */
function fixBefore(last: Failure, earlier: Failure[], fixes: Map<Id, Fix[]>): Fix | undefined {
  return earlier
    .flatMap((failure) => fixes.get(failure.itemId) ?? [])
    .filter((fix) => fix.verifiedAt <= last.answeredAt)
    .sort((a, b) => ascending(a.verifiedAt, b.verifiedAt) || ascending(a.id, b.id))
    .at(-1);
}

/**
 * Questions that one department has failed more than once, the last time at or after `since`.
 * Those that came back after a verified fix come first, then the most frequent, then the latest.
 */
export function repeatFindings(failures: readonly Failure[], fixes: readonly Fix[], since = ''): Repeat[] {
  const fixesByItem = groupBy(fixes, (fix) => fix.itemId);
  const repeats: Repeat[] = [];
  for (const run of groupBy(failures, (one) => `${one.departmentId} ${one.questionId}`).values()) {
    const last = run
      .sort((a, b) => ascending(a.completedAt, b.completedAt) || ascending(a.itemId, b.itemId))
      .pop();
    if (!last || run.length === 0 || last.completedAt < since) continue;
    repeats.push({
      questionId: last.questionId,
      departmentId: last.departmentId,
      times: run.length + 1,
      lastItemId: last.itemId,
      lastAt: last.completedAt,
      fixId: fixBefore(last, run, fixesByItem)?.id ?? null,
    });
  }
  return repeats.sort(
    (a, b) =>
      Number(a.fixId === null) - Number(b.fixId === null) ||
      b.times - a.times ||
      ascending(b.lastAt, a.lastAt) ||
      ascending(a.lastItemId, b.lastItemId),
  );
}
