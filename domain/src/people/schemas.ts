import type { InferType } from 'yup';
import { isTimeZone } from '../calendar';
import { LIMITS, ROLES } from '../records';
import { field } from '../validation';

const LONGEST_IDENTITY = 254;
const LONGEST_TOKEN = 200;

const identity = field.filledText(LONGEST_IDENTITY);
const timeZone = field.checkedString('notATimeZone', isTimeZone);
// Six at most, so that a week always has a working day.
const weekend = field.list(field.whole(0, 6).defined(), 6);
const departmentIds = field.list(field.id().defined(), LIMITS.departmentsPerUser);

export const signInSchema = field.shape({
  identity: identity.defined(),
  // A code sets the password, so only then does its length matter.
  password: field
    .filledText(LIMITS.passwordMax)
    .defined()
    .test(
      'passwordTooShort',
      field.problem('passwordTooShort', { min: LIMITS.passwordMin }),
      (value, { parent }) =>
        !(parent as { code?: string }).code || !field.fitsIn(value, LIMITS.passwordMin - 1),
    ),
  code: field.text(LONGEST_TOKEN),
  displayName: field.name(),
});
export type SignIn = InferType<typeof signInSchema>;

export const refreshSchema = field.shape({ refreshToken: field.filledText(LONGEST_TOKEN).defined() });

export const newOrganisationSchema = field.shape({
  name: field.name().defined(),
  timeZone: timeZone.defined(),
  weekend,
});
export type NewOrganisation = InferType<typeof newOrganisationSchema>;

export const organisationEditSchema = field.shape({
  version: field.version(),
  name: field.name(),
  timeZone,
  weekend,
});
export type OrganisationEdit = InferType<typeof organisationEditSchema>;

export const newDepartmentSchema = field.shape({ id: field.id(), name: field.name().defined() });
export type NewDepartment = InferType<typeof newDepartmentSchema>;

export const departmentEditSchema = field.shape({
  version: field.version(),
  name: field.name(),
  active: field.flag(),
});
export type DepartmentEdit = InferType<typeof departmentEditSchema>;

export const newUserSchema = field.shape({
  id: field.id(),
  identitySubject: identity.defined(),
  displayName: field.name().defined(),
  role: field.choice(ROLES).defined(),
  departmentIds,
});
export type NewUser = InferType<typeof newUserSchema>;

export const userEditSchema = field.shape({
  version: field.version(),
  displayName: field.name(),
  role: field.choice(ROLES),
  departmentIds,
  active: field.flag(),
});
export type UserEdit = InferType<typeof userEditSchema>;

export const departmentFilterSchema = field.shape({ active: field.flag() });
export type DepartmentFilter = InferType<typeof departmentFilterSchema>;

export const peopleFilterSchema = field.shape({ active: field.flag(), role: field.choice(ROLES) });
export type PeopleFilter = InferType<typeof peopleFilterSchema>;
