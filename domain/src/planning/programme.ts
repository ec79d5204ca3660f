import {
  createAudit,
  mayRunAudits,
  pendingTally,
  planQuestions,
  requireAuditor,
  type Audit,
  type AuditQuestion,
  type PlannedAudit,
  type PlanSources,
} from '../audits';
import { addMonths, isDay } from '../calendar';
import { refuseField, requireAllowed } from '../errors';
import { requireActiveDepartment, type Department, type Person } from '../people';
import { LIMITS, type Id, type Occasion } from '../records';
import type { Standard } from '../standards';
import { requireDistinct } from '../validation';
import { repeatDates } from './dates';
import type { NewProgramme } from './schemas';

/** A programme is no record of its own: it is the audits that carry its id. */
export interface Programme<A extends Audit = Audit> {
  id: Id;
  audits: A[];
}

export interface ProgrammeSources extends Required<PlanSources> {
  department: (id: Id) => Department | undefined;
  person: (id: Id) => Person | undefined;
}

/** How many of a checklist's planned audits ask other questions than it now does. */
export interface PlannedUse {
  outdated: number;
}

export const FREQUENCY_MONTHS = { once: 1, monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 } as const;
export type Frequency = keyof typeof FREQUENCY_MONTHS;
export const FREQUENCIES = Object.keys(FREQUENCY_MONTHS) as Frequency[];

export const roundsInAYear = (frequency: Frequency): number =>
  frequency === 'once' ? 1 : 12 / FREQUENCY_MONTHS[frequency];

/** How many audits of that length one request may write. */
export const auditsAtATime = (questions: number): number =>
  Math.min(LIMITS.programmeAudits, Math.floor(LIMITS.programmeQuestions / Math.max(1, questions)));

export function requireProgrammeFits(audits: number, questionsEach: number): void {
  if (questionsEach === 0) refuseField('checklistId', 'checklistEmpty');
  if (audits > LIMITS.programmeAudits) {
    refuseField('count', 'tooManyAudits', { total: audits, max: LIMITS.programmeAudits });
  }
  const total = audits * questionsEach;
  if (total > LIMITS.programmeQuestions) {
    refuseField('count', 'tooManyPlannedQuestions', { total, max: LIMITS.programmeQuestions });
  }
}

function requirePlannable(
  { departments, everyMonths, count }: NewProgramme,
  sources: ProgrammeSources,
): void {
  requireProgrammeFits(departments.length * count, sources.checklist.questions.length);
  requireDistinct(
    departments.map((one) => one.departmentId),
    (index) => `departments[${index}].departmentId`,
  );
  departments.forEach(({ departmentId, leadAuditorId, firstDate }, index) => {
    requireActiveDepartment(sources.department(departmentId), `departments[${index}].departmentId`);
    requireAuditor(sources.person(leadAuditorId), `departments[${index}].leadAuditorId`);
    if (!isDay(addMonths(firstDate, everyMonths * (count - 1)))) refuseField('count', 'tooFarAhead');
  });
}

/** A checklist's questions have their ids already, so this needs no occasion to make any. */
export const questionsFromChecklist = (sources: Required<PlanSources>): AuditQuestion[] =>
  planQuestions(undefined, sources, [], { newId: () => refuseField('questions', 'required') });

/** A planned audit brought up to date with its checklist, which may have moved to another standard. */
export function withQuestionsOf(
  audit: PlannedAudit,
  standard: Standard,
  questions: AuditQuestion[],
): PlannedAudit {
  const { id: standardId, code: standardCode, title: standardTitle } = standard;
  return {
    ...audit,
    standardId,
    standardCode,
    standardTitle,
    questions,
    tally: pendingTally(questions.length),
  };
}

/** Department by department, each in date order. All of them share one array of questions. */
export function planProgramme(
  input: NewProgramme,
  sources: ProgrammeSources,
  occasion: Occasion,
): Programme<PlannedAudit> {
  requireAllowed(mayRunAudits(occasion.actor));
  requirePlannable(input, sources);
  const { standard, checklist } = sources;
  const questions = questionsFromChecklist(sources);
  const programmeId = input.id ?? occasion.newId();
  const common = { title: input.title ?? checklist.title, checklistId: checklist.id, programmeId };
  const avoid = input.workingDays ? occasion.weekend : [];
  const audits = input.departments.flatMap(({ departmentId, leadAuditorId, firstDate }) =>
    repeatDates(firstDate, input, avoid).map((scheduledDate) =>
      createAudit({ ...common, departmentId, leadAuditorId, scheduledDate }, standard, questions, occasion),
    ),
  );
  return { id: programmeId, audits };
}

/** Worth a note, since an auditor should be independent. It blocks nothing: a small hospital has no choice. */
export const auditsOwnDepartment = (
  auditor: Pick<Person, 'departmentIds'> | undefined,
  departmentId: Id | undefined,
): boolean => auditor?.departmentIds.some((id) => id === departmentId) ?? false;
