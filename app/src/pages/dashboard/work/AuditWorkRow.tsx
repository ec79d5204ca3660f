import { answeredIn, isReadyToClose, totalOf, type Audit } from '@hqms/domain/audits';
import { addDays } from '@hqms/domain/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordMark, Row, useFormat, type IconName, type PillProps } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useAudit } from '../../../services/audits';
import { useDepartments, useRecordSync, useToday } from '../../../services/core';
import { useAuditStatus } from '../../audits/status';

interface AuditWorkRowProps {
  audit: Audit;
}

export function AuditWorkRow({ audit }: AuditWorkRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const departments = useDepartments();
  const today = useToday();
  const isRunning = audit.status === 'inProgress';
  // A list's counts are the server's, and lag behind changes that are still on the device.
  const mayLag = useRecordSync(audit.id).waiting || isRunning;
  const live = useAudit(mayLag ? audit.id : undefined).data ?? audit;
  const { tally, actionCount, verifiedCount } = live;
  const status = useAuditStatus(audit);

  function when(): string {
    if (audit.scheduledDate === today) return t('common.today');
    return audit.scheduledDate === addDays(today, 1)
      ? t('dashboard.work.tomorrow')
      : format.fullDay(audit.scheduledDate);
  }

  function look(): { icon: IconName; caption: string; status: PillProps } {
    if (isRunning) {
      return {
        icon: 'audit',
        caption: t('round.progress.answeredOf', { answered: answeredIn(tally), total: totalOf(tally) }),
        status,
      };
    }
    if (isReadyToClose(live)) {
      return {
        icon: 'lock',
        caption: t(actionCount > 0 ? 'dashboard.work.allVerified' : 'dashboard.work.noActions'),
        status: { tone: 'good', label: t('dashboard.work.readyToClose') },
      };
    }
    if (audit.status === 'completed')
      return {
        icon: 'audit',
        caption: t('audits.card.verified', { done: verifiedCount, count: actionCount }),
        status,
      };
    return { icon: 'calendar', caption: when(), status };
  }
  const shown = look();

  return (
    <Row
      {...shown}
      tone={shown.status.tone}
      title={`${audit.title} · ${departments.nameOf(audit.departmentId)}`}
      trailing={<RecordMark id={audit.id} />}
      onPress={() => navigation.navigate(isRunning ? 'Round' : 'Audit', { id: audit.id })}
    />
  );
}
