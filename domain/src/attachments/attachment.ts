import type { InferType } from 'yup';
import { Refusal } from '../errors';
import { LIMITS, type Id, type Stored } from '../records';
import { field } from '../validation';

export const OWNER_TYPES = ['auditItem', 'correctiveAction', 'workOrder', 'documentVersion'] as const;
export type OwnerType = (typeof OWNER_TYPES)[number];

export interface Attachment extends Stored {
  ownerType: OwnerType;
  ownerId: Id;
  mime: 'image/jpeg' | 'image/png';
  sizeBytes: number;
  storageKey: string;
}

/** The fields that come before the file in an upload. */
export const newAttachmentSchema = field.shape({
  id: field.id(),
  ownerType: field.choice(OWNER_TYPES).defined(),
  ownerId: field.id().defined(),
});
export type NewAttachment = InferType<typeof newAttachmentSchema>;

/** The field in which each kind of owner lists its photos. */
export const PHOTO_FIELDS = {
  auditItem: 'photoIds',
  correctiveAction: 'photoIds',
  workOrder: 'photoIds',
  documentVersion: 'fileIds',
} as const satisfies Record<OwnerType, string>;

export function withPhoto(photoIds: readonly Id[], photoId: Id): Id[] {
  const max = LIMITS.photosPerRecord;
  if (photoIds.length >= max) throw new Refusal('tooManyPhotos', { params: { max } });
  return [...photoIds, photoId];
}
