import { mayRaiseAction, type ActionSource, type Grade, type SourceType } from '@hqms/domain/actions';
import { findingAsSource } from '@hqms/domain/audits';
import { complaintAsSource, type Complaint } from '@hqms/domain/complaints';
import { Refusal } from '@hqms/domain/errors';
import { orderAsSource, type Equipment, type WorkOrder } from '@hqms/domain/maintenance';
import type { Id } from '@hqms/domain/records';
import { auditResource, itemResource } from '../../services/audits';
import { defineKind, useActor, useRecord, type Read } from '../../services/core';

const complaints = defineKind<Complaint>('complaint');
const orders = defineKind<WorkOrder>('workOrder');
const assets = defineKind<Equipment>('equipment');

export interface Origin {
  sourceType: SourceType;
  sourceId: Id;
}

export interface FoundSource {
  source: ActionSource;
  /** Suggests the due date. */
  grade: Grade;
}

/** What a new action would take from its source. `error` says why this user can raise none on it. */
export function useActionSource({ sourceType, sourceId }: Origin): Read<FoundSource> {
  const actor = useActor();
  const idFor = (type: SourceType): Id | undefined => (type === sourceType ? sourceId : undefined);
  const item = useRecord(itemResource, idFor('auditItem'));
  const audit = useRecord(auditResource, item.data?.auditId);
  const complaint = useRecord(complaints, idFor('complaint'));
  const order = useRecord(orders, idFor('workOrder'));
  const asset = useRecord(assets, order.data?.equipmentId);

  function sourceNow(): ActionSource | undefined {
    if (item.data && audit.data) return findingAsSource(item.data, audit.data);
    if (order.data && asset.data) return orderAsSource(order.data, asset.data);
    return complaint.data && complaintAsSource(complaint.data);
  }

  const state = [item, audit, complaint, order, asset].find((read) => read.loading || read.error) ?? item;
  try {
    const source = sourceNow();
    if (source && !mayRaiseAction(actor, { sourceType, departmentId: source.departmentId }))
      throw new Refusal('forbidden');
    return { ...state, data: source && { source, grade: item.data?.grade ?? 'minor' } };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...state, data: undefined, error };
  }
}
