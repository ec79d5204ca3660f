import { requireAwaitingEvidence, type CorrectiveAction } from '@hqms/domain/actions';
import { PHOTO_FIELDS, withPhoto, type OwnerType } from '@hqms/domain/attachments';
import { requireInProgress, type AuditItem } from '@hqms/domain/audits';
import { ENTITY_PATHS } from '@hqms/domain/entities';
import type { Id } from '@hqms/domain/records';
import type { Change } from '../../redux';
import { parentsOf, pathOf, type AnyRecord, type Workspace } from '../../sync';
import { auditName, itemName, shortened } from '../audits/labels';
import { auditResource } from '../audits/resource';
import { writesOf, type Batch } from '../core/writes';

export interface PhotoOwner {
  type: OwnerType;
  id: Id;
  /** What the list of pending changes calls it. Items and actions name themselves. */
  name?: string;
}

export interface PhotoWrites {
  /** Copies the file at `uri` first, so the picker may delete it. Resolves to the photo's id. */
  attach: (owner: PhotoOwner, uri: string) => Promise<Id>;
  remove: (owner: PhotoOwner, photoId: Id) => Promise<void>;
}

/** Refuses an item or action whose photos are frozen, and gives its name otherwise. */
function checkedName(workspace: Workspace, batch: Batch, { type, id, name }: PhotoOwner): string {
  if (type === 'auditItem') {
    const item = batch.current<AuditItem>({ entity: type }, id);
    const audit = batch.current(auditResource, item.auditId);
    requireInProgress(audit);
    return `${itemName(item)} · ${auditName(workspace, audit)}`;
  }
  if (type === 'correctiveAction') {
    const action = batch.current<CorrectiveAction>({ entity: type }, id);
    requireAwaitingEvidence(action);
    return `“${shortened(action.description)}”`;
  }
  return name ?? '';
}

export function photoWritesOf(workspace: Workspace): PhotoWrites {
  const { together } = writesOf(workspace);

  const queue = (owner: PhotoOwner, photoId: Id, adds: boolean): Promise<void> =>
    together((batch) => {
      const record = batch.current<AnyRecord>({ entity: owner.type }, owner.id);
      const name = checkedName(workspace, batch, owner);
      const field = PHOTO_FIELDS[owner.type];
      if (adds) withPhoto(record[field] as Id[], photoId);
      const request: Pick<Change, 'kind' | 'method' | 'path' | 'body'> = adds
        ? {
            kind: 'upload',
            method: 'POST',
            path: ENTITY_PATHS.attachment,
            body: { id: photoId, ownerType: owner.type, ownerId: owner.id },
          }
        : { kind: 'remove', method: 'DELETE', path: pathOf('attachment', photoId), body: {} };
      batch.changes.push({
        ...request,
        version: null,
        target: { entity: 'attachment', id: photoId },
        parents: [owner.id, ...parentsOf(record)],
        after: [],
        effects: [
          { kind: adds ? 'addPhoto' : 'dropPhoto', entity: owner.type, id: owner.id, field, photoId },
        ],
        before: {},
        label: {
          key: `sync.changes.${adds ? 'photoAdded' : 'photoRemoved'}${name ? '' : 'Plain'}`,
          params: { name },
        },
        keepMine: null,
      });
    });

  return {
    async attach(owner, uri) {
      const id = workspace.newId();
      try {
        await workspace.photos.keep(id, uri);
        await queue(owner, id, true);
        return id;
      } catch (error) {
        await workspace.photos.forget(id);
        throw error;
      }
    },
    remove: (owner, photoId) => queue(owner, photoId, false),
  };
}
