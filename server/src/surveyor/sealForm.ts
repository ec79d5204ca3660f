import type { ActionEvent, CorrectiveAction } from '@hqms/domain/actions';
import type { Audit, AuditItem } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { sha256 } from '../files/digest';
import type { AuditRecord } from './record';

// Reports already issued carry fingerprints of this form, so it must never change. It names each field
// and uses lists alone, so that neither a new column nor the order of an object's keys can reach it.
// To seal more, add a second form beside it and keep checking older audits against this one.
const FORM = 'hqms-seal-1';

/** The SHA-256 of each photo's bytes, by the photo's id. A photo that is missing has no entry. */
export type PhotoDigests = ReadonlyMap<Id, string>;

const byId = <T extends { id: Id }>(records: T[]): T[] => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

const photosForm = (ids: Id[], digests: PhotoDigests): unknown[] =>
  ids.map((id) => [id, digests.get(id) ?? null]);

const auditForm = (audit: Audit): unknown[] => [
  audit.id,
  audit.orgId,
  audit.title,
  audit.standardId,
  audit.standardCode,
  audit.standardTitle,
  audit.departmentId,
  audit.leadAuditorId,
  audit.scheduledDate,
  audit.status,
  audit.score,
  [audit.tally.compliant, audit.tally.nonCompliant, audit.tally.na, audit.tally.pending],
  audit.startedAt,
  audit.completedAt,
  audit.completedById,
  audit.conclusion,
  audit.closedAt,
  audit.closedById,
  audit.cancelReason,
];

const itemForm = (item: AuditItem, digests: PhotoDigests): unknown[] => [
  item.id,
  item.position,
  item.questionId,
  item.section,
  item.question,
  item.clauseId,
  item.clauseRef,
  item.clauseText,
  item.addedInRound,
  item.result,
  item.grade,
  item.note,
  photosForm(item.photoIds, digests),
];

function eventDetails(event: ActionEvent, digests: PhotoDigests): unknown[] {
  switch (event.kind) {
    case 'raised':
      return [event.ownerId, event.dueDate];
    case 'submitted':
      return [event.note, photosForm(event.photoIds, digests)];
    case 'verified':
      return [];
    case 'reopened':
      return [event.reason];
    case 'reassigned':
    case 'rescheduled':
      return [event.from, event.to, event.reason];
  }
}

const actionForm = (action: CorrectiveAction, digests: PhotoDigests): unknown[] => [
  action.id,
  action.sourceId,
  action.ownerId,
  action.description,
  action.rootCause,
  action.dueDate,
  action.status,
  action.evidenceNote,
  photosForm(action.photoIds, digests),
  action.submittedById,
  action.submittedAt,
  action.verifiedById,
  action.verifiedAt,
  action.timeline.map((event) => [event.kind, event.byId, event.at, eventDetails(event, digests)]),
];

export function fingerprintOf({ audit, items, actions }: AuditRecord, digests: PhotoDigests): string {
  return sha256(
    JSON.stringify([
      FORM,
      auditForm(audit),
      byId(items).map((item) => itemForm(item, digests)),
      byId(actions).map((action) => actionForm(action, digests)),
    ]),
  );
}
