import { LIMITS } from '@hqms/domain/records';
import type { Clause, Question, Standard } from '@hqms/domain/standards';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Notice } from '../../../components';
import { questionEntries } from '../parts/entries';
import { EntryList } from '../parts/EntryList';
import { useListEditing } from '../parts/useListEditing';
import { ClausePicker } from './ClausePicker';
import { QuestionDialog } from './QuestionDialog';

interface QuestionsEditorProps {
  questions: Question[];
  onChange: (questions: Question[]) => void;
  /** Whose clauses can be picked and linked. */
  standard: Standard | undefined;
  /** The form's other fields. */
  header?: ReactNode;
  error?: string;
}

const NO_CLAUSES: Clause[] = [];

/** Questions typed or picked from clauses. It is its screen's scrolling list, so the screen needs `scroll={false}`. */
export function QuestionsEditor({
  questions,
  onChange,
  standard,
  header,
  error,
}: QuestionsEditorProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const { add, open, renderControls, edited } = useListEditing(questions, onChange);
  const clauses = standard?.clauses ?? NO_CLAUSES;
  const entries = useMemo(() => questionEntries(questions, clauses), [questions, clauses]);
  const unasked = useMemo(() => {
    const asked = new Set(questions.map(({ id }) => id));
    return clauses.filter(({ id }) => !asked.has(id));
  }, [questions, clauses]);

  const whyNoMore =
    questions.length >= LIMITS.questions ? t('errors.tooMany', { max: LIMITS.questions }) : null;
  function whyNoClauses(): string | null {
    if (!standard) return t('standards.questions.needsStandard');
    if (clauses.length === 0) return t('standards.questions.noClauses');
    return unasked.length === 0 ? t('standards.questions.allAsked') : whyNoMore;
  }
  function addPicked(picked: Question[]): void {
    setPicking(false);
    if (picked.length > 0) onChange([...questions, ...picked]);
  }

  return (
    <>
      <EntryList
        entries={entries}
        onOpen={open}
        renderControls={renderControls}
        searchLabel={t('standards.questions.search')}
        empty={{
          icon: 'checklist',
          title: t('standards.questions.none'),
          hint: t('standards.questions.noneHint'),
        }}
        header={
          <>
            {header}
            <Card title={t('standards.questions.count', { count: questions.length })}>
              <ButtonRow>
                <Button
                  label={t('standards.questions.add')}
                  icon="add"
                  variant="secondary"
                  disabledReason={whyNoMore}
                  onPress={add}
                />
                <Button
                  label={t('standards.questions.fromClauses')}
                  icon="standard"
                  variant="secondary"
                  disabledReason={whyNoClauses()}
                  onPress={() => setPicking(true)}
                />
              </ButtonRow>
              {error !== undefined && <Notice tone="bad" message={error} />}
            </Card>
          </>
        }
      />
      {edited && (
        <QuestionDialog
          key={edited.serial}
          edited={edited}
          clauses={clauses}
          lastSection={questions.at(-1)?.section ?? null}
        />
      )}
      {isPicking && <ClausePicker clauses={unasked} onPicked={addPicked} />}
    </>
  );
}
