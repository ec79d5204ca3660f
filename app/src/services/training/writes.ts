import { Refusal } from '@hqms/domain/errors';
import type { Department, Person } from '@hqms/domain/people';
import { assignTraining, createProgram, editProgram, requireValidAttempt } from '@hqms/domain/training';
import type { NewAssignments, NewProgram, ProgramEdit } from '@hqms/domain/training';
import type { TrainingAssignment, TrainingProgram } from '@hqms/domain/training';
import type { Workspace } from '../../sync';
import { writesOf, type Label } from '../core/writes';
import { assignmentResource, programResource } from './resources';

export interface TrainingWrites {
  addProgram: (input: NewProgram) => Promise<TrainingProgram>;
  /** `opened` is the program as the form first showed it. */
  editProgram: (opened: TrainingProgram, values: ProgramEdit) => Promise<TrainingProgram>;
  /** One change, however many learners it covers. */
  assign: (input: NewAssignments) => Promise<unknown>;
  attempt: (seen: TrainingAssignment, program: TrainingProgram, answers: number[]) => Promise<unknown>;
}

const labelOf = (change: keyof TrainingWrites, title = ''): Label => ({
  key: `training.changes.${change}`,
  params: { name: title.trim() },
});

export function trainingWritesOf(workspace: Workspace): TrainingWrites {
  const writes = writesOf(workspace);
  const { records } = workspace;
  return {
    addProgram: (input) =>
      writes.create(programResource, {
        label: labelOf('addProgram', input.title),
        body: input,
        rule: (occasion) => createProgram(input, occasion),
      }),

    editProgram: (opened, values) =>
      writes.edit(programResource, opened, {
        label: labelOf('editProgram', opened.title),
        values,
        rule: editProgram,
      }),

    assign: (input) =>
      writes.create(assignmentResource, {
        label: labelOf('assign', records.get<TrainingProgram>('trainingProgram', input.programId)?.title),
        body: input,
        rule: (occasion) => {
          const roster = {
            people: records.all<Person>('user'),
            department: records.get<Department>('department', input.departmentId ?? ''),
            assignments: records.children<TrainingAssignment>('trainingAssignment', input.programId),
          };
          const [first, ...others] = assignTraining(input, roster, occasion);
          if (!first) throw new Refusal('nobodyToAssign');
          for (const other of others) occasion.also(assignmentResource, other);
          return first;
        },
      }),

    attempt: (seen, program, answers) => {
      const body = { programVersion: program.version, answers };
      return writes.verb(assignmentResource, seen, 'attempt', {
        label: labelOf('attempt', program.title),
        body,
        rule: (assignment, occasion) => {
          requireValidAttempt(assignment, program, body, occasion);
          return { ...assignment, handedIn: true };
        },
      });
    },
  };
}
