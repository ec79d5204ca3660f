import type { Checklist } from '@hqms/domain/standards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useAttempt } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useStandardWrites } from '../../../services/standards';

export function ChecklistVerbs({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const writes = useStandardWrites();
  const { id, archived, questions } = checklist;
  const toggleArchived = (): void =>
    attempt(
      () => writes.editChecklist(checklist, { archived: !archived }),
      t(archived ? 'standards.detail.restoredDone' : 'standards.detail.archivedDone'),
    );

  return (
    <>
      {!archived && (
        <Button
          label={t('standards.detail.plan')}
          icon="calendar"
          disabledReason={questions.length === 0 ? t('standards.detail.planNeedsQuestions') : null}
          onPress={() => navigation.navigate('PlanProgramme', { checklistId: id })}
        />
      )}
      <Button
        label={t('common.edit')}
        icon="edit"
        variant="secondary"
        onPress={() => navigation.navigate('ChecklistEditor', { id })}
      />
      <Button
        label={t('standards.detail.copy')}
        icon="copy"
        variant="secondary"
        onPress={() => navigation.navigate('ChecklistEditor', { copyOf: id })}
      />
      <Button
        label={t(archived ? 'standards.detail.restore' : 'standards.detail.archive')}
        icon={archived ? 'undo' : 'archive'}
        variant="secondary"
        onPress={toggleArchived}
      />
    </>
  );
}
