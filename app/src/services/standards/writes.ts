import { requireAllowed } from '@hqms/domain/errors';
import type { Id } from '@hqms/domain/records';
import {
  createChecklist,
  createStandard,
  editChecklist,
  editStandard,
  mayManageChecklists,
  mayManageStandards,
  type Checklist,
  type ChecklistEdit,
  type Clause,
  type NewChecklist,
  type NewStandard,
  type Standard,
  type StandardEdit,
} from '@hqms/domain/standards';
import type { Workspace } from '../../sync';
import { writesOf, type Batch } from '../core/writes';
import { checklistResource, standardResource } from './resource';

type StandardValues = Omit<StandardEdit, 'version'>;
type ChecklistValues = Omit<ChecklistEdit, 'version'>;

/** The standard of an imported checklist: a new one, or one that exists and the clauses that it lacks. */
export type ImportTarget = { create: NewStandard } | { id: Id; missing: Clause[] };

export interface StandardWrites {
  createStandard: (input: NewStandard) => Promise<Standard>;
  /** `opened` is the record as the form first showed it. */
  editStandard: (opened: Standard, values: StandardValues) => Promise<Standard>;
  createChecklist: (input: NewChecklist) => Promise<Checklist>;
  editChecklist: (opened: Checklist, values: ChecklistValues) => Promise<Checklist>;
  importChecklist: (input: Omit<NewChecklist, 'standardId'>, target: ImportTarget) => Promise<Checklist>;
}

// A new record is sent with the ids that the device gave its clauses or questions, since later changes name those.

const addStandard = (batch: Batch, input: NewStandard): Standard =>
  batch.create(standardResource, {
    label: { key: 'standards.changes.standardAdded', params: { name: input.title } },
    body: ({ code, title, clauses }) => ({ code, title, clauses }),
    rule: (occasion) => {
      requireAllowed(mayManageStandards(occasion.actor));
      return createStandard(input, occasion);
    },
  });

const changeStandard = (batch: Batch, opened: Standard, values: StandardValues): Standard =>
  batch.edit(standardResource, opened, {
    label: { key: 'standards.changes.standardEdited', params: { name: opened.title } },
    values,
    rule: (standard, edit, occasion) => {
      requireAllowed(mayManageStandards(occasion.actor));
      return editStandard(standard, edit, occasion);
    },
  });

const addChecklist = (batch: Batch, input: Omit<NewChecklist, 'standardId'>, standard: Standard): Checklist =>
  batch.create(checklistResource, {
    label: { key: 'standards.changes.checklistAdded', params: { name: input.title } },
    after: [standard.id],
    body: ({ title, standardId, questions }) => ({ title, standardId, questions }),
    rule: (occasion) => {
      requireAllowed(mayManageChecklists(occasion.actor));
      return createChecklist({ ...input, standardId: standard.id }, standard, occasion);
    },
  });

function changeChecklist(batch: Batch, opened: Checklist, values: ChecklistValues): Checklist {
  const standard = batch.current(standardResource, values.standardId ?? opened.standardId);
  return batch.edit(checklistResource, opened, {
    label: { key: 'standards.changes.checklistEdited', params: { name: opened.title } },
    after: [standard.id],
    values,
    rule: (checklist, edit, occasion) => {
      requireAllowed(mayManageChecklists(occasion.actor));
      return editChecklist(checklist, edit, standard, occasion);
    },
  });
}

function prepareTarget(batch: Batch, target: ImportTarget): Standard {
  if ('create' in target) return addStandard(batch, target.create);
  const standard = batch.current(standardResource, target.id);
  if (target.missing.length === 0) return standard;
  return changeStandard(batch, standard, { clauses: [...standard.clauses, ...target.missing] });
}

export function standardWritesOf(workspace: Workspace): StandardWrites {
  const { together } = writesOf(workspace);
  return {
    createStandard: (input) => together((batch) => addStandard(batch, input)),
    editStandard: (opened, values) => together((batch) => changeStandard(batch, opened, values)),
    createChecklist: (input) =>
      together((batch) => addChecklist(batch, input, batch.current(standardResource, input.standardId))),
    editChecklist: (opened, values) => together((batch) => changeChecklist(batch, opened, values)),
    importChecklist: (input, target) =>
      together((batch) => addChecklist(batch, input, prepareTarget(batch, target))),
  };
}
