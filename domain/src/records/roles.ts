import type { Id, Membership } from './stored';

type HasRole = Pick<Membership, 'role'>;

export const isAdmin = (person: HasRole): boolean => person.role === 'admin';

export const isQualityRole = (person: HasRole): boolean =>
  isAdmin(person) || person.role === 'qualityOfficer';

/** True for those who oversee at least some departments. */
export const isOverseer = (person: HasRole): boolean => isQualityRole(person) || person.role === 'manager';

/** Quality roles oversee everything, and managers their own departments. */
export function oversees(
  person: Pick<Membership, 'role' | 'departmentIds'>,
  departmentId: Id | null,
): boolean {
  if (isQualityRole(person)) return true;
  return person.role === 'manager' && departmentId !== null && person.departmentIds.includes(departmentId);
}
