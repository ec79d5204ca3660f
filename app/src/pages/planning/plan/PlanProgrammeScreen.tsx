import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ReadFallback, Screen } from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useChecklists } from '../../../services/standards';
import { ProgrammeForm } from './ProgrammeForm';

export function PlanProgrammeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wanted = useParams<'PlanProgramme'>()?.checklistId;
  const { items, ...read } = useChecklists({ archived: false });

  if (items.length > 0) {
    const checklistId = wanted ?? (items.length === 1 ? items[0]?.id : undefined);
    return <ProgrammeForm checklists={items} checklistId={checklistId ?? null} />;
  }
  return (
    <Screen narrow title={t('planning.planProgramme')}>
      {read.loading || read.error ? (
        <ReadFallback read={read} />
      ) : (
        <EmptyState
          icon="checklist"
          title={t('planning.plan.noChecklists')}
          hint={t('planning.plan.noChecklistsHint')}
        >
          <Button
            label={t('planning.plan.importChecklist')}
            icon="upload"
            onPress={() => navigation.replace('Import', { kind: 'checklist' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
