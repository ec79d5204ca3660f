import type { Id } from '@hqms/domain/records';
import { questionFromClause, type Clause, type Question } from '@hqms/domain/standards';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiPicker } from '../../../components';
import { clauseOptions } from './clauseOptions';

interface ClausePickerProps {
  clauses: readonly Clause[];
  /** Called on closing, with a question for each ticked clause. */
  onPicked: (questions: Question[]) => void;
}

export function ClausePicker({ clauses, onPicked }: ClausePickerProps): ReactElement {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<Id[]>([]);
  const options = useMemo(() => clauseOptions(clauses), [clauses]);
  function close(): void {
    const chosen = new Set(ticked);
    onPicked(clauses.filter(({ id }) => chosen.has(id)).map(questionFromClause));
  }
  return (
    <MultiPicker
      title={t('standards.questions.fromClauses')}
      options={options}
      value={ticked}
      onChange={setTicked}
      onClose={close}
    />
  );
}
