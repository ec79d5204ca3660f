import type { Audit } from '@hqms/domain/audits';
import type {
  HandOver,
  NewProgramme,
  PlannedUse,
  Programme,
  SeriesEdit,
  Workload,
} from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import type { Checklist } from '@hqms/domain/standards';
import { onlineOf, useGet, useService, type Read, type Seen, type Workspace } from './core';

/** Each changes many records, all or none, so each needs a connection. */
export interface PlanningWrites {
  plan: (input: NewProgramme) => Promise<Programme>;
  editSeries: (from: Seen, edit: Omit<SeriesEdit, 'version'>) => Promise<Programme>;
  cancelSeries: (from: Seen, reason: string) => Promise<Programme>;
  updatePlanned: (checklist: Checklist) => Promise<void>;
  handOver: (userId: Id, input: HandOver) => Promise<void>;
}

function planningWritesOf(workspace: Workspace): PlanningWrites {
  const { send } = onlineOf(workspace);
  const changeAudits = (path: string, body: object): Promise<Programme> =>
    send<Programme<Audit>>({ method: 'POST', path, body, holds: ({ audits }) => ['audit', audits] });

  /** The server changes only so many records at a time, and says what is left. */
  async function untilDone<Left>(path: string, body: object, total: (left: Left) => number): Promise<void> {
    let left: Left;
    do left = await send<Left>({ method: 'POST', path, body });
    while (total(left) > 0);
  }

  return {
    plan: (input) => changeAudits('/audit-programmes', input),
    editSeries: ({ id, version }, edit) => changeAudits(`/audits/${id}/edit-series`, { ...edit, version }),
    cancelSeries: ({ id, version }, reason) =>
      changeAudits(`/audits/${id}/cancel-series`, { reason, version }),
    updatePlanned: ({ id, version }) =>
      untilDone<PlannedUse>(`/checklists/${id}/update-planned`, { version }, (left) => left.outdated),
    handOver: (userId, input) =>
      untilDone<Workload>(
        `/users/${userId}/hand-over`,
        input,
        (left) => (input.leadAuditorId ? left.audits : 0) + (input.ownerId ? left.actions : 0),
      ),
  };
}

export const usePlanningWrites = (): PlanningWrites => useService(planningWritesOf);

export const usePlannedUse = (checklistId: Id, enabled: boolean): Read<PlannedUse> =>
  useGet(`/checklists/${checklistId}/planned`, {}, { enabled });
