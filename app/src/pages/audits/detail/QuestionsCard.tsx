import type { AuditQuestion } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Rows } from '../../../components';
import { useFirstFew } from '../useFirstFew';

export function QuestionsCard({ questions }: { questions: readonly AuditQuestion[] }): ReactElement | null {
  const { t } = useTranslation();
  const [shown, more] = useFirstFew(questions);
  if (questions.length === 0) return null;
  return (
    <Card title={t('round.audit.questions', { count: questions.length })}>
      <Rows>
        {shown.map(({ id, question, section, clauseRef }) => (
          <Row key={id} title={question} caption={[section, clauseRef].filter(Boolean).join(' · ')} />
        ))}
      </Rows>
      {more}
    </Card>
  );
}
