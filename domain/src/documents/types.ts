import type { Day, Instant } from '../calendar';
import type { Id, Stored } from '../records';

export const DOCUMENT_STATUSES = ['draft', 'inReview', 'approved', 'obsolete'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export interface ControlledDocument extends Stored {
  /** A path, such as `Clinical/Medicines`. */
  folder: string;
  title: string;
  ownerId: Id;
  /** Decides which managers maintain it. Everyone reads it once it is approved. */
  departmentId: Id | null;
  /** The approved version. Null before the first approval, and once withdrawn. */
  currentVersionId: Id | null;
  currentNumber: number | null;
  reviewDate: Day;
  /** It stays approved while a later version is drafted and reviewed. Obsolete means withdrawn. */
  status: DocumentStatus;
}

/** A document as it is served to one reader. */
export interface LibraryDocument extends ControlledDocument {
  /** The current version, if this reader has acknowledged it. */
  acknowledgedVersionId: Id | null;
  /** How far its next version has come. Always null for those who do not maintain it. */
  nextStatus: 'draft' | 'inReview' | null;
}

export interface DocumentVersion extends Stored {
  documentId: Id;
  /** Its document's. */
  departmentId: Id | null;
  number: number;
  status: DocumentStatus;
  /** Photos of its pages, in order. */
  fileIds: Id[];
  changeNote: string;
  authorId: Id;
  /** Why it was sent back, until it is submitted again. */
  returnReason: string | null;
  approvedById: Id | null;
  approvedAt: Instant | null;
}

export interface Acknowledgement extends Stored {
  versionId: Id;
  userId: Id;
  at: Instant;
}
