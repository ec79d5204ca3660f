import { newComplaintSchema } from '@hqms/domain/complaints';
import type { Channel, ComplainantType, Complaint, Severity } from '@hqms/domain/complaints';
import type { Instant } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';
import { trimmedOrNull } from '@hqms/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast, useForm, type Form } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useComplaintWrites } from '../../../services/complaints';
import { useActor, useOccasion, useRecordSync } from '../../../services/core';

export interface ComplaintValues {
  channel: Channel | null;
  receivedAt: Instant;
  complainantType: ComplainantType | null;
  /** Undefined when the stored one is not known here, so that saving leaves it alone. */
  patientRef: string | undefined;
  description: string;
  category: string;
  severity: Severity | null;
  departmentId: Id | null;
}

function valuesOf(complaint: Complaint): ComplaintValues {
  const { channel, receivedAt, complainantType, description, category, severity, departmentId } = complaint;
  const patientRef = complaint.patientRef === null ? '' : complaint.patientRef;
  return { channel, receivedAt, complainantType, patientRef, description, category, severity, departmentId };
}

export function useComplaintForm(complaint: Complaint | undefined): Form<ComplaintValues> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useComplaintWrites();
  const occasion = useOccasion();
  const { departmentIds } = useActor();
  const [opened] = useState(complaint);

  return useForm({
    schema: newComplaintSchema,
    problems: useRecordSync(opened?.id).parked[0]?.error?.problems,
    initialValues: opened
      ? valuesOf(opened)
      : {
          channel: null,
          receivedAt: occasion().now,
          complainantType: null,
          patientRef: '',
          description: '',
          category: '',
          severity: null,
          departmentId: departmentIds.length === 1 ? (departmentIds[0] ?? null) : null,
        },
    toInput: ({ patientRef, ...values }) =>
      patientRef === undefined ? values : { ...values, patientRef: trimmedOrNull(patientRef) },
    async onSubmit(input) {
      if (opened) {
        await writes.edit(opened, input);
        navigation.goBack();
      } else {
        navigation.replace('Complaint', { id: (await writes.raise(input)).id });
      }
      toast(t('common.saved'));
    },
  });
}
