import { mayRunAudits } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonField, Text, useFormat } from '../../../components';
import { useDepartments } from '../../../services/core';
import type { HandOverState } from './useHandOver';
import { WorkList } from './WorkList';

interface HandOverFieldsProps {
  handOver: HandOverState;
  /** Lists the work, but asks for nobody to take it. */
  listOnly?: boolean;
}

export function HandOverFields({ handOver, listOnly }: HandOverFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const departments = useDepartments();
  const { userId, audits, actions, submitted, form } = handOver;
  return (
    <>
      {audits.length > 0 && (
        <WorkList
          title={t('planning.handOver.audits', { count: audits.length })}
          icon="audit"
          items={audits}
          describe={({ title, departmentId, scheduledDate }) => ({
            title,
            caption: `${departments.nameOf(departmentId)} · ${format.day(scheduledDate)}`,
          })}
        />
      )}
      {audits.length > 0 && !listOnly && (
        <PersonField
          label={t('planning.handOver.newLead')}
          only={(person) => person.id !== userId && mayRunAudits(person)}
          {...form.field('leadAuditorId')}
        />
      )}
      {actions.length > 0 && (
        <WorkList
          title={t('planning.handOver.actions', { count: actions.length })}
          icon="action"
          items={actions}
          describe={({ description, sourceLabel, dueDate }) => ({
            title: description,
            caption: `${sourceLabel} · ${t('planning.handOver.due', { day: format.day(dueDate) })}`,
          })}
        />
      )}
      {actions.length > 0 && !listOnly && (
        <PersonField
          label={t('planning.handOver.newOwner')}
          only={(person) => person.id !== userId}
          {...form.field('ownerId')}
        />
      )}
      {submitted > 0 && (
        <Text variant="caption">{t('planning.handOver.submitted', { count: submitted })}</Text>
      )}
    </>
  );
}
