import {
  documentTexts,
  mayReadAcknowledgement,
  mayReadDocument,
  versionListing,
} from '@hqms/domain/documents';
import type { Acknowledgement, ControlledDocument, DocumentVersion } from '@hqms/domain/documents';
import { plain, type Table } from '../records/table';

export const documentTable: Table<ControlledDocument> = {
  entity: 'document',
  name: 'documents',
  columns: {
    ...plain('folder', 'title', 'ownerId', 'departmentId'),
    ...plain('currentVersionId', 'currentNumber', 'reviewDate', 'status'),
  },
  mayRead: mayReadDocument,
  searchable: documentTexts,
};

export const versionTable: Table<DocumentVersion> = {
  entity: 'documentVersion',
  name: 'documentVersions',
  columns: {
    ...plain('documentId', 'departmentId', 'number', 'status', 'changeNote', 'authorId'),
    ...plain('returnReason', 'approvedById', 'approvedAt'),
    fileIds: 'json',
  },
  mayRead: mayReadDocument,
  searchable: versionListing.searchable,
  parent: { table: documentTable, key: 'documentId' },
};

/** It has no parent, or a thousand readers would bury a document's history. */
export const acknowledgementTable: Table<Acknowledgement> = {
  entity: 'acknowledgement',
  name: 'acknowledgements',
  columns: plain('versionId', 'userId', 'at'),
  mayRead: mayReadAcknowledgement,
};
