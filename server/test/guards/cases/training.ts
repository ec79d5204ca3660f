import { at, by, ifOwn, listOf, on, withBody, type Cases, type Maker } from '../case';
import { MEMBERS, OVERSEERS, QUALITY, WARD_OVERSEERS } from '../cast';

const ATTEMPT = { programVersion: 1, answers: [1] };

export const newProgram = (correctIndex = 1) => ({
  title: 'Hand hygiene',
  validityMonths: 12,
  passMark: 80,
  questions: [{ text: 'When?', options: ['Never', 'Before contact', 'Weekly'], correctIndex }],
});
const program: Maker = (h) => h.officer.post('/training-programs', newProgram());

const newAssignment: Maker = async (h, learner) => ({
  programId: (await program(h, learner)).id,
  dueDate: h.today(),
  userIds: [learner.id],
});
export const assignment: Maker = async (h, learner) =>
  (await h.officer.post('/training-assignments', await newAssignment(h, learner))).items[0];

export const trainingCases: Cases = {
  ...listOf('/training-programs', MEMBERS),
  'GET /training-programs/:id': [
    by(OVERSEERS, at(program)),
    ifOwn(MEMBERS, async (h, learner) => ({ id: (await assignment(h, learner)).programId })),
  ],
  'POST /training-programs': by(QUALITY, () => ({ body: newProgram() })),
  'PATCH /training-programs/:id': by(QUALITY, on(program, newProgram(2))),

  ...listOf('/training-assignments', MEMBERS),
  'GET /training-assignments/:id': [by(WARD_OVERSEERS, at(assignment)), ifOwn(MEMBERS, at(assignment))],
  'POST /training-assignments': [
    by(WARD_OVERSEERS, withBody(newAssignment)),
    by(
      WARD_OVERSEERS,
      withBody(async (h, learner) => ({
        ...(await newAssignment(h, learner)),
        userIds: undefined,
        departmentId: h.ward.id,
      })),
      'to the whole ward',
    ),
  ],
  'POST /training-assignments/:id/attempt': [
    by([], on(assignment, ATTEMPT)),
    ifOwn(MEMBERS, on(assignment, ATTEMPT)),
  ],
};
