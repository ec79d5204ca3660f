import type { Id } from '@hqms/domain/records';

export type TrainingParams = {
  Training:
    | {
        section?: 'assignments' | 'programs';
        view?: 'open' | 'overdue' | 'passed' | 'expired';
        programId?: Id;
        departmentId?: Id;
        userId?: Id;
      }
    | undefined;
  TrainingAssignment: { id: Id };
  Quiz: { id: Id };
  TrainingProgram: { id: Id };
  TrainingProgramEditor: { id?: Id } | undefined;
};
