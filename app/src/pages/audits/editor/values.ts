import type { Day } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';
import { copiedQuestions, type Checklist, type Question, type Standard } from '@hqms/domain/standards';
import type { WholeAudit } from '../../../services/audits';

export interface AuditValues {
  title: string;
  standardId: Id | null;
  /** Set while the questions are exactly those of a checklist that was chosen in this form. */
  checklistId: Id | null;
  departmentId: Id | null;
  leadAuditorId: Id;
  scheduledDate: Day;
  questions: Question[];
}

export function valuesOf(audit: WholeAudit): AuditValues {
  const { title, standardId, departmentId, leadAuditorId, scheduledDate } = audit;
  const questions = audit.questions.map(({ clauseRef, clauseText, ...question }) => question);
  return { title, standardId, checklistId: null, departmentId, leadAuditorId, scheduledDate, questions };
}

export function valuesFrom(
  { id, title, standardId, questions }: Checklist,
  standards: readonly Standard[],
): Pick<AuditValues, 'title' | 'standardId' | 'checklistId' | 'questions'> {
  const standard = standards.find((one) => one.id === standardId);
  return {
    title,
    standardId,
    checklistId: id,
    questions: standard ? copiedQuestions(questions, standard) : questions,
  };
}

export function inputOf({ checklistId, questions, ...details }: AuditValues): object {
  return { ...details, ...(checklistId ? { checklistId } : { questions }) };
}
