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
}

export interface TrainingAssignment extends Stored {
  programId: Id;
  userId: Id;
  dueDate: Day;
  status: AssignmentStatus;
  score: number | null;
  completedAt: Instant | null;
  expiresAt: Day | null;
}
