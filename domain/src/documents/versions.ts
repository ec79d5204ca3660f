import { latest } from '../calendar';
import { Refusal, refuseField, requireAllowed } from '../errors';
import { isSameValue, newRecord, withChanges, type Id, type Occasion } from '../records';
import { trimmedOrNull } from '../validation';
import { mayMaintainDocument } from './access';
import { madeObsolete, type Dossier } from './document';
import type { NewVersion, VersionEdit } from './schemas';
import { nextStatusOf, requireDraft, requireInReview, requireNotWithdrawn } from './states';
import type { Acknowledgement, ControlledDocument, DocumentVersion } from './types';

/** Several may be open at once, so that neither of two authors who worked offline loses their pages. */
export function draftVersion(input: NewVersion, dossier: Dossier, occasion: Occasion): DocumentVersion {
  const { document, versions } = dossier;
  requireAllowed(mayMaintainDocument(occasion.actor, document));
  requireNotWithdrawn(document);
  return {
    ...newRecord(input.id, occasion),
    documentId: document.id,
    departmentId: document.departmentId,
    number: versions.reduce((last, { number }) => Math.max(last, number), document.currentNumber ?? 0) + 1,
    status: 'draft',
    fileIds: [],
    changeNote: input.changeNote.trim(),
    authorId: occasion.actor.userId,
    returnReason: null,
    approvedById: null,
    approvedAt: null,
  };
}

export function editVersion(
  version: DocumentVersion,
  edit: VersionEdit,
  { actor }: Occasion,
): DocumentVersion {
  requireAllowed(mayMaintainDocument(actor, version));
  requireDraft(version);
  const { fileIds } = edit;
  if (fileIds && !isSameValue([...fileIds].sort(), [...version.fileIds].sort())) {
    refuseField('fileIds', 'pagesChanged');
  }
  return withChanges(version, { fileIds, changeNote: edit.changeNote?.trim() });
}

/** `fileIds` with the page at `from` moved to `to`. */
export function withPageMoved(fileIds: readonly Id[], from: number, to: number): Id[] {
  const moved = [...fileIds];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

export function submitVersion(
  version: DocumentVersion,
  fileIds: Id[] | undefined,
  occasion: Occasion,
): DocumentVersion {
  const ordered = editVersion(version, { fileIds }, occasion);
  if (ordered.fileIds.length === 0) throw new Refusal('versionHasNoPages');
  return { ...ordered, status: 'inReview', returnReason: null };
}

function requireReviewer(version: DocumentVersion, { actor }: Occasion): void {
  requireAllowed(mayMaintainDocument(actor, version));
  requireInReview(version);
}

export function rejectVersion(version: DocumentVersion, reason: string, occasion: Occasion): DocumentVersion {
  requireReviewer(version, occasion);
  const returnReason = trimmedOrNull(reason) ?? refuseField('reason', 'required');
  return { ...version, status: 'draft', returnReason };
}

export function approveVersion(version: DocumentVersion, occasion: Occasion): DocumentVersion {
  requireReviewer(version, occasion);
  return { ...version, status: 'approved', approvedById: occasion.actor.userId, approvedAt: occasion.now };
}

/**
 * What follows when `changed` has moved on. An approval makes every earlier version obsolete, unfinished ones
 * too, so that an older text can never replace a newer one.
 */
export function withVersion<D extends ControlledDocument>(
  { document, versions }: Dossier<D>,
  changed: DocumentVersion,
): Dossier<D> {
  const others = versions.filter(({ id }) => id !== changed.id);
  if (changed.status === 'approved') {
    return {
      document: {
        ...document,
        status: 'approved',
        currentVersionId: changed.id,
        currentNumber: changed.number,
      },
      versions: [
        ...others.map((other) => (other.number < changed.number ? madeObsolete(other) : other)),
        changed,
      ],
    };
  }
  const all = [...others, changed];
  const status = document.currentVersionId ? document.status : (nextStatusOf(all) ?? 'draft');
  return { document: status === document.status ? document : { ...document, status }, versions: all };
}

/** One that arrives after its version was replaced is kept as history, and counts for no other version. */
export function acknowledgeVersion(
  version: DocumentVersion,
  id: Id | undefined,
  occasion: Occasion,
): Acknowledgement {
  if (version.approvedAt === null) {
    requireAllowed(mayMaintainDocument(occasion.actor, version));
    throw new Refusal('versionNotApproved');
  }
  return {
    ...newRecord(id, occasion),
    versionId: version.id,
    userId: occasion.actor.userId,
    at: latest(occasion.at, version.approvedAt),
  };
}
