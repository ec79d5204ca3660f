import { isWanted, type Listing } from '../records';
import { mayReadAcknowledgement, mayReadDocument } from './access';
import { isInFolder } from './folders';
import type { AcknowledgementFilter, DocumentFilter, VersionFilter } from './schemas';
import { awaitsAcknowledgement, isReviewDue, isWithdrawn } from './states';
import type { Acknowledgement, ControlledDocument, DocumentVersion, LibraryDocument } from './types';

export const documentTexts = ({ title, folder }: ControlledDocument): string[] => [title, folder];

export const documentListing: Listing<LibraryDocument, DocumentFilter> = {
  matches: (document, filter, { actor, today }) =>
    mayReadDocument(actor, document) &&
    isWanted(filter.status, document.status) &&
    (filter.folder === undefined || isInFolder(document.folder, filter.folder)) &&
    isWanted(filter.departmentId, document.departmentId) &&
    isWanted(filter.withdrawn, isWithdrawn(document)) &&
    isWanted(filter.reviewDue, isReviewDue(document, today)) &&
    isWanted(filter.toAcknowledge, awaitsAcknowledgement(document)) &&
    isWanted(filter.toApprove, document.nextStatus === 'inReview'),
  order: ({ reviewDue }) => ({ field: reviewDue ? 'reviewDate' : 'title' }),
  searchable: documentTexts,
};

/** The lists of documents that wait for the reader. */
export const DOCUMENT_WORK = {
  toAcknowledge: { toAcknowledge: true },
  toApprove: { toApprove: true },
} as const satisfies Record<string, DocumentFilter>;

export const versionListing: Listing<DocumentVersion, VersionFilter> = {
  matches: (version, filter, { actor }) =>
    mayReadDocument(actor, version) &&
    isWanted(filter.documentId, version.documentId) &&
    isWanted(filter.status, version.status),
  order: () => ({ field: 'number', descending: true }),
  searchable: (version) => [version.changeNote],
};

export const acknowledgementListing: Listing<Acknowledgement, AcknowledgementFilter> = {
  matches: (acknowledgement, filter, { actor }) =>
    mayReadAcknowledgement(actor, acknowledgement) &&
    isWanted(filter.versionId, acknowledgement.versionId) &&
    isWanted(filter.userId, acknowledgement.userId),
  order: () => ({ field: 'at', descending: true }),
  searchable: () => [],
};
