import type { QuizQuestion } from '@hqms/domain/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components';

interface QuestionRowProps {
  question: QuizQuestion;
  index: number;
  onPress?: () => void;
}

/** A question with its correct answer, for those who edit programs. */
export function QuestionRow({ question, index, onPress }: QuestionRowProps): ReactElement {
  const { t } = useTranslation();
  const answer = question.options[question.correctIndex ?? -1];
  return (
    <Row
      title={`${index + 1}. ${question.text}`}
      caption={answer && t('training.question.correctIs', { answer })}
      onPress={onPress}
    />
  );
}
