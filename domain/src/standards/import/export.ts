import type { Checklist, Standard } from '../types';
import { EXPORT_COLUMN } from './vocabulary';

export const standardRows = ({ clauses }: Pick<Standard, 'clauses'>): string[][] => [
  ['ref', 'text', EXPORT_COLUMN],
  ...clauses.map(({ id, ref, text }) => [ref, text, id]),
];

export function checklistRows(
  { questions }: Pick<Checklist, 'questions'>,
  { clauses }: Pick<Standard, 'clauses'>,
): string[][] {
  const byId = new Map(clauses.map((clause) => [clause.id, clause]));
  return [
    ['section', 'ref', 'question', 'guidance', EXPORT_COLUMN],
    ...questions.map(({ section, clauseId, question, guidance }) => {
      const clause = byId.get(clauseId ?? '');
      return [section ?? '', clause?.ref ?? '', question, guidance ?? '', clause?.id ?? 'none'];
    }),
  ];
}
