import { isAdmin, isQualityRole, type Membership } from '../records';
import type { QuizQuestion } from '../training';
import type { Entity } from './entities';

function without<T extends object>(values: T, field: string): T {
  if (!(field in values)) return values;
  return Object.fromEntries(Object.entries(values).filter(([name]) => name !== field)) as T;
}

function withoutAnswers<T extends { questions?: QuizQuestion[] | null }>(program: T): T {
  if (!program.questions) return program;
  return { ...program, questions: program.questions.map(({ text, options }) => ({ text, options })) };
}

/** Takes out the fields that this reader may not see, from a whole record or from some of its values. */
export function redact<T extends object>(actor: Membership, entity: Entity, values: T): T {
  switch (entity) {
    case 'complaint':
      return isQualityRole(actor) ? values : without(values, 'patientRef');
    case 'trainingProgram':
      return isQualityRole(actor) ? values : withoutAnswers(values);
    case 'user':
      return isAdmin(actor) ? values : without(values, 'identitySubject');
    default:
      return values;
  }
}

/** Takes out what no device may keep in its stored cache, whoever uses it. */
export function forDeviceStorage<T extends object>(entity: Entity, record: T): T {
  return entity === 'complaint' ? without(record, 'patientRef') : record;
}
