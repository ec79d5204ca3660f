import { refuseField, requireAllowed } from '../errors';
import { isSameValue, newRecord, withChanges, type Occasion } from '../records';
import { requireDistinct } from '../validation';
import { mayEditPrograms } from './access';
import type { MarkedQuestion, NewProgram, ProgramEdit } from './schemas';
import type { TrainingProgram } from './types';

/** The question as it is stored. `prefix` goes before the name of a refused field. */
export function checkedQuestion(question: MarkedQuestion, prefix = ''): MarkedQuestion {
  const { correctIndex } = question;
  const options = question.options.map((option) => option.trim());
  if (correctIndex >= options.length) refuseField(`${prefix}correctIndex`, 'notAnOption');
  // A learner could not tell the right one from its twin.
  requireDistinct(options, (index) => `${prefix}options[${index}]`);
  return { text: question.text.trim(), options, correctIndex };
}

const checkedQuiz = (questions: readonly MarkedQuestion[]): MarkedQuestion[] =>
  questions.map((question, index) => checkedQuestion(question, `questions[${index}].`));

export function createProgram(input: NewProgram, occasion: Occasion): TrainingProgram {
  requireAllowed(mayEditPrograms(occasion.actor));
  return {
    ...newRecord(input.id, occasion),
    title: input.title.trim(),
    documentId: input.documentId ?? null,
    validityMonths: input.validityMonths,
    passMark: input.passMark,
    questions: checkedQuiz(input.questions),
    quizVersion: 1,
  };
}

/** Passes that were already earned keep their score and expiry. */
export function editProgram(
  program: TrainingProgram,
  edit: ProgramEdit,
  { actor }: Occasion,
): TrainingProgram {
  requireAllowed(mayEditPrograms(actor));
  return withChanges(program, {
    ...edit,
    title: edit.title?.trim(),
    questions: edit.questions && checkedQuiz(edit.questions),
  });
}

/** `edited` as the next version of `program`. A new title, document or validity leaves quizzes under way valid. */
export function withQuizVersion(program: TrainingProgram, edited: TrainingProgram): TrainingProgram {
  const isSameQuiz = edited.passMark === program.passMark && isSameValue(edited.questions, program.questions);
  return isSameQuiz ? edited : { ...edited, quizVersion: program.version + 1 };
}
