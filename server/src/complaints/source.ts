import type { ActionSource } from '@hqms/domain/actions';
import { complaintAsSource, mayHandleComplaint } from '@hqms/domain/complaints';
import { requireAllowed } from '@hqms/domain/errors';
import type { Id } from '@hqms/domain/records';
import type { Write } from '../records/write';
import { complaintTable } from './table';

export async function complaintSource(write: Write, id: Id): Promise<ActionSource> {
  const complaint = await write.lockNamed(complaintTable, id, 'sourceId');
  requireAllowed(mayHandleComplaint(write.actor, complaint));
  return complaintAsSource(complaint);
}
