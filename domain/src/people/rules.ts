import { Refusal, refuseField } from '../errors';
import {
  isAdmin,
  isWanted,
  newRecord,
  withChanges,
  type Listing,
  type Membership,
  type Occasion,
} from '../records';
import { requireDistinct } from '../validation';
import type {
  DepartmentEdit,
  DepartmentFilter,
  NewDepartment,
  NewOrganisation,
  NewUser,
  OrganisationEdit,
  PeopleFilter,
  UserEdit,
} from './schemas';
import type { Department, Organisation, Person, User } from './types';

export const DEFAULT_WEEKEND: readonly number[] = [0, 6];

/** The organisation, its departments and its users. */
export const mayManagePeople = (actor: Membership): boolean => isAdmin(actor);

/** An identity as it is stored and compared. */
export const normalIdentity = (identity: string): string => identity.normalize('NFKC').trim().toLowerCase();

export function membershipOf(person: Pick<Person, 'id' | 'orgId' | 'role' | 'departmentIds'>): Membership {
  return { userId: person.id, orgId: person.orgId, role: person.role, departmentIds: person.departmentIds };
}

export function createOrganisation(input: NewOrganisation, occasion: Occasion): Organisation {
  return {
    ...newRecord(occasion.orgId, occasion),
    name: input.name.trim(),
    timeZone: input.timeZone,
    weekend: input.weekend ?? [...DEFAULT_WEEKEND],
    createdAt: occasion.now,
  };
}

export function editOrganisation(organisation: Organisation, edit: OrganisationEdit): Organisation {
  return withChanges(organisation, { ...edit, name: edit.name?.trim() });
}

export function createDepartment(input: NewDepartment, occasion: Occasion): Department {
  return { ...newRecord(input.id, occasion), name: input.name.trim(), active: true };
}

export function editDepartment(department: Department, edit: DepartmentEdit): Department {
  return withChanges(department, { ...edit, name: edit.name?.trim() });
}

export function createUser(input: NewUser, occasion: Occasion): User {
  const departmentIds = input.departmentIds ?? [];
  requireDistinct(departmentIds, () => 'departmentIds');
  return {
    ...newRecord(input.id, occasion),
    identitySubject: normalIdentity(input.identitySubject),
    displayName: input.displayName.trim(),
    role: input.role,
    departmentIds,
    active: true,
  };
}

export function editUser(user: User, edit: UserEdit, otherActiveAdmins: number): User {
  const next = withChanges(user, { ...edit, displayName: edit.displayName?.trim() });
  requireDistinct(next.departmentIds, () => 'departmentIds');
  const stepsDown = user.active && isAdmin(user) && !(next.active && isAdmin(next));
  if (stepsDown && otherActiveAdmins === 0) throw new Refusal('lastAdmin');
  return next;
}

/** Work can be given only to someone who can sign in. `path` is the field that names them. */
export function requireActivePerson(person: Person | undefined, path: string): Person {
  if (!person) refuseField(path, 'unknownRecord');
  if (!person.active) refuseField(path, 'inactivePerson');
  return person;
}

export function requireActiveDepartment(department: Department | undefined, path: string): Department {
  if (!department) refuseField(path, 'unknownRecord');
  if (!department.active) refuseField(path, 'inactiveDepartment');
  return department;
}

export const departmentListing: Listing<Department, DepartmentFilter> = {
  matches: (department, filter) => isWanted(filter.active, department.active),
  order: () => ({ field: 'name' }),
  searchable: (department) => [department.name],
};

export const peopleListing: Listing<Person, PeopleFilter> = {
  matches: (person, filter) => isWanted(filter.active, person.active) && isWanted(filter.role, person.role),
  order: () => ({ field: 'displayName' }),
  searchable: (person) => [person.displayName],
};
