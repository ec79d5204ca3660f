import type { Audit } from '@hqms/domain/audits';
import { restOfSeries } from '@hqms/domain/planning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { auditResource } from '../../../services/audits';
import { useAll, useIsOnline, useRecordSync } from '../../../services/core';

export interface ChangeDialogProps {
  audit: Audit;
  onClose: () => void;
}

/** Whether a change is for one audit or for the rest of its series. */
export interface Scope {
  /** The audit, then the planned ones after it. */
  series: Audit[];
  isSeries: boolean;
  setSeries: (isSeries: boolean) => void;
  /** How many audits the change is for. */
  count: number;
  /** Why the series cannot be changed just now. */
  obstacle: string | null;
}

export function useScope(audit: Audit): Scope {
  const { t } = useTranslation();
  const [isSeries, setSeries] = useState(false);
  const { departmentId, programmeId, status } = audit;
  const { items } = useAll(
    auditResource,
    { programmeId: programmeId ?? undefined, departmentId, status: 'planned' },
    { enabled: programmeId !== null && status === 'planned' },
  );
  const series = restOfSeries(audit, items);
  const waiting = useRecordSync(audit.id).waiting ? t('planning.change.waiting') : null;
  const obstacle = useIsOnline() ? waiting : t('common.needsConnection');
  return { series, isSeries, setSeries, count: isSeries ? series.length : 1, obstacle };
}
