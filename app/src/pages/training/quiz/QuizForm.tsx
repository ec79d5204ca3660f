import { attemptSchema, type TrainingAssignment, type TrainingProgram } from '@hqms/domain/training';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, useForm } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useTrainingWrites } from '../../../services/training';
import { QuestionCard, wordingOf, type Choices } from './QuestionCard';

const SCHEMA = attemptSchema.pick(['answers']);
const NO_CHOICES: Choices = {};

interface QuizFormProps {
  assignment: TrainingAssignment;
  program: TrainingProgram;
}

export function QuizForm({ assignment, program }: QuizFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useTrainingWrites();
  const { questions } = program;

  // The program may be edited while its quiz is open. Only answers to unchanged questions then stand.
  const answersIn = (choices: Choices): (number | null)[] =>
    questions.map((question, index) => {
      const choice = choices[index];
      return choice?.wording === wordingOf(question) ? choice.option : null;
    });
  const form = useForm({
    schema: SCHEMA,
    initialValues: NO_CHOICES,
    toInput: (choices) => ({ answers: answersIn(choices) }),
    async onSubmit({ answers }) {
      await writes.attempt(assignment, program, answers);
      navigation.goBack();
    },
  });
  // One function throughout, so that a tap redraws one card of fifty.
  const [onChoose] = useState(() => form.set);

  const answers = answersIn(form.values);
  const left = answers.filter((answer) => answer === null).length;
  const showsGaps = left > 0 && form.error !== undefined;
  return (
    <FormScreen
      form={{ ...form, error: showsGaps ? t('training.quiz.left', { count: left }) : form.error }}
      title={program.title}
      subtitle={t('training.quiz.subtitle', { passMark: program.passMark })}
      submitLabel={t('training.quiz.submit')}
      dockNote={t('training.quiz.answered', { answered: answers.length - left, total: answers.length })}
    >
      {questions.map((question, index) => (
        <QuestionCard
          key={index}
          {...{ question, index, onChoose }}
          answer={answers[index] ?? null}
          isMissed={showsGaps && answers[index] === null}
        />
      ))}
    </FormScreen>
  );
}
