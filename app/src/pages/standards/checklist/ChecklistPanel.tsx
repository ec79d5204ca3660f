import { mayManageChecklists, type Checklist } from '@hqms/domain/standards';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow, Card, Notice, ParkedNotice, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor } from '../../../services/core';
import { useStandard } from '../../../services/standards';
import { UpdatePlanned } from '../../planning/UpdatePlanned';
import { questionEntries } from '../parts/entries';
import { EntryList } from '../parts/EntryList';
import { ExportButton } from '../parts/ExportButton';
import { standardName } from '../parts/standardOptions';
import { ChecklistVerbs } from './ChecklistVerbs';

interface ChecklistPanelProps {
  checklist: Checklist;
  /** Beside a list, where the screen's title is not the checklist's. */
  titled?: boolean;
}

export function ChecklistPanel({ checklist, titled }: ChecklistPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayManage = mayManageChecklists(useActor());
  const { id, title, questions, archived } = checklist;
  const standard = useStandard(checklist.standardId).data;
  const entries = useMemo(() => questionEntries(questions, standard?.clauses), [questions, standard]);
  const facts = [
    standard && standardName(standard),
    t('standards.questions.count', { count: questions.length }),
  ];

  return (
    <EntryList
      entries={entries}
      searchLabel={t('standards.questions.search')}
      empty={{ icon: 'checklist', title: t('standards.questions.none') }}
      header={
        <>
          <ParkedNotice id={id} onEdit={() => navigation.navigate('ChecklistEditor', { id })} />
          <UpdatePlanned checklistId={id} />
          <Card>
            {titled && (
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
            )}
            <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
            {archived && (
              <Notice
                icon="archive"
                title={t('standards.archived')}
                message={t('standards.detail.archivedNote')}
              />
            )}
            <ButtonRow>
              {mayManage && <ChecklistVerbs checklist={checklist} />}
              <ExportButton kind="checklist" id={id} name={title} />
            </ButtonRow>
          </Card>
        </>
      }
    />
  );
}
