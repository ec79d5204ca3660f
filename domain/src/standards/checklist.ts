import { newRecord, withChanges, type Occasion } from '../records';
import { settleQuestions, unlinked } from './questions';
import type { ChecklistEdit, NewChecklist } from './schemas';
import type { Checklist, Standard } from './types';

export function createChecklist(input: NewChecklist, standard: Standard, occasion: Occasion): Checklist {
  return {
    ...newRecord(input.id, occasion),
    title: input.title.trim(),
    standardId: standard.id,
    questions: settleQuestions(input.questions ?? [], standard, [], occasion),
    archived: false,
  };
}

/** `standard` is the one that the checklist has after the edit. Moving to another drops the old links. */
export function editChecklist(
  checklist: Checklist,
  edit: Omit<ChecklistEdit, 'version'>,
  standard: Standard,
  occasion: Occasion,
): Checklist {
  const earlier = standard.id === checklist.standardId ? checklist.questions : unlinked(checklist.questions);
  return withChanges(checklist, {
    title: edit.title?.trim(),
    standardId: standard.id,
    questions: edit.questions ? settleQuestions(edit.questions, standard, earlier, occasion) : earlier,
    archived: edit.archived,
  });
}
