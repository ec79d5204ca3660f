import type { Day } from '@hqms/domain/calendar';
import {
  FREQUENCY_MONTHS,
  spreadDates,
  type Frequency,
  type ProgrammeDepartment,
} from '@hqms/domain/planning';
import { LIMITS, type Id } from '@hqms/domain/records';

export type Adjustment = Partial<Omit<ProgrammeDepartment, 'departmentId'>>;

export interface ProgrammeValues {
  checklistId: Id | null;
  departments: Id[];
  frequency: Frequency;
  count: number | null;
  start: Day;
  leadAuditorId: Id;
  workingDays: boolean;
  /** By department: what the user changed in the preview. */
  adjustments: Record<Id, Adjustment>;
}

export function visitsOf(values: ProgrammeValues, weekend: readonly number[]): ProgrammeDepartment[] {
  const { departments, start, leadAuditorId, adjustments } = values;
  const dates = spreadDates(start, departments.length, weekend);
  return departments.map((departmentId, index) => ({
    departmentId,
    leadAuditorId,
    firstDate: dates[index] ?? start,
    ...adjustments[departmentId],
  }));
}

export interface Rhythm {
  everyMonths: number;
  count: number;
  /** The weekdays that repeats keep off. */
  avoid: readonly number[];
}

/** For the preview, which takes a count that is half typed or out of range as one. */
export function rhythmOf(
  { frequency, count, workingDays }: ProgrammeValues,
  weekend: readonly number[],
): Rhythm {
  const isSound = count !== null && Number.isInteger(count) && count >= 1 && count <= LIMITS.programmeAudits;
  return {
    everyMonths: FREQUENCY_MONTHS[frequency],
    count: isSound ? count : 1,
    avoid: workingDays ? weekend : [],
  };
}
