import { mayReadStandards } from '@hqms/domain/standards';
import { prefetchAll } from '../core/lists';
import { checklistResource, standardResource } from '../standards/resource';
import type { Prefetch } from './prefetch';

/** So that an audit can be planned offline. */
const standardsAndChecklists: Prefetch = async (workspace) => {
  if (!mayReadStandards(workspace.actor)) return;
  await prefetchAll(workspace, standardResource, {});
  await prefetchAll(workspace, checklistResource, { archived: false });
};

export const standardsSet: Prefetch[] = [standardsAndChecklists];
