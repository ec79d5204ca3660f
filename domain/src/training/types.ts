import type { Day, Instant } from '../calendar';
import type { Id, Stored } from '../records';

export const ASSIGNMENT_STATUSES = ['assigned', 'passed', 'failed', 'expired'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

export interface QuizQuestion {
  text: string;
  options: string[];
  /** Absent for everyone but the quality roles. */
  correctIndex?: number;
}

export interface TrainingProgram extends Stored {
  title: string;
  documentId: Id | null;
  validityMonths: number;
  passMark: number;
  questions: QuizQuestion[];
  /** The version at which its questions or pass mark last changed. */
  quizVersion: number;
}

export interface TrainingAssignment extends Stored {
  programId: Id;
  userId: Id;
  /** The one department under which reports count it. */
  departmentId: Id | null;
  /** The learner's departments today. Their managers monitor it. */
  learnerDepartmentIds: Id[];
  /** False while the learner is deactivated, when nothing is owed or overdue. */
  learnerActive: boolean;
  /** Null for a renewal, which the server makes. */
  assignedById: Id | null;
  dueDate: Day;
  status: AssignmentStatus;
  /** Of the latest attempt. */
  score: number | null;
  /** When the quiz was passed. */
  completedAt: Instant | null;
  /** The last day on which the pass is valid. */
  expiresAt: Day | null;
}
