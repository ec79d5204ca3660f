import { canBeAssignee, type Complaint } from '@hqms/domain/complaints';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker, useAttempt, type Option } from '../../../components';
import { useComplaintWrites } from '../../../services/complaints';
import { usePeople } from '../../../services/core';

interface AssignDialogProps {
  complaint: Complaint;
  onClose: () => void;
}

export function AssignDialog({ complaint, onClose }: AssignDialogProps): ReactElement {
  const { t } = useTranslation();
  const writes = useComplaintWrites();
  const attempt = useAttempt();
  const handlers = usePeople().active.filter((person) => canBeAssignee(person, complaint.departmentId));
  const options: Option<Id | null>[] = [
    { value: null, label: t('complaints.nobody') },
    ...handlers.map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      caption: t(`common.roles.${role}`),
    })),
  ];
  return (
    <Picker
      title={t('complaints.fields.assignee')}
      options={options}
      value={complaint.assigneeId}
      onChange={(assigneeId) => attempt(() => writes.edit(complaint, { assigneeId }))}
      onClose={onClose}
    />
  );
}
