import type { Day, Instant } from '../calendar';
import type { Id, Stored } from '../records';

export const DOCUMENT_STATUSES = ['draft', 'inReview', 'approved', 'obsolete'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export interface ControlledDocument extends Stored {
  folder: string;
  title: string;
  ownerId: Id;
  departmentId: Id | null;
  currentVersionId: Id | null;
  reviewDate: Day;
  status: DocumentStatus;
}

export interface DocumentVersion extends Stored {
  documentId: Id;
  number: number;
  status: DocumentStatus;
  fileIds: Id[];
  changeNote: string;
  approvedById: Id | null;
  approvedAt: Instant | null;
}

export interface Acknowledgement extends Stored {
  versionId: Id;
  userId: Id;
  at: Instant;
}
