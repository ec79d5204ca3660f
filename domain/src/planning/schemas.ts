import type { InferType } from 'yup';
import { LIMITS } from '../records';
import { field } from '../validation';

const LONGEST_INTERVAL_MONTHS = 60;

const programmeDepartmentSchema = field.shape({
  departmentId: field.id().defined(),
  leadAuditorId: field.id().defined(),
  firstDate: field.day().defined(),
});
export type ProgrammeDepartment = InferType<typeof programmeDepartmentSchema>;

export const newProgrammeSchema = field.shape({
  id: field.id(),
  checklistId: field.id().defined(),
  /** The audits' title. The checklist's, unless given. */
  title: field.title(),
  departments: field.list(programmeDepartmentSchema.defined(), LIMITS.programmeAudits, 1).defined(),
  everyMonths: field.whole(1, LONGEST_INTERVAL_MONTHS).defined(),
  /** Audits in each department. */
  count: field.whole(1, LIMITS.programmeAudits).defined(),
  /** Moves a repeat that falls on the weekend to a working day of the same month. */
  workingDays: field.flag(),
});
export type NewProgramme = InferType<typeof newProgrammeSchema>;

/** `version` and `scheduledDate` are those of the audit from which the change applies. */
export const seriesEditSchema = field.shape({
  version: field.version(),
  scheduledDate: field.day(),
  leadAuditorId: field.id(),
  workingDays: field.flag(),
});
export type SeriesEdit = InferType<typeof seriesEditSchema>;

/** Work stays where it is when nobody is named to take it. */
export const handOverSchema = field.shape({
  leadAuditorId: field.id(),
  ownerId: field.id(),
  reason: field.text(),
});
export type HandOver = InferType<typeof handOverSchema>;
