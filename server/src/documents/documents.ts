import {
  createDocument,
  documentEditSchema,
  editDocument,
  mayCreateDocuments,
  mayMaintainDocument,
  newDocumentSchema,
  withdrawalSchema,
  withdrawDocument,
  type ControlledDocument,
} from '@hqms/domain/documents';
import { namedDepartment } from '../people/departments';
import { changeRoute, createRoute, getRoute, type Resource } from '../records/resource';
import type { Route } from '../records/route';
import type { Write } from '../records/write';
import { lockDossier, storeObsolete } from './dossier';
import { inLibrary } from './library';
import { documentTable, versionTable } from './tables';

const documents: Resource<ControlledDocument> = {
  table: documentTable,
  detail: async (reading, document) => (await inLibrary(reading, [document]))[0] ?? document,
};

/** A version's department is its document's, and decides which managers see it. */
async function moveVersions(write: Write, { id, departmentId }: ControlledDocument): Promise<void> {
  if (departmentId !== null) await namedDepartment(write.db, departmentId);
  const { versions } = await lockDossier(write, id);
  for (const version of versions) await write.touch(versionTable, version, { departmentId });
}

export const documentRoutes: Route[] = [
  getRoute(documents),
  createRoute(documents, {
    summary: 'Add a document. Its pages belong to its versions.',
    body: newDocumentSchema,
    allowed: mayCreateDocuments,
    create: async (write, body) => {
      const document = createDocument(body, write);
      if (document.departmentId !== null) await namedDepartment(write.db, document.departmentId);
      return write.insert(documentTable, document);
    },
  }),
  changeRoute(documents, {
    summary: 'Rename or move a document, or set its review date.',
    body: documentEditSchema,
    allowed: mayMaintainDocument,
    apply: async (write, document, body, save) => {
      const next = editDocument(document, body, write);
      if (next.departmentId !== document.departmentId) await moveVersions(write, next);
      return save(next);
    },
  }),
  changeRoute(documents, {
    verb: 'withdraw',
    summary: 'Take the document out of use, for good.',
    body: withdrawalSchema,
    allowed: mayMaintainDocument,
    apply: async (write, { id }, _, save) => {
      const before = await lockDossier(write, id);
      const after = withdrawDocument(before, write);
      await storeObsolete(write, before, after);
      return save(after.document);
    },
  }),
];
