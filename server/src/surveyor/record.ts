import type { CorrectiveAction } from '@hqms/domain/actions';
import type { Audit, AuditItem } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';

/** Everything that belongs to one audit. */
export interface AuditRecord {
  audit: Audit;
  /** In checklist order. */
  items: AuditItem[];
  actions: CorrectiveAction[];
}

/** The names of people and departments, by id. */
export type Names = ReadonlyMap<Id, string>;

export interface FindingRecord {
  item: AuditItem;
  actions: CorrectiveAction[];
}

const raisedAt = (action: CorrectiveAction): string => `${action.timeline[0]?.at} ${action.id}`;

/** The non-compliant items, each with its actions in the order in which they were raised. */
export function findingsOf({ items, actions }: AuditRecord): FindingRecord[] {
  const findings = new Map<Id, FindingRecord>();
  for (const item of items) if (item.result === 'nonCompliant') findings.set(item.id, { item, actions: [] });
  for (const action of [...actions].sort((a, b) => (raisedAt(a) < raisedAt(b) ? -1 : 1))) {
    findings.get(action.sourceId)?.actions.push(action);
  }
  return [...findings.values()];
}
