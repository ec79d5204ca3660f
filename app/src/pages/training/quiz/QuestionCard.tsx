import type { QuizQuestion } from '@hqms/domain/training';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CheckboxField, Stack, Text } from '../../../components';
import { space } from '../../../theme';

/** By the question's position: the chosen option, and the wording under which it was chosen. */
export type Choices = Partial<Record<string, { option: number; wording: string }>>;

export const wordingOf = ({ text, options }: QuizQuestion): string => JSON.stringify([text, options]);

interface QuestionCardProps {
  question: QuizQuestion;
  index: number;
  answer: number | null;
  isMissed: boolean;
  onChoose: (choices: Choices) => void;
}

export const QuestionCard = memo(function QuestionCard(props: QuestionCardProps): ReactElement {
  const { question, index, answer, isMissed, onChoose } = props;
  const { t } = useTranslation();
  return (
    <Card title={t('training.question.numbered', { number: index + 1 })} gap={space.sm}>
      <Text variant="strong">{question.text}</Text>
      <Stack gap={0} role="radiogroup" aria-label={question.text}>
        {question.options.map((label, option) => (
          <CheckboxField
            key={option}
            role="radio"
            label={label}
            value={option === answer}
            onChange={() => onChoose({ [index]: { option, wording: wordingOf(question) } })}
          />
        ))}
      </Stack>
      {isMissed && (
        <Text variant="caption" tone="bad">
          {t('training.quiz.chooseOne')}
        </Text>
      )}
    </Card>
  );
});
