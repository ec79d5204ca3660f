import { isOpenComplaint, isResponseOverdue } from '@hqms/domain/complaints';
import type { Complaint, ComplaintStatus, Severity } from '@hqms/domain/complaints';
import { useTranslation } from 'react-i18next';
import { useFormat, type PillProps } from '../../components';
import { useDepartments, useToday } from '../../services/core';
import type { Tone } from '../../theme';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  low: 'neutral',
  medium: 'progress',
  high: 'warning',
  critical: 'bad',
};

const STATUS_TONES: Record<ComplaintStatus, Tone> = {
  new: 'accent',
  acknowledged: 'progress',
  investigating: 'progress',
  resolved: 'good',
  closed: 'neutral',
};

export interface ComplaintLook {
  /** Its reference and department. */
  caption: string;
  status: PillProps;
  severity: PillProps;
  /** When the response is due, or when it was resolved. */
  timing: PillProps;
}

export function useComplaintLook(complaint: Complaint): ComplaintLook {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const department = useDepartments().nameOf(complaint.departmentId);
  const { status, severity, resolvedAt } = complaint;

  function timing(): PillProps {
    if (!isOpenComplaint(complaint) && resolvedAt) {
      return { icon: 'tick', label: t('complaints.resolvedOn', { day: format.dayOf(resolvedAt) }) };
    }
    const day = format.day(complaint.responseDue);
    return isResponseOverdue(complaint, today)
      ? { icon: 'clock', tone: 'bad', label: t('complaints.overdueSince', { day }) }
      : { icon: 'clock', label: t('complaints.dueOn', { day }) };
  }

  return {
    caption: `${complaint.reference ?? t('complaints.referencePending')} · ${department}`,
    status: { tone: STATUS_TONES[status], label: t(`complaints.statuses.${status}`) },
    severity: { tone: SEVERITY_TONES[severity], icon: 'flag', label: t(`complaints.severities.${severity}`) },
    timing: timing(),
  };
}
