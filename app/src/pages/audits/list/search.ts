import type { AuditFilter, AuditStatus } from '@hqms/domain/audits';

export type AuditTab = AuditStatus | 'open';

/** What the user has asked of the list. */
export interface AuditSearch {
  tab: AuditTab;
  q: string;
  narrowing: Pick<AuditFilter, 'departmentId' | 'leadAuditorId' | 'late' | 'from' | 'to'>;
}

export const FIRST_SEARCH: AuditSearch = { tab: 'open', q: '', narrowing: {} };

export const filterOf = ({ tab, narrowing }: AuditSearch): AuditFilter => ({
  ...narrowing,
  ...(tab === 'open' ? { open: true } : { status: tab }),
});
