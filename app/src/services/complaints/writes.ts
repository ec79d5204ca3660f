import {
  acknowledgeComplaint,
  closeComplaint,
  editComplaint,
  investigateComplaint,
  raiseComplaint,
  reopenComplaint,
  resolveComplaint,
} from '@hqms/domain/complaints';
import type { Complaint, ComplaintEdit, NewComplaint } from '@hqms/domain/complaints';
import { redact } from '@hqms/domain/entities';
import type { Person } from '@hqms/domain/people';
import type { Workspace } from '../../sync';
import { shortened } from '../audits/labels';
import { writesOf, type Label, type VerbWrite } from '../core/writes';
import { complaintResource } from './resource';

type Verb = 'acknowledge' | 'investigate' | 'resolve' | 'close' | 'reopen';

export interface ComplaintWrites {
  raise: (input: NewComplaint) => Promise<Complaint>;
  /** `opened` is the complaint as the form first showed it. */
  edit: (opened: Complaint, values: ComplaintEdit) => Promise<Complaint>;
  acknowledge: (seen: Complaint) => Promise<Complaint>;
  investigate: (seen: Complaint) => Promise<Complaint>;
  resolve: (seen: Complaint, resolution: string) => Promise<Complaint>;
  close: (seen: Complaint) => Promise<Complaint>;
  reopen: (seen: Complaint, reason: string) => Promise<Complaint>;
}

const labelOf = (
  change: Verb | 'raise' | 'edit',
  named: { reference?: string | null; category: string },
): Label => ({
  key: `complaints.changes.${change}`,
  params: { name: named.reference ?? `“${shortened(named.category.trim())}”` },
});

export function complaintWritesOf(workspace: Workspace): ComplaintWrites {
  const writes = writesOf(workspace);
  const verb = (
    seen: Complaint,
    name: Verb,
    write: Omit<VerbWrite<Complaint>, 'label'>,
  ): Promise<Complaint> =>
    writes.verb(complaintResource, seen, name, { ...write, label: labelOf(name, seen) });

  return {
    raise: (input) =>
      writes.create(complaintResource, {
        label: labelOf('raise', input),
        body: input,
        rule: (occasion) => redact(occasion.actor, 'complaint', raiseComplaint(input, occasion)),
      }),

    edit: (opened, values) =>
      writes.edit(complaintResource, opened, {
        label: labelOf('edit', opened),
        values,
        rule: (complaint, changes, occasion) => {
          const assigneeId = changes.assigneeId ?? complaint.assigneeId ?? '';
          return editComplaint(
            complaint,
            changes,
            workspace.records.get<Person>('user', assigneeId),
            occasion,
          );
        },
      }),

    acknowledge: (seen) => verb(seen, 'acknowledge', { rule: acknowledgeComplaint }),
    investigate: (seen) => verb(seen, 'investigate', { rule: investigateComplaint }),
    resolve: (seen, resolution) =>
      verb(seen, 'resolve', {
        body: { resolution },
        rule: (complaint, occasion) => resolveComplaint(complaint, resolution, occasion),
      }),
    close: (seen) => verb(seen, 'close', { rule: closeComplaint }),
    reopen: (seen, reason) => verb(seen, 'reopen', { body: { reason }, rule: reopenComplaint }),
  };
}
