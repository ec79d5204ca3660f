import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { by, cast, refusal } from '../../test/hospital';
import { addDays, type Day } from '../calendar';
import { createUser } from '../people';
import { agedTo, assignTraining, createProgram, isOpenAssignment, isTrainingOverdue } from '.';
import { markAttempt, quizScore, renewalOf, type TrainingAssignment } from '.';

const SEEDED = { seed: 7, numRuns: 200 };

const { userId, role, departmentIds } = cast.nurse;
const nurse = createUser(
  { id: userId, identitySubject: 'nurse', displayName: 'Nurse', role, departmentIds },
  by(cast.admin),
);

function programOf(size: number, passMark: number, validityMonths = 12) {
  const questions = Array.from({ length: size }, (_, index) => ({
    text: `Question ${index + 1}`,
    options: ['A', 'B', 'C'],
    correctIndex: index % 3,
  }));
  return createProgram({ title: 'Hand hygiene', validityMonths, passMark, questions }, by(cast.officer));
}

function assigned({ id: programId }, dueDate = '2026-03-10') {
  const roster = { people: [nurse], department: undefined, assignments: [] };
  return assignTraining({ programId, dueDate, userIds: [userId] }, roster, by(cast.manager))[0]!;
}

const on = (today: Day) =>
  by(cast.nurse, { today, at: `${today}T12:00:00.000Z`, now: `${today}T12:00:00.000Z` });

const answersTo = ({ questions }, right: number): number[] =>
  questions.map(({ correctIndex }, index) => (index < right ? correctIndex : (correctIndex + 1) % 3));

const take = (program, right: number, day = '2026-03-10', assignment = assigned(program)) =>
  markAttempt(assignment, program, { programVersion: 1, answers: answersTo(program, right) }, on(day));

describe('marking', () => {
  it.each([
    [35, 44, 80, 79, 'failed'],
    [29, 50, 58, 58, 'passed'],
    [4, 5, 80, 80, 'passed'],
    [0, 1, 0, 0, 'passed'],
  ])('%i of %i at a pass mark of %i scores %i and is %s', (right, size, passMark, score, status) => {
    expect(take(programOf(size, passMark), right)).toMatchObject({ score, status });
  });

  it('rounds every possible score down', () => {
    for (let size = 1; size <= 50; size += 1) {
      const program = programOf(size, 80);
      for (let right = 0; right <= size; right += 1) {
        const exact = Number((BigInt(right) * 100n) / BigInt(size));
        expect(quizScore(program.questions, answersTo(program, right))).toBe(exact);
      }
    }
  });

  it('passes exactly those whose unrounded share reaches the mark', () => {
    const quizzes = fc
      .integer({ min: 1, max: 50 })
      .chain((size) => fc.tuple(fc.constant(size), fc.nat(size), fc.nat(100)));
    const property = fc.property(quizzes, ([size, right, passMark]) => {
      const { status, expiresAt } = take(programOf(size, passMark), right);
      expect([status, expiresAt]).toEqual(
        right * 100 >= passMark * size ? ['passed', '2027-03-10'] : ['failed', null],
      );
    });
    fc.assert(property, SEEDED);
  });

  it('gives a pass of 31 January 2025 one month until 28 February', () => {
    expect(take(programOf(1, 100, 1), 1, '2025-01-31').expiresAt).toBe('2025-02-28');
  });

  it('refuses an attempt at an earlier version of the quiz', () => {
    expect(refusal(() => take({ ...programOf(2, 50), version: 2, quizVersion: 2 }, 2))).toBe('quizChanged');
  });
});

it('is overdue from the day after its due date, until it is passed', () => {
  const program = programOf(1, 100);
  const overdueOn = (day: Day) =>
    [assigned(program), take(program, 0), take(program, 1)].map((one) => isTrainingOverdue(one, day));
  expect(overdueOn('2026-03-10')).toEqual([false, false, false]);
  expect(overdueOn('2026-03-11')).toEqual([true, true, false]);
});

it('renews each expired pass exactly once, whenever and however often the server looks', () => {
  const steps = fc.array(fc.record({ days: fc.oneof(fc.nat(2), fc.nat(90)), passes: fc.boolean() }), {
    maxLength: 40,
    size: 'max',
  });
  const property = fc.property(fc.integer({ min: 1, max: 3 }), steps, (months, story) => {
    const program = programOf(1, 100, months);
    let today = '2026-01-31';
    let history: TrainingAssignment[] = [assigned(program, today)];
    for (const { days, passes } of story) {
      today = addDays(today, days);
      history = history.map((one) => agedTo(one, today));
      const renewal = renewalOf(history, nurse, on(today));
      if (renewal) {
        expect(renewal.dueDate).toBe(addDays(today, 30));
        history.push(renewal);
      }
      const lapsed = history.filter(({ expiresAt }) => expiresAt !== null && expiresAt < today);
      expect(history.filter(({ status }) => status === 'expired')).toEqual(lapsed);
      expect(history).toHaveLength(lapsed.length + 1);
      if (passes)
        history = history.map((one) => (isOpenAssignment(one) ? take(program, 1, today, one) : one));
    }
  });
  fc.assert(property, SEEDED);
});
