import { TRAINING_LIMITS, type QuizQuestion } from '@hqms/domain/training';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Rows, Text, type FieldBinding } from '../../../components';
import { QuestionDialog } from './QuestionDialog';
import { QuestionRow } from './QuestionRow';

const max = TRAINING_LIMITS.questions;

export function QuestionsField({ value, onChange, error }: FieldBinding<QuizQuestion[]>): ReactElement {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<number | null>(null);
  const replace = (index: number, ...questions: QuizQuestion[]): void =>
    onChange([...value.slice(0, index), ...questions, ...value.slice(index + 1)]);

  return (
    <Card title={t('training.fields.questions')}>
      {value.length === 0 ? (
        <Text variant="caption">{t('training.form.questionsHint', { max })}</Text>
      ) : (
        <Rows>
          {value.map((question, index) => (
            <QuestionRow key={index} {...{ question, index }} onPress={() => setEdited(index)} />
          ))}
        </Rows>
      )}
      {error !== undefined && (
        <Text variant="caption" tone="bad" role="alert">
          {error}
        </Text>
      )}
      <Button
        label={t('training.question.add')}
        icon="add"
        variant="secondary"
        disabledReason={value.length >= max ? t('training.form.full', { max }) : null}
        onPress={() => setEdited(value.length)}
      />
      {edited !== null && (
        <QuestionDialog
          number={edited + 1}
          question={value[edited]}
          onSave={(question) => replace(edited, question)}
          onRemove={() => replace(edited)}
          onClose={() => setEdited(null)}
        />
      )}
    </Card>
  );
}
