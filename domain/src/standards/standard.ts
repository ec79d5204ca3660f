import { newRecord, withChanges, type Occasion, type Setting } from '../records';
import { requireDistinct } from '../validation';
import type { ClauseInput, NewStandard, StandardEdit } from './schemas';
import type { Clause, Standard } from './types';

const wordingOf = ({ ref, text }: ClauseInput): string => JSON.stringify([ref.trim(), text.trim()]);

/** A clause sent again word for word without its id keeps that id, and so its links from checklists. */
function settleClauses(
  inputs: readonly ClauseInput[],
  earlier: readonly Clause[],
  { newId }: Setting,
): Clause[] {
  const named = new Set(inputs.map((input) => input.id));
  const unclaimed = new Map<string, Clause[]>();
  for (const clause of earlier.filter(({ id }) => !named.has(id)).reverse()) {
    const twins = unclaimed.get(wordingOf(clause));
    if (twins) twins.push(clause);
    else unclaimed.set(wordingOf(clause), [clause]);
  }
  const clauses = inputs.map((input) => ({
    id: input.id ?? unclaimed.get(wordingOf(input))?.pop()?.id ?? newId(),
    ref: input.ref.trim(),
    text: input.text.trim(),
  }));
  requireDistinct(
    clauses.map((clause) => clause.id),
    (index) => `clauses[${index}].id`,
  );
  return clauses;
}

export function createStandard(input: NewStandard, occasion: Occasion): Standard {
  return {
    ...newRecord(input.id, occasion),
    code: input.code.trim(),
    title: input.title.trim(),
    clauses: settleClauses(input.clauses ?? [], [], occasion),
  };
}

export function editStandard(
  standard: Standard,
  edit: Omit<StandardEdit, 'version'>,
  occasion: Occasion,
): Standard {
  return withChanges(standard, {
    code: edit.code?.trim(),
    title: edit.title?.trim(),
    clauses: edit.clauses && settleClauses(edit.clauses, standard.clauses, occasion),
  });
}
