import { mayRunAudits } from '@hqms/domain/audits';
import { handOverSchema } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  PersonField,
  ReadFallback,
  Text,
  toast,
  useForm,
  useFormat,
} from '../../../components';
import { useDepartments, useIsOnline } from '../../../services/core';
import { usePlanningWrites } from '../../../services/planning';
import { useWorkload } from './useWorkload';
import { WorkList } from './WorkList';

interface HandOverProps {
  userId: Id;
}

interface Successors {
  leadAuditorId: Id | null;
  ownerId: Id | null;
}

/** A user's unfinished audits and open actions, handed on in one step. It draws nothing when there are none. */
export function HandOver({ userId }: HandOverProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const departments = useDepartments();
  const writes = usePlanningWrites();
  const isOnline = useIsOnline();
  const { audits, actions, submitted, unread } = useWorkload(userId);
  const form = useForm<Successors, typeof handOverSchema>({
    schema: handOverSchema,
    initialValues: { leadAuditorId: null, ownerId: null },
    toInput: ({ leadAuditorId, ownerId }) => ({
      ...(audits.length > 0 && { leadAuditorId }),
      ...(actions.length > 0 && { ownerId }),
    }),
    async onSubmit(input) {
      await writes.handOver(userId, input);
      toast(t('planning.handOver.done'));
    },
  });

  if (unread) return <ReadFallback read={unread} />;
  const hasWork = audits.length + actions.length > 0;
  if (!hasWork && submitted === 0) return null;
  return (
    <Card title={t('planning.handOver.title')}>
      {audits.length > 0 && (
        <>
          <WorkList
            title={t('planning.handOver.audits', { count: audits.length })}
            icon="audit"
            items={audits}
            describe={({ title, departmentId, scheduledDate }) => ({
              title,
              caption: `${departments.nameOf(departmentId)} · ${format.day(scheduledDate)}`,
            })}
          />
          <PersonField
            label={t('planning.handOver.newLead')}
            only={(person) => person.id !== userId && mayRunAudits(person)}
            {...form.field('leadAuditorId')}
          />
        </>
      )}
      {actions.length > 0 && (
        <>
          <WorkList
            title={t('planning.handOver.actions', { count: actions.length })}
            icon="action"
            items={actions}
            describe={({ description, sourceLabel, dueDate }) => ({
              title: description,
              caption: `${sourceLabel} · ${t('planning.handOver.due', { day: format.day(dueDate) })}`,
            })}
          />
          <PersonField
            label={t('planning.handOver.newOwner')}
            only={(person) => person.id !== userId}
            {...form.field('ownerId')}
          />
        </>
      )}
      {submitted > 0 && (
        <Text variant="caption">{t('planning.handOver.submitted', { count: submitted })}</Text>
      )}
      {form.error !== undefined && <Notice tone="bad" message={form.error} />}
      {hasWork && (
        <Button
          label={t('planning.handOver.submit')}
          icon="people"
          busy={form.submitting}
          disabledReason={isOnline ? null : t('common.needsConnection')}
          onPress={() => void form.submit()}
        />
      )}
    </Card>
  );
}
