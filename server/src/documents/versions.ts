import {
  approveVersion,
  draftVersion,
  editVersion,
  mayCreateDocuments,
  mayMaintainDocument,
  newVersionSchema,
  rejectVersion,
  requireDraft,
  submissionSchema,
  submitVersion,
  versionEditSchema,
  type DocumentVersion,
} from '@hqms/domain/documents';
import { field } from '@hqms/domain/validation';
import type { PhotoOwner } from '../records/photoOwner';
import { changeRoute, createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { lockDossier, settleVersion } from './dossier';
import { versionTable } from './tables';

const versions = { table: versionTable };

export const versionPages: PhotoOwner<DocumentVersion> = {
  table: versionTable,
  mayChange: mayMaintainDocument,
  beforeChange: (_, version) => requireDraft(version),
};

export const versionRoutes: Route[] = [
  getRoute(versions),
  createRoute(versions, {
    summary: 'Begin a draft version. The server numbers it; its pages are attachments.',
    body: newVersionSchema,
    allowed: mayCreateDocuments,
    create: async (write, body) => {
      const draft = draftVersion(body, await lockDossier(write, body.documentId), write);
      return settleVersion(write, await write.insert(versionTable, draft));
    },
  }),
  changeRoute(versions, {
    summary: 'Correct a draft’s change note, or put its pages in another order.',
    body: versionEditSchema,
    allowed: mayMaintainDocument,
    apply: (write, version, body, save) => save(editVersion(version, body, write)),
  }),
  changeRoute(versions, {
    verb: 'submit',
    summary: 'Put a draft up for review, which fixes its pages.',
    body: submissionSchema,
    allowed: mayMaintainDocument,
    apply: async (write, version, { fileIds }, save) =>
      settleVersion(write, await save(submitVersion(version, fileIds, write))),
  }),
  changeRoute(versions, {
    verb: 'approve',
    summary: 'Make this the current version. Earlier ones become obsolete.',
    body: field.versionOnly,
    allowed: mayMaintainDocument,
    apply: async (write, version, _, save) => {
      write.notBefore(write.now);
      return settleVersion(write, await save(approveVersion(version, write)));
    },
  }),
  changeRoute(versions, {
    verb: 'reject',
    summary: 'Send it back as a draft, with a reason.',
    body: field.versionAndReason,
    allowed: mayMaintainDocument,
    apply: async (write, version, { reason }, save) =>
      settleVersion(write, await save(rejectVersion(version, reason, write))),
  }),
];
