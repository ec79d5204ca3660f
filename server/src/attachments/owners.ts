import type { OwnerType } from '@hqms/domain/attachments';
import { refuseField } from '@hqms/domain/errors';
import type { Stored } from '@hqms/domain/records';
import { actionPhotos } from '../actions/routes';
import { itemPhotos } from '../audits/round';
import { orderPhotos } from '../maintenance/links';
import type { PhotoOwner } from '../records/photoOwner';

const OWNERS: Partial<Record<OwnerType, PhotoOwner<Stored>>> = {
  auditItem: itemPhotos,
  correctiveAction: actionPhotos,
  workOrder: orderPhotos,
};

export const ownerOf = (type: OwnerType): PhotoOwner<Stored> =>
  OWNERS[type] ?? refuseField('ownerId', 'unknownRecord');
