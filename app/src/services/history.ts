import type { HistoryEntry, HistoryPage, Seal } from '@hqms/domain/history';
import type { Id } from '@hqms/domain/records';
import { useGet, type ListRead, type Read } from './core';
import { usePages } from './pages';

export function useHistory(id: Id): ListRead<HistoryEntry> & { subject: string | null } {
  const { first, ...list } = usePages<HistoryEntry, HistoryPage>(`/history/${encodeURIComponent(id)}`);
  return { ...list, subject: first?.subject ?? null };
}

export const useSeal = (auditId: Id, enabled: boolean): Read<Seal> =>
  useGet(`/audits/${auditId}/seal`, {}, { enabled });
