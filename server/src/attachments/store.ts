import { PHOTO_FIELDS, withPhoto, type Attachment, type NewAttachment } from '@hqms/domain/attachments';
import { Refusal, requireAllowed } from '@hqms/domain/errors';
import { newRecord, type Id, type Stored } from '@hqms/domain/records';
import { sha256 } from '../files/digest';
import type { Reading } from '../records/context';
import { findReadable, findRecord, type AnyRow } from '../records/table';
import type { Write } from '../records/write';
import type { CleanPhoto } from './image';
import { ownerOf } from './owners';
import { attachmentTable } from './table';

/** Changes the owner's list of photos. The change is logged on the owner, and leaves its version alone. */
async function changePhotos(
  write: Write,
  photo: Attachment,
  action: string,
  change: (ids: Id[]) => Id[],
): Promise<void> {
  const owner = ownerOf(photo.ownerType);
  const { table } = owner;
  const record = await write.lockNamed(table, photo.ownerId, 'ownerId');
  requireAllowed(owner.mayChange(write.actor, record));
  await owner.beforeChange(write, record);

  const values = record as Stored & AnyRow;
  const field = PHOTO_FIELDS[photo.ownerType];
  const changes: AnyRow = { [field]: change(values[field] as Id[]) };
  await write.touch(table, record, changes);
  await write.log(table, record, { action }, { old: { [field]: values[field] }, new: changes });
  const parentId = table.parent && (values[table.parent.key] as Id | null);
  if (table.parent && parentId)
    await write.touch(table.parent.table, await write.lock(table.parent.table, parentId));
}

/** The photo's files must already be on disk under `storageKey`. */
export async function attachPhoto(
  write: Write,
  input: NewAttachment,
  photo: CleanPhoto,
  storageKey: string,
): Promise<Attachment> {
  const { id, ownerType, ownerId } = input;
  const attachment = {
    ...newRecord(id, write),
    ownerType,
    ownerId,
    mime: photo.mime,
    sizeBytes: photo.full.length,
    storageKey,
  };
  await changePhotos(write, attachment, 'addPhoto', (ids) => withPhoto(ids, attachment.id));
  await write.insertParts(attachmentTable, [attachment], { sha256: sha256(photo.full) });
  return attachment;
}

/** The caller erases the files once this has committed. */
export async function detachPhoto(write: Write, id: Id): Promise<Attachment> {
  const photo = await write.lock(attachmentTable, id);
  await changePhotos(write, photo, 'removePhoto', (ids) => {
    // A photo of an earlier round of evidence is part of the record.
    if (!ids.includes(id)) throw new Refusal('actionHasEvidence');
    return ids.filter((other) => other !== id);
  });
  await write.db.deleteFrom('attachments').where('id', '=', id).execute();
  return photo;
}

export async function readablePhoto(reading: Reading, id: Id): Promise<Attachment> {
  const photo = await findReadable(reading, attachmentTable, id);
  const owner = ownerOf(photo.ownerType);
  const record = await findRecord(reading.db, owner.table, photo.ownerId);
  const isOwnersReader = record !== undefined && owner.table.mayRead(reading.actor, record);
  requireAllowed(isOwnersReader || ((await owner.alsoReadable?.(reading, photo.ownerId)) ?? false));
  return photo;
}
