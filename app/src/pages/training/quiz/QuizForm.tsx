import { attemptSchema, type TrainingAssignment, type TrainingProgram } from '@hqms/domain/training';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, useForm } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useDraft } from '../../../services/core';
import { useTrainingWrites } from '../../../services/training';
import { QuestionCard, wordingOf, type Choices } from './QuestionCard';

const SCHEMA = attemptSchema.pick(['answers']);
const NO_CHOICES: Choices = {};

interface QuizFormProps {
  assignment: TrainingAssignment;
  program: TrainingProgram;
}

/** Answers are kept on the device until they are handed in, so leaving to look at the document loses none. */
export function QuizForm({ assignment, program }: QuizFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useTrainingWrites();
  const draft = useDraft<Choices>(`quiz:${assignment.id}`);
  const chosen = useRef(draft.initial ?? NO_CHOICES);
  const { questions } = program;

  // The program may be edited while its quiz is open. Only answers to unchanged questions then stand.
  const answersIn = (choices: Choices): (number | null)[] =>
    questions.map((question, index) => {
      const choice = choices[index];
      return choice?.wording === wordingOf(question) ? choice.option : null;
    });
  const form = useForm({
    schema: SCHEMA,
    initialValues: draft.initial ?? NO_CHOICES,
    toInput: (choices) => ({ answers: answersIn(choices) }),
    async onSubmit({ answers }) {
      await writes.attempt(assignment, program, answers);
      draft.clear();
      navigation.goBack();
    },
  });
  // One function throughout, so that a tap redraws one card of fifty.
  const [onChoose] = useState(() => (choice: Choices): void => {
    form.set(choice);
    chosen.current = { ...chosen.current, ...choice };
    draft.save(chosen.current);
  });

  const answers = answersIn(form.values);
  const left = answers.filter((answer) => answer === null).length;
  const showsGaps = left > 0 && form.error !== undefined;
  return (
    <FormScreen
      form={{
        ...form,
        dirty: false,
        error: showsGaps ? t('training.quiz.left', { count: left }) : form.error,
      }}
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
