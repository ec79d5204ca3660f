import type { Audit, AuditItem } from '@hqms/domain/audits';
import type { Department } from '@hqms/domain/people';
import type { Workspace } from '../../sync';

const LONGEST_QUOTE = 48;

export function shortened(text: string): string {
  const characters = [...text];
  return characters.length > LONGEST_QUOTE
    ? `${characters.slice(0, LONGEST_QUOTE).join('').trimEnd()}…`
    : text;
}

/** `Medicines storage, Ward 4`. */
export function auditName({ records }: Workspace, audit: Pick<Audit, 'title' | 'departmentId'>): string {
  const department = records.get<Department>('department', audit.departmentId);
  return department ? `${audit.title}, ${department.name}` : audit.title;
}

export const itemName = (item: Pick<AuditItem, 'clauseRef' | 'question'>): string =>
  item.clauseRef ?? `“${shortened(item.question)}”`;
