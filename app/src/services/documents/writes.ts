import {
  acknowledgeVersion,
  approveVersion,
  createDocument,
  draftVersion,
  editDocument,
  editVersion,
  nextStatusOf,
  rejectVersion,
  submitVersion,
  withdrawDocument,
  withVersion,
} from '@hqms/domain/documents';
import type { Acknowledgement, DocumentEdit, DocumentVersion, Dossier } from '@hqms/domain/documents';
import type { LibraryDocument, NewDocument, VersionEdit } from '@hqms/domain/documents';
import type { Id } from '@hqms/domain/records';
import { Failure } from '../../api';
import type { Workspace } from '../../sync';
import { shortened } from '../audits/labels';
import { writesOf, type Label, type RuleOccasion, type VerbWrite } from '../core/writes';
import { acknowledgementResource, documentResource, versionResource } from './resources';

type VersionVerb = 'submit' | 'approve' | 'reject';
type Change = VersionVerb | 'create' | 'edit' | 'withdraw' | 'draft' | 'editVersion' | 'acknowledge';

export interface DocumentWrites {
  /** Makes the document and a draft of its first version. */
  create: (input: NewDocument, changeNote: string) => Promise<LibraryDocument>;
  /** `opened` is the record as the form first showed it. */
  edit: (opened: LibraryDocument, values: DocumentEdit) => Promise<LibraryDocument>;
  withdraw: (seen: LibraryDocument, reason: string) => Promise<LibraryDocument>;
  draft: (documentId: Id, changeNote: string) => Promise<DocumentVersion>;
  editVersion: (opened: DocumentVersion, values: VersionEdit) => Promise<DocumentVersion>;
  submit: (seen: DocumentVersion) => Promise<DocumentVersion>;
  approve: (seen: DocumentVersion) => Promise<DocumentVersion>;
  reject: (seen: DocumentVersion, reason: string) => Promise<DocumentVersion>;
  acknowledge: (version: DocumentVersion) => Promise<Acknowledgement>;
}

const labelOf = (change: Change, { title }: { title: string }, number = 0): Label => ({
  key: `documents.changes.${change}`,
  params: { name: `“${shortened(title.trim())}”`, number },
});

export function documentWritesOf(workspace: Workspace): DocumentWrites {
  const writes = writesOf(workspace);
  const { records } = workspace;

  function dossierOf(id: Id): Dossier<LibraryDocument> {
    const document = records.get<LibraryDocument>('document', id);
    if (!document) throw new Failure('notOnDevice');
    return { document, versions: records.children<DocumentVersion>('documentVersion', id) };
  }

  const versionLabel = (change: Change, { documentId, number }: DocumentVersion): Label =>
    labelOf(change, dossierOf(documentId).document, number);

  /** Shows what a version's change does to its document and to the other versions. */
  function settled(version: DocumentVersion, { also }: RuleOccasion): DocumentVersion {
    const before = dossierOf(version.documentId);
    const { document, versions } = withVersion(before, version);
    also(documentResource, { ...document, nextStatus: nextStatusOf(versions) });
    for (const other of versions) {
      if (other !== version && !before.versions.includes(other)) also(versionResource, other);
    }
    return version;
  }

  const verb = async (
    seen: DocumentVersion,
    name: VersionVerb,
    { body, rule }: Pick<VerbWrite<DocumentVersion>, 'body' | 'rule'>,
  ): Promise<DocumentVersion> =>
    writes.verb(versionResource, seen, name, {
      label: versionLabel(name, seen),
      body,
      rule: (version, occasion) => settled(rule(version, occasion), occasion),
    });

  return {
    create: (input, changeNote) =>
      writes.together((batch) => {
        const document = batch.create<LibraryDocument>(documentResource, {
          label: labelOf('create', input),
          body: input,
          rule: (occasion) => ({
            ...createDocument(input, occasion),
            acknowledgedVersionId: null,
            nextStatus: 'draft',
          }),
        });
        const body = { documentId: document.id, changeNote };
        batch.create(versionResource, {
          label: labelOf('draft', input),
          body,
          rule: (occasion) => draftVersion(body, { document, versions: [] }, occasion),
        });
        return document;
      }),

    edit: (opened, values) =>
      writes.edit(documentResource, opened, { label: labelOf('edit', opened), values, rule: editDocument }),

    withdraw: (seen, reason) =>
      writes.verb(documentResource, seen, 'withdraw', {
        label: labelOf('withdraw', seen),
        body: { reason },
        rule(_, occasion) {
          const { document, versions } = withdrawDocument(dossierOf(seen.id), occasion);
          for (const version of versions) occasion.also(versionResource, version);
          return { ...document, nextStatus: null };
        },
      }),

    draft: async (documentId, changeNote) =>
      writes.create(versionResource, {
        label: labelOf('draft', dossierOf(documentId).document),
        body: { documentId, changeNote },
        rule: (occasion) =>
          settled(draftVersion({ documentId, changeNote }, dossierOf(documentId), occasion), occasion),
      }),

    editVersion: async (opened, values) =>
      writes.edit(versionResource, opened, {
        label: versionLabel('editVersion', opened),
        values,
        rule: editVersion,
      }),

    submit: (seen) =>
      verb(seen, 'submit', {
        body: { fileIds: seen.fileIds },
        rule: (version, occasion) => submitVersion(version, seen.fileIds, occasion),
      }),
    approve: (seen) => verb(seen, 'approve', { rule: approveVersion }),
    reject: (seen, reason) =>
      verb(seen, 'reject', {
        body: { reason },
        rule: (version, occasion) => rejectVersion(version, reason, occasion),
      }),

    acknowledge: async (version) =>
      writes.create(acknowledgementResource, {
        label: versionLabel('acknowledge', version),
        body: { versionId: version.id },
        after: [version.id],
        rule(occasion) {
          const { document } = dossierOf(version.documentId);
          occasion.also(documentResource, { ...document, acknowledgedVersionId: version.id });
          return acknowledgeVersion(version, undefined, occasion);
        },
      }),
  };
}
