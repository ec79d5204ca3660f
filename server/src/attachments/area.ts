import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { newAttachmentSchema } from '@hqms/domain/attachments';
import { Refusal } from '@hqms/domain/errors';
import { LIMITS } from '@hqms/domain/records';
import { field } from '@hqms/domain/validation';
import { sha256 } from '../files/digest';
import { outcomeOf, replayOf } from '../records/resource';
import { FileReply, idOf, readRoute, type Area, type Call } from '../records/route';
import { uploadOf } from '../records/upload';
import { runWrite } from '../records/writePath';
import { cleanPhoto } from './image';
import { attachPhoto, detachPhoto, readablePhoto } from './store';
import { attachmentTable } from './table';

const attachments = { table: attachmentTable };

async function upload(call: Call): Promise<unknown> {
  const { photos } = call.services;
  const { fields, file } = await uploadOf(call, newAttachmentSchema, LIMITS.photoBytes);
  const photo = await cleanPhoto(file);
  const storageKey = randomUUID();
  await photos.save(storageKey, photo.full, photo.thumb);
  // Set before the commit: if its outcome is unknown, a spare file is better than a missing one.
  let isNamed = false;
  try {
    return await runWrite(call, {
      content: [fields.id, fields.ownerType, fields.ownerId, sha256(file)],
      replay: replayOf(attachments),
      act: async (write) => {
        const attachment = await attachPhoto(write, fields, photo, storageKey);
        isNamed = true;
        return outcomeOf(write, attachments, attachment);
      },
    });
  } finally {
    if (!isNamed) await photos.erase(storageKey);
  }
}

async function remove(call: Call): Promise<void> {
  // A replay erases again, in case the server stopped between the commit and the erasing.
  const storageKey = await runWrite<string>(call, {
    replay: (_reading, receipt) => Promise.resolve(receipt),
    act: async (write) => {
      const photo = await detachPhoto(write, idOf(call));
      return { reply: photo.storageKey, receipt: photo.storageKey };
    },
  });
  await call.services.photos.erase(storageKey as string);
}

export const attachmentsArea: Area = {
  routes: [
    {
      method: 'POST',
      path: '/attachments',
      summary: 'Add a JPEG or PNG photo to a record.',
      status: 201,
      body: newAttachmentSchema,
      upload: true,
      handle: upload,
    },
    readRoute({
      path: '/attachments/:id',
      summary: 'Read one record.',
      read: (reading, { id }) => readablePhoto(reading, id),
    }),
    readRoute({
      path: '/attachments/:id/content',
      summary: 'The photo itself, or a small copy.',
      query: field.shape({ size: field.choice(['full', 'thumb'] as const) }),
      read: async (reading, { id, query: { size } }) => {
        const { storageKey, mime } = await readablePhoto(reading, id);
        const bytes = await readFile(reading.services.photos.pathOf(storageKey, size)).catch(
          (error: NodeJS.ErrnoException) => {
            throw error.code === 'ENOENT' ? new Refusal('notFound') : error;
          },
        );
        return new FileReply(size === 'thumb' ? 'image/jpeg' : mime, bytes);
      },
    }),
    {
      method: 'DELETE',
      path: '/attachments/:id',
      summary: 'Remove a photo and erase its bytes.',
      status: 204,
      handle: remove,
    },
  ],
};
