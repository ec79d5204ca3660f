import type { Attachment } from '@hqms/domain/attachments';
import { plain, type Table } from '../records/table';

export const attachmentTable: Table<Attachment> = {
  entity: 'attachment',
  name: 'attachments',
  columns: plain('ownerType', 'ownerId', 'mime', 'sizeBytes', 'storageKey'),
  // Its owner decides, and every route asks the owner first.
  mayRead: () => true,
};
