import { addMonths, localDay } from '../calendar';
import { Refusal, refuseField, requireAllowed } from '../errors';
import type { Occasion } from '../records';
import { mayAttempt } from './access';
import type { Attempt } from './schemas';
import { requireOpenAssignment } from './states';
import type { QuizQuestion, TrainingAssignment, TrainingProgram } from './types';

/** Rounded down, so that nobody passes with less than the mark. */
export function quizScore(questions: readonly QuizQuestion[], answers: readonly number[]): number {
  const right = questions.filter(({ correctIndex }, index) => answers[index] === correctIndex).length;
  // Multiplied first: 29 / 50 * 100 is just under 58 in floating point.
  return Math.floor((right * 100) / questions.length);
}

/** All that can be checked without the correct answers, and so on the learner's device. */
export function requireValidAttempt(
  assignment: TrainingAssignment,
  { version, quizVersion, questions }: TrainingProgram,
  { programVersion, answers }: Attempt,
  { actor }: Occasion,
): void {
  requireAllowed(mayAttempt(actor, assignment));
  requireOpenAssignment(assignment);
  if (programVersion < quizVersion || programVersion > version) throw new Refusal('quizChanged');
  if (answers.length !== questions.length) refuseField('answers', 'answerEach', { total: questions.length });
  const stray = questions.findIndex(({ options }, index) => options[answers[index] ?? -1] === undefined);
  if (stray >= 0) refuseField(`answers[${stray}]`, 'notAnOption');
}

/** The answers are not kept: beside a score they would tell a manager the correct ones. */
export function markAttempt(
  assignment: TrainingAssignment,
  program: TrainingProgram,
  attempt: Attempt,
  occasion: Occasion,
): TrainingAssignment {
  requireValidAttempt(assignment, program, attempt, occasion);
  const score = quizScore(program.questions, attempt.answers);
  if (score < program.passMark) return { ...assignment, status: 'failed', score };
  const expiresAt = addMonths(localDay(occasion.at, occasion.timeZone), program.validityMonths);
  return { ...assignment, status: 'passed', score, completedAt: occasion.at, expiresAt };
}
