import { isLate, type Audit, type AuditStatus } from '@hqms/domain/audits';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../services/core';
import type { Tone } from '../../theme';

const AUDIT_TONES: Record<AuditStatus, Tone> = {
  planned: 'neutral',
  inProgress: 'progress',
  completed: 'warning',
  closed: 'good',
  cancelled: 'neutral',
};

/** For a `Pill`. Lateness takes the place of "Planned". */
export function useAuditStatus(audit: Audit): { label: string; tone: Tone } {
  const { t } = useTranslation();
  return isLate(audit, useToday())
    ? { label: t('audits.late'), tone: 'bad' }
    : { label: t(`audits.status.${audit.status}`), tone: AUDIT_TONES[audit.status] };
}
