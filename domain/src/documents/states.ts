import type { Day } from '../calendar';
import { Refusal } from '../errors';
import type { ControlledDocument, DocumentStatus, DocumentVersion, LibraryDocument } from './types';

export const OPEN_VERSION_STATUSES: readonly DocumentStatus[] = ['draft', 'inReview'];

type HasStatus = Pick<DocumentVersion, 'status'>;

export const isOpenVersion = ({ status }: HasStatus): boolean => OPEN_VERSION_STATUSES.includes(status);

export const isWithdrawn = ({ status }: ControlledDocument): boolean => status === 'obsolete';

export const isReviewDue = (document: ControlledDocument, today: Day): boolean =>
  !isWithdrawn(document) && document.reviewDate < today;

export const awaitsAcknowledgement = (document: LibraryDocument): boolean =>
  document.currentVersionId !== null && document.acknowledgedVersionId !== document.currentVersionId;

export function nextStatusOf(versions: readonly HasStatus[]): LibraryDocument['nextStatus'] {
  if (versions.some(({ status }) => status === 'inReview')) return 'inReview';
  return versions.some(({ status }) => status === 'draft') ? 'draft' : null;
}

export function requireNotWithdrawn(document: ControlledDocument): void {
  if (isWithdrawn(document)) throw new Refusal('documentWithdrawn');
}

export function requireDraft({ status }: HasStatus): void {
  if (status !== 'draft') throw new Refusal('versionNotDraft');
}

export function requireInReview({ status }: HasStatus): void {
  if (status !== 'inReview') throw new Refusal('versionNotInReview');
}
