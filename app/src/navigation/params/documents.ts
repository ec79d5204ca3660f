import type { Id } from '@hqms/domain/records';

export type DocumentParams = {
  Documents:
    | { view?: 'library' | 'toAcknowledge' | 'toApprove' | 'reviewDue' | 'withdrawn'; folder?: string }
    | undefined;
  Document: { id: Id };
  /** `folder` is where a new one starts. */
  DocumentEditor: { id?: Id; folder?: string } | undefined;
  DocumentVersion: { id: Id };
  /** Who has acknowledged the version with this id. */
  DocumentReaders: { id: Id };
};
