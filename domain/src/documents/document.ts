import { requireAllowed } from '../errors';
import { newRecord, withChanges, type Occasion } from '../records';
import { mayMaintainDocument } from './access';
import { folderPath } from './folders';
import type { DocumentEdit, NewDocument } from './schemas';
import { requireNotWithdrawn } from './states';
import type { ControlledDocument, DocumentVersion } from './types';

/** A document with its versions. A rule gives back the very objects that it leaves unchanged. */
export interface Dossier<D extends ControlledDocument = ControlledDocument> {
  document: D;
  versions: readonly DocumentVersion[];
}

export function createDocument(input: NewDocument, occasion: Occasion): ControlledDocument {
  const departmentId = input.departmentId ?? null;
  requireAllowed(mayMaintainDocument(occasion.actor, { departmentId }));
  return {
    ...newRecord(input.id, occasion),
    folder: folderPath(input.folder),
    title: input.title.trim(),
    ownerId: occasion.actor.userId,
    departmentId,
    currentVersionId: null,
    currentNumber: null,
    reviewDate: input.reviewDate,
    status: 'draft',
  };
}

export function editDocument<D extends ControlledDocument>(
  document: D,
  edit: DocumentEdit,
  { actor }: Occasion,
): D {
  const next = withChanges<ControlledDocument>(document, {
    ...edit,
    folder: edit.folder && folderPath(edit.folder),
    title: edit.title?.trim(),
  });
  requireAllowed(mayMaintainDocument(actor, document) && mayMaintainDocument(actor, next));
  requireNotWithdrawn(document);
  return { ...document, ...next };
}

export const madeObsolete = (version: DocumentVersion): DocumentVersion =>
  version.status === 'obsolete' ? version : { ...version, status: 'obsolete' };

/** Final. Its versions and acknowledgements stay, for those who maintained it. */
export function withdrawDocument<D extends ControlledDocument>(
  { document, versions }: Dossier<D>,
  { actor }: Occasion,
): Dossier<D> {
  requireAllowed(mayMaintainDocument(actor, document));
  requireNotWithdrawn(document);
  return {
    document: { ...document, status: 'obsolete', currentVersionId: null, currentNumber: null },
    versions: versions.map(madeObsolete),
  };
}
