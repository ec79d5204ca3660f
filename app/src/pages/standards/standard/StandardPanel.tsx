import { mayManageChecklists, mayManageStandards, type Standard } from '@hqms/domain/standards';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, ParkedNotice, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor } from '../../../services/core';
import { clauseEntries } from '../parts/entries';
import { EntryList } from '../parts/EntryList';
import { ExportButton } from '../parts/ExportButton';

interface StandardPanelProps {
  standard: Standard;
  /** Beside a list, where the screen's title is not the standard's. */
  titled?: boolean;
}

export function StandardPanel({ standard, titled }: StandardPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actor = useActor();
  const { id, code, title, clauses } = standard;
  const entries = useMemo(() => clauseEntries(clauses), [clauses]);
  const edit = (): void => navigation.navigate('StandardEditor', { id });

  return (
    <EntryList
      entries={entries}
      searchLabel={t('standards.clauses.search')}
      empty={{ icon: 'standard', title: t('standards.clauses.none') }}
      header={
        <>
          <ParkedNotice id={id} onEdit={edit} />
          <Card>
            {titled && (
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
            )}
            <Text variant="caption">{`${code} · ${t('standards.clauses.count', { count: clauses.length })}`}</Text>
            <ButtonRow>
              {mayManageChecklists(actor) && (
                <Button
                  label={t('standards.detail.makeChecklist')}
                  icon="checklist"
                  onPress={() => navigation.navigate('ChecklistEditor', { standardId: id })}
                />
              )}
              {mayManageStandards(actor) && (
                <Button label={t('common.edit')} icon="edit" variant="secondary" onPress={edit} />
              )}
              <ExportButton kind="standard" id={id} name={code} />
            </ButtonRow>
          </Card>
        </>
      }
    />
  );
}
