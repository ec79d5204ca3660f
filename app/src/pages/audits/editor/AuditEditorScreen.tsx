import { isDay } from '@hqms/domain/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ReadFallback, Screen } from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useAuditRecord } from '../../../services/audits';
import { useActor, useToday } from '../../../services/core';
import { useChecklists, useStandards } from '../../../services/standards';
import { AuditForm } from './AuditForm';
import { valuesFrom, valuesOf, type AuditValues } from './values';

export function AuditEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, checklistId, departmentId = null, scheduledDate = '' } = useParams<'AuditEditor'>() ?? {};
  const { userId } = useActor();
  const today = useToday();
  const audit = useAuditRecord(id);
  const standards = useStandards();
  const checklists = useChecklists({});
  const title = t(id ? 'audits.editor.editTitle' : 'audits.editor.newTitle');

  const unread = [audit, standards, checklists].find((read) => read.loading || read.error);
  if (unread) {
    return (
      <Screen narrow title={title}>
        <ReadFallback read={unread} />
      </Screen>
    );
  }
  if (!audit.data && standards.items.length === 0) {
    return (
      <Screen narrow title={title}>
        <EmptyState
          icon="standard"
          title={t('audits.editor.noStandards')}
          hint={t('audits.editor.noStandardsHint')}
        >
          <Button label={t('audits.editor.openStandards')} onPress={() => navigation.navigate('Standards')} />
        </EmptyState>
      </Screen>
    );
  }

  const checklist = checklists.items.find((one) => one.id === checklistId && !one.archived);
  const fresh: AuditValues = {
    title: '',
    standardId: standards.items.length === 1 ? (standards.items[0]?.id ?? null) : null,
    checklistId: null,
    questions: [],
    departmentId,
    leadAuditorId: userId,
    scheduledDate: isDay(scheduledDate) ? scheduledDate : today,
    ...(checklist && valuesFrom(checklist, standards.items)),
  };
  return (
    <AuditForm
      title={title}
      audit={audit.data}
      initialValues={audit.data ? valuesOf(audit.data) : fresh}
      standards={standards.items}
      checklists={checklists.items}
    />
  );
}
