import {
  checklistEditSchema,
  checklistFilterSchema,
  checklistListing,
  createChecklist,
  createStandard,
  editChecklist,
  editStandard,
  mayManageChecklists,
  mayManageStandards,
  mayReadStandards,
  newChecklistSchema,
  newStandardSchema,
  standardEditSchema,
  standardFilterSchema,
  standardListing,
} from '@hqms/domain/standards';
import { equals } from '../records/conditions';
import { listRoutes } from '../records/lists';
import { changeRoute, createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { findNamed } from '../records/table';
import { checklistTable, standardTable } from './tables';

const standards = { table: standardTable };
const checklists = { table: checklistTable };

export const standardRoutes: Route[] = [
  ...listRoutes({
    table: standardTable,
    filter: standardFilterSchema,
    listing: standardListing,
    allowed: mayReadStandards,
    where: () => [],
    bulk: 'clauses',
  }),
  getRoute(standards),
  createRoute(standards, {
    summary: 'Add a standard with its clauses.',
    body: newStandardSchema,
    allowed: mayManageStandards,
    create: (write, body) => write.insert(standardTable, createStandard(body, write)),
  }),
  changeRoute(standards, {
    summary: 'Edit a standard. Audits keep their own copy of its clauses.',
    body: standardEditSchema,
    allowed: mayManageStandards,
    apply: (write, standard, body, save) => save(editStandard(standard, body, write)),
  }),
];

export const checklistRoutes: Route[] = [
  ...listRoutes({
    table: checklistTable,
    filter: checklistFilterSchema,
    listing: checklistListing,
    allowed: mayReadStandards,
    where: (filter) => [equals('standardId', filter.standardId), equals('archived', filter.archived)],
    bulk: 'questions',
  }),
  getRoute(checklists),
  createRoute(checklists, {
    summary: 'Add a checklist.',
    body: newChecklistSchema,
    allowed: mayManageChecklists,
    create: async (write, body) => {
      const standard = await findNamed(write.db, standardTable, body.standardId, 'standardId');
      return write.insert(checklistTable, createChecklist(body, standard, write));
    },
  }),
  changeRoute(checklists, {
    summary: 'Edit or archive a checklist.',
    body: checklistEditSchema,
    allowed: mayManageChecklists,
    apply: async (write, checklist, body, save) => {
      const standard = await findNamed(
        write.db,
        standardTable,
        body.standardId ?? checklist.standardId,
        'standardId',
      );
      return save(editChecklist(checklist, body, standard, write));
    },
  }),
];
