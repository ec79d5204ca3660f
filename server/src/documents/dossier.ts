import { withVersion, type Dossier, type DocumentVersion } from '@hqms/domain/documents';
import { changedFields, type Id } from '@hqms/domain/records';
import { compare } from '../records/conditions';
import { selectRecords } from '../records/table';
import type { Write } from '../records/write';
import { documentTable, versionTable } from './tables';

/** Every write to a version locks its document first, so that one lock holds them all. */
export async function lockDossier(write: Write, documentId: Id): Promise<Dossier> {
  const document = await write.lockNamed(documentTable, documentId, 'documentId');
  const versions = await selectRecords(
    write.db,
    versionTable,
    compare('documentId', '=', documentId),
    'number',
  );
  return { document, versions };
}

export async function storeObsolete(write: Write, before: Dossier, after: Dossier): Promise<void> {
  const earlier = new Map(before.versions.map((version) => [version.id, version]));
  for (const version of after.versions) {
    const old = earlier.get(version.id);
    if (old && old !== version) await write.update(versionTable, old, version, { action: 'makeObsolete' });
  }
}

/** Stores what a version's change, itself already stored, does to its document and to the other versions. */
export async function settleVersion(write: Write, version: DocumentVersion): Promise<DocumentVersion> {
  const before = await lockDossier(write, version.documentId);
  const after = withVersion(before, version);
  await storeObsolete(write, before, { ...after, versions: after.versions.filter((one) => one !== version) });
  await write.touch(documentTable, before.document, changedFields(before.document, after.document));
  return version;
}
