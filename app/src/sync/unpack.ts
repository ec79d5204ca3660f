import type { AuditDetail } from '@hqms/domain/audits';
import type { Entity } from '@hqms/domain/entities';
import type { Stored } from '@hqms/domain/records';

/** Which state of an audit its questions and items were read with. A list's row may be newer. */
export type DetailStamp = Pick<Stored, 'version' | 'updatedAt'>;

export interface Unpacked {
  record: Stored;
  /** Each list is complete: a child that it leaves out no longer exists. */
  children: [Entity, Stored[]][];
}

/** Splits a reply into the records that it holds, so that each is kept once. */
export function unpack(entity: Entity, reply: Stored): Unpacked {
  if (entity !== 'audit' || !('items' in reply)) return { record: reply, children: [] };
  const { items, actions, sections, ...audit } = reply as AuditDetail;
  const detail: DetailStamp = { version: audit.version, updatedAt: audit.updatedAt };
  return {
    record: Object.assign(audit, { detail }),
    children: [
      ['auditItem', items],
      ['correctiveAction', actions],
    ],
  };
}
