import { v5 as derivedId } from 'uuid';
import { addDays, type Day } from '../calendar';
import { refuseField, requireAllowed } from '../errors';
import { requireActiveDepartment, requireActivePerson, type Department, type Person } from '../people';
import { newRecord, oversees, type Id, type Membership, type Occasion, type Setting } from '../records';
import { mayMonitorLearner, mayMonitorTraining } from './access';
import type { NewAssignments } from './schemas';
import { isOpenAssignment } from './states';
import type { TrainingAssignment } from './types';

export const RENEWAL_DAYS = 30;

/** What assigning a program needs to know. */
export interface Roster {
  people: readonly Person[];
  /** The one that the input names. */
  department: Department | undefined;
  /** The program's assignments, of which only the open ones matter. */
  assignments: readonly TrainingAssignment[];
}

type Terms = Pick<TrainingAssignment, 'programId' | 'departmentId' | 'dueDate'> & { id?: Id };

function assignmentFor(
  learner: Person,
  { id, ...terms }: Terms,
  setting: Setting & { actor?: Membership },
): TrainingAssignment {
  return {
    ...newRecord(id, setting),
    ...terms,
    userId: learner.id,
    learnerDepartmentIds: learner.departmentIds,
    learnerActive: learner.active,
    assignedById: setting.actor?.userId ?? null,
    status: 'assigned',
    score: null,
    completedAt: null,
    expiresAt: null,
  };
}

function learnersOf(
  { userIds, departmentId }: NewAssignments,
  { people, department }: Roster,
  actor: Membership,
): Person[] {
  if (departmentId !== undefined) {
    if (userIds) refuseField('userIds', 'peopleOrDepartment');
    requireAllowed(oversees(actor, departmentId));
    requireActiveDepartment(department, 'departmentId');
    return people
      .filter((person) => person.active && person.departmentIds.includes(departmentId))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }
  if (!userIds) refuseField('userIds', 'peopleOrDepartment');
  const byId = new Map(people.map((person) => [person.id, person]));
  return [...new Set(userIds)].map((id) => {
    const learner = requireActivePerson(byId.get(id), 'userIds');
    requireAllowed(mayMonitorLearner(actor, learner.departmentIds));
    return learner;
  });
}

/** One assignment for each learner who does not already have this program open. */
export function assignTraining(
  input: NewAssignments,
  roster: Roster,
  occasion: Occasion,
): TrainingAssignment[] {
  const { actor } = occasion;
  const { programId, dueDate, id: firstId = occasion.newId() } = input;
  requireAllowed(mayMonitorTraining(actor));
  const busy = new Set(roster.assignments.filter(isOpenAssignment).map(({ userId }) => userId));
  return learnersOf(input, roster, actor)
    .filter((learner) => !busy.has(learner.id))
    .map((learner, index) => {
      // A device that queues this works out the same ids as the server.
      const id = index === 0 ? firstId : derivedId(learner.id, firstId);
      const departmentId =
        input.departmentId ?? learner.departmentIds.find((one) => oversees(actor, one)) ?? null;
      return assignmentFor(learner, { id, programId, departmentId, dueDate }, occasion);
    });
}

const departmentFor = ({ departmentIds }: Person, preferred: Id | null): Id | null =>
  departmentIds.find((id) => id === preferred) ?? departmentIds[0] ?? null;

/** The assignment once its learner has moved, left or returned. A pass stays in the report where it was earned. */
export const followingLearner = (assignment: TrainingAssignment, learner: Person): TrainingAssignment => ({
  ...assignment,
  learnerDepartmentIds: learner.departmentIds,
  learnerActive: learner.active,
  ...(isOpenAssignment(assignment) && { departmentId: departmentFor(learner, assignment.departmentId) }),
});

/** A pass is valid through `expiresAt`, and expired from the day after. */
export function agedTo(assignment: TrainingAssignment, today: Day): TrainingAssignment {
  const { status, expiresAt } = assignment;
  const hasLapsed = status === 'passed' && expiresAt !== null && expiresAt < today;
  return hasLapsed ? { ...assignment, status: 'expired' } : assignment;
}

/**
 * The renewal that is now due, if any. `history` is every assignment of one program to this learner.
 * None is due while one of them is open or still valid, which is why asking again never makes a second.
 */
export function renewalOf(
  history: readonly TrainingAssignment[],
  learner: Person,
  setting: Setting,
): TrainingAssignment | null {
  const [last] = [...history].sort((a, b) => (a.dueDate < b.dueDate ? 1 : -1));
  if (!last || !learner.active || history.some(({ status }) => status !== 'expired')) return null;
  const terms = {
    programId: last.programId,
    departmentId: departmentFor(learner, last.departmentId),
    dueDate: addDays(setting.today, RENEWAL_DAYS),
  };
  return assignmentFor(learner, terms, setting);
}
