import { cancelAudit, editAuditDetails, requireStatus, type Audit } from '../audits';
import { isDay } from '../calendar';
import { Refusal, refuseField } from '../errors';
import { compareBy } from '../records';
import { monthsBetween, repeatOf } from './dates';
import type { SeriesEdit } from './schemas';

const byDate = compareBy<Audit>({ field: 'scheduledDate' });

/** A series is one department's audits in one programme. Its rest is `from` and the planned ones after it. */
export function restOfSeries<A extends Audit>(from: A, candidates: readonly A[]): A[] {
  const later = candidates.filter(
    (one) =>
      one.id !== from.id &&
      one.programmeId !== null &&
      one.programmeId === from.programmeId &&
      one.departmentId === from.departmentId &&
      one.status === 'planned' &&
      one.scheduledDate >= from.scheduledDate,
  );
  return [from, ...later.sort(byDate)];
}

function requireSeries(from: Audit): void {
  requireStatus(from, ['planned'], 'auditNotPlanned');
  if (from.programmeId === null) throw new Refusal('notInProgramme');
}

/** The rest of the series after the edit. Moved, each audit keeps its distance in months from the first. */
export function editSeries<A extends Audit>(
  from: A,
  candidates: readonly A[],
  { scheduledDate: first, leadAuditorId, workingDays }: Omit<SeriesEdit, 'version'>,
  weekend: readonly number[],
): A[] {
  requireSeries(from);
  let months = -1;
  return restOfSeries(from, candidates).map((audit) => {
    // Two audits that share a month, after one was moved alone, must not end up on one day.
    months = Math.max(months + 1, monthsBetween(from.scheduledDate, audit.scheduledDate));
    const scheduledDate = first && repeatOf(first, months, workingDays ? weekend : []);
    if (scheduledDate && !isDay(scheduledDate)) refuseField('scheduledDate', 'tooFarAhead');
    return editAuditDetails(audit, { scheduledDate, leadAuditorId });
  });
}

export function cancelSeries<A extends Audit>(from: A, candidates: readonly A[], reason: string): A[] {
  requireSeries(from);
  return restOfSeries(from, candidates).map((audit) => cancelAudit(audit, reason));
}
