import { mayRunAudits } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useAttempt } from '../../components';
import { useActor, useIsOnline, useRecordSync } from '../../services/core';
import { usePlannedUse, usePlanningWrites } from '../../services/planning';
import { useChecklist } from '../../services/standards';

interface UpdatePlannedProps {
  checklistId: Id;
}

/** Offers to bring a checklist's planned audits up to date. It draws nothing while they are. */
export function UpdatePlanned({ checklistId }: UpdatePlannedProps): ReactElement | null {
  const { t } = useTranslation();
  const writes = usePlanningWrites();
  const attempt = useAttempt();
  const isOnline = useIsOnline();
  const [isBusy, setBusy] = useState(false);
  const checklist = useChecklist(checklistId).data;
  // The server can compare only an edit that has reached it.
  const { waiting } = useRecordSync(checklistId);
  const isOffered = mayRunAudits(useActor()) && checklist?.archived === false && !waiting;
  const planned = usePlannedUse(checklistId, isOffered);
  const count = planned.data?.outdated ?? 0;
  if (!isOffered || count === 0) return null;

  const update = async (): Promise<void> => {
    setBusy(true);
    try {
      await writes.updatePlanned(checklist);
      await planned.refetch();
    } finally {
      setBusy(false);
    }
  };
  return (
    <Notice
      icon="calendar"
      title={t('planning.update.title', { count })}
      message={t('planning.update.message')}
    >
      <Button
        label={t('planning.update.submit')}
        busy={isBusy}
        disabledReason={isOnline ? null : t('common.needsConnection')}
        onPress={() => attempt(update, t('planning.update.done'))}
      />
    </Notice>
  );
}
