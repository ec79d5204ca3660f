import type { OwnerType } from '@hqms/domain/attachments';
import type { Stored } from '@hqms/domain/records';
import { actionPhotos } from '../actions/routes';
import { itemPhotos } from '../audits/round';
import { versionPages } from '../documents/versions';
import { orderPhotos } from '../maintenance/links';
import type { PhotoOwner } from '../records/photoOwner';

const OWNERS: Record<OwnerType, PhotoOwner<Stored>> = {
  auditItem: itemPhotos,
  correctiveAction: actionPhotos,
  workOrder: orderPhotos,
  documentVersion: versionPages,
};

export const ownerOf = (type: OwnerType): PhotoOwner<Stored> => OWNERS[type];
