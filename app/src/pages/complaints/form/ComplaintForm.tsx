import { isInstant } from '@hqms/domain/calendar';
import {
  CHANNELS,
  COMPLAINANT_TYPES,
  mayHandleComplaint,
  mayReadPatientRef,
  responseDueOf,
  SEVERITIES,
} from '@hqms/domain/complaints';
import type { Complaint } from '@hqms/domain/complaints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  DateTimeField,
  DepartmentField,
  FieldRow,
  FormScreen,
  TextField,
  useFormat,
} from '../../../components';
import { useActor, useOrganisation, useToday } from '../../../services/core';
import { useComplaintForm } from './useComplaintForm';

export function ComplaintForm({ complaint }: { complaint?: Complaint }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actor = useActor();
  const organisation = useOrganisation();
  const today = useToday();
  const form = useComplaintForm(complaint);
  const { severity, receivedAt, patientRef } = form.values;

  function dueNote(): string | null {
    if (!isInstant(receivedAt)) return null;
    if (!severity) return t('complaints.form.dueUnknown');
    const isAsStored = complaint?.severity === severity && complaint.receivedAt === receivedAt;
    const due = isAsStored ? complaint.responseDue : responseDueOf({ severity, receivedAt }, organisation);
    return t('complaints.form.due', { day: format.fullDay(due) });
  }

  return (
    <FormScreen
      form={form}
      title={t(complaint ? 'complaints.edit' : 'complaints.new')}
      subtitle={complaint?.reference ?? undefined}
      dockNote={dueNote()}
      disabledReason={complaint?.status === 'closed' ? t('errors.complaintClosed') : null}
    >
      <Card title={t('complaints.form.what')}>
        <TextField
          label={t('complaints.fields.description')}
          multiline
          lines={4}
          {...form.field('description')}
        />
        <FieldRow>
          <TextField
            label={t('complaints.fields.category')}
            placeholder={t('complaints.form.categoryExample')}
            {...form.field('category')}
          />
          <DepartmentField
            only={({ id }) => !complaint?.reference || mayHandleComplaint(actor, { departmentId: id })}
            {...form.field('departmentId')}
          />
        </FieldRow>
        <ChoiceField
          label={t('complaints.fields.severity')}
          options={SEVERITIES.map((value) => ({ value, label: t(`complaints.severities.${value}`) }))}
          {...form.field('severity')}
        />
      </Card>
      <Card title={t('complaints.form.how')}>
        <ChoiceField
          label={t('complaints.fields.channel')}
          options={CHANNELS.map((value) => ({ value, label: t(`complaints.channels.${value}`) }))}
          {...form.field('channel')}
        />
        <ChoiceField
          label={t('complaints.fields.complainantType')}
          options={COMPLAINANT_TYPES.map((value) => ({
            value,
            label: t(`complaints.complainants.${value}`),
          }))}
          {...form.field('complainantType')}
        />
        <FieldRow>
          <DateTimeField
            label={t('complaints.fields.receivedAt')}
            max={today}
            {...form.field('receivedAt')}
          />
          {patientRef !== undefined && (
            <TextField
              label={t('complaints.fields.patientRef')}
              hint={t(
                mayReadPatientRef(actor)
                  ? 'complaints.form.patientRefHint'
                  : 'complaints.form.patientRefHidden',
              )}
              optional
              autoCorrect={false}
              autoComplete="off"
              {...form.field('patientRef')}
              value={patientRef}
            />
          )}
        </FieldRow>
      </Card>
    </FormScreen>
  );
}
