import type { ActionDetail, ActionFilter } from '@hqms/domain/actions';
import type { AuditItem } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { recordTopic, type Workspace } from '../../sync';
import { useCount, useDerived, useList, useRecord, useService } from '../core';
import type { ListOptions, ListRead, Read } from '../core';
import { actionResource, type HeldAction } from './resource';
import { actionWritesOf, isAuditClosed, type ActionWrites } from './writes';

export const useActionWrites = (): ActionWrites => useService(actionWritesOf);

function detailOf(workspace: Workspace, action: HeldAction): ActionDetail {
  const item = workspace.records.get<AuditItem>('auditItem', action.sourceId);
  const prefersItem = !action.finding || workspace.records.isPending('auditItem', action.sourceId);
  const finding = (prefersItem ? item : undefined) ?? action.finding ?? null;
  return { ...action, finding, auditClosed: isAuditClosed(workspace, action) };
}

export function useAction(id: Id | undefined): Read<ActionDetail> {
  const read = useRecord(actionResource, id);
  const action = read.data;
  const topics = [
    recordTopic('auditItem', action?.sourceId ?? ''),
    recordTopic('audit', action?.auditId ?? ''),
  ];
  return {
    ...read,
    data: useDerived(topics, (workspace) => action && detailOf(workspace, action), [action]),
  };
}

export function useActions(filter: ActionFilter, options?: ListOptions): ListRead<ActionDetail> {
  const list = useList(actionResource, filter, options);
  const items = useDerived([], (workspace) => list.items.map((action) => detailOf(workspace, action)), [
    list.items,
  ]);
  return { ...list, items };
}

export const useActionCount = (filter: ActionFilter, options?: ListOptions): number | undefined =>
  useCount(actionResource, filter, options);
