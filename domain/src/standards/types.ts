import type { Id, Stored } from '../records';

export interface Clause {
  id: Id;
  /** Text, which may repeat within a standard. */
  ref: string;
  text: string;
}

export interface Standard extends Stored {
  code: string;
  title: string;
  clauses: Clause[];
}

/** A question keeps its id from checklist to audit to copy, which is how trends find it. */
export interface Question {
  id: Id;
  question: string;
  section: string | null;
  guidance: string | null;
  clauseId: Id | null;
}

export interface Checklist extends Stored {
  title: string;
  standardId: Id;
  questions: Question[];
  archived: boolean;
}
