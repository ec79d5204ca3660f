import { LIMITS } from '@hqms/domain/records';
import type { Clause } from '@hqms/domain/standards';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Inline, Notice } from '../../../components';
import { clauseEntries } from '../parts/entries';
import { EntryList } from '../parts/EntryList';
import { useListEditing } from '../parts/useListEditing';
import { ClauseDialog } from './ClauseDialog';

interface ClausesEditorProps {
  value: Clause[];
  onChange: (clauses: Clause[]) => void;
  error: string | undefined;
  /** The form's other fields. */
  header: ReactNode;
}

export function ClausesEditor({ value: clauses, onChange, error, header }: ClausesEditorProps): ReactElement {
  const { t } = useTranslation();
  const { add, open, renderControls, edited } = useListEditing(clauses, onChange);
  const entries = useMemo(() => clauseEntries(clauses), [clauses]);
  const whyNoMore = clauses.length >= LIMITS.clauses ? t('errors.tooMany', { max: LIMITS.clauses }) : null;
  return (
    <>
      <EntryList
        entries={entries}
        onOpen={open}
        renderControls={renderControls}
        searchLabel={t('standards.clauses.search')}
        empty={{
          icon: 'standard',
          title: t('standards.clauses.none'),
          hint: t('standards.clauses.noneHint'),
        }}
        header={
          <>
            {header}
            <Card title={t('standards.clauses.count', { count: clauses.length })}>
              <Inline>
                <Button
                  label={t('standards.clauses.add')}
                  icon="add"
                  variant="secondary"
                  disabledReason={whyNoMore}
                  onPress={add}
                />
              </Inline>
              {error !== undefined && <Notice tone="bad" message={error} />}
            </Card>
          </>
        }
      />
      {edited && <ClauseDialog key={edited.serial} edited={edited} />}
    </>
  );
}
