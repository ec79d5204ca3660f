import { requireNotClosed } from '@hqms/domain/complaints';
import type { Channel, ComplainantType, Complaint, ComplaintStatus, Severity } from '@hqms/domain/complaints';
import type { AreaSync } from './types';

export const complaintsSync: AreaSync = {
  complaint: {
    fields: {
      assigneeId: { label: 'complaints.fields.assignee' },
      category: { label: 'complaints.fields.category' },
      patientRef: { label: 'complaints.fields.patientRef' },
      receivedAt: { label: 'complaints.fields.receivedAt' },
      resolution: { label: 'complaints.fields.resolution' },
      responseDue: { label: 'complaints.fields.responseDue' },
      channel: {
        label: 'complaints.fields.channel',
        value: (value, t) => t(`complaints.channels.${value as Channel}`),
      },
      complainantType: {
        label: 'complaints.fields.complainantType',
        value: (value, t) => t(`complaints.complainants.${value as ComplainantType}`),
      },
      severity: {
        label: 'complaints.fields.severity',
        value: (value, t) => t(`complaints.severities.${value as Severity}`),
      },
      status: {
        label: 'common.status',
        value: (value, t) => t(`complaints.statuses.${value as ComplaintStatus}`),
      },
    },
    edit: ({ kind, target: { id } }, navigation) =>
      navigation.navigate(kind === 'verb' ? 'Complaint' : 'ComplaintEditor', { id }),
    requireOpen({ target, path }, { records }) {
      const complaint = records.said<Complaint>('complaint', target.id);
      if (complaint && !path.endsWith('/reopen')) requireNotClosed(complaint);
    },
  },
};
