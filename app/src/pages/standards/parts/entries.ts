import { fold, searchWords, type Id } from '@hqms/domain/records';
import type { Clause, Question } from '@hqms/domain/standards';

/** A clause or a question as a list shows it. */
export interface Entry {
  id: Id;
  /** Its place in the whole list, whatever a search hides. */
  index: number;
  text: string;
  ref: string | null;
  note: string | null;
  section: string | null;
}

export const clauseEntries = (clauses: readonly Clause[]): Entry[] =>
  clauses.map(({ id, ref, text }, index) => ({
    id,
    index,
    text,
    ref: ref || null,
    note: null,
    section: null,
  }));

export function questionEntries(questions: readonly Question[], clauses: readonly Clause[] = []): Entry[] {
  const refs = new Map<Id | null, string>(clauses.map(({ id, ref }) => [id, ref]));
  return questions.map(({ id, question, guidance, section, clauseId }, index) => ({
    id,
    index,
    text: question,
    ref: refs.get(clauseId) || null,
    note: guidance,
    section,
  }));
}

export function entriesMatching(entries: Entry[], query: string): Entry[] {
  const words = searchWords(query);
  if (words.length === 0) return entries;
  return entries.filter(({ text, ref, note, section }) => {
    const searched = fold([text, ref, note, section].join('\n'));
    return words.every((word) => searched.includes(word));
  });
}
