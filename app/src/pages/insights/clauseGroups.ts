import type { ClauseCompliance } from '@hqms/domain/insights';
import type { ClauseGroup } from '../../navigation/params/insights';

export const CLAUSE_GROUPS: readonly ClauseGroup[] = ['all', 'failing', 'never'];

/** Those with findings come lowest first. The others keep the standard's order. */
export function clausesIn(
  group: ClauseGroup,
  clauses: readonly ClauseCompliance[],
): readonly ClauseCompliance[] {
  if (group === 'all') return clauses;
  if (group === 'never') return clauses.filter((clause) => !clause.everAudited);
  return clauses.filter((clause) => clause.nonCompliant > 0).sort((a, b) => (a.score ?? 0) - (b.score ?? 0));
}
