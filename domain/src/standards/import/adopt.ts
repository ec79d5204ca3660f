import { fold, type Id } from '../../records';
import type { Clause, Question } from '../types';
import type { ImportedItem, TableReading } from './types';

/** The items whose rows stay ticked. Those under an unticked heading fall to the ticked one above it. */
export function tickedItems(
  { items, headings }: Pick<TableReading, 'items' | 'headings'>,
  unticked: ReadonlySet<number>,
): ImportedItem[] {
  const waiting = [...headings].reverse();
  let nearest: string | undefined;
  let nearestTicked: string | null = null;
  return items.flatMap((item) => {
    for (let next = waiting.at(-1); next && next.row < item.row; next = waiting.at(-1)) {
      nearest = next.text;
      if (!unticked.has(next.row)) nearestTicked = next.text;
      waiting.pop();
    }
    if (unticked.has(item.row)) return [];
    return item.section === nearest ? { ...item, section: nearestTicked } : item;
  });
}

export const clausesFrom = (items: readonly ImportedItem[], newId: () => Id): Clause[] =>
  items.map(({ ref, question }) => ({ id: newId(), ref: ref ?? '', text: question }));

const refKey = (ref: string | null): string => fold(ref ?? '').replace(/\s+/g, '');

/** Finds an item's clause: the one that its export names, else by ref and wording, else the first with its ref. */
function clauseFinder(
  clauses: readonly Clause[],
  links: TableReading['links'],
): (item: ImportedItem) => Clause | undefined {
  const lastFirst = [...clauses].reverse();
  const byId = new Map(clauses.map((clause) => [clause.id, clause]));
  const byRef = new Map(lastFirst.map((clause) => [refKey(clause.ref), clause]));
  const byWording = new Map(lastFirst.map((clause) => [`${refKey(clause.ref)} ${clause.text}`, clause]));
  return ({ row, ref, question }) => {
    const key = refKey(ref);
    const named = byId.get(links[row] ?? '');
    if (named && refKey(named.ref) === key) return named;
    return key === '' ? undefined : (byWording.get(`${key} ${question}`) ?? byRef.get(key));
  };
}

/** For each ref that no clause has, the first item that gives it. */
export function itemsWithUnknownRef(
  items: readonly ImportedItem[],
  clauses: readonly Clause[],
): ImportedItem[] {
  const known = new Set(['', ...clauses.map((clause) => refKey(clause.ref))]);
  return items.filter(({ ref }) => !known.has(refKey(ref)) && known.add(refKey(ref)));
}

/** Questions without ids, which the checklist gives them when it is saved. */
export function questionsFrom(
  items: readonly ImportedItem[],
  clauses: readonly Clause[],
  links: TableReading['links'],
): Omit<Question, 'id'>[] {
  const clauseOf = clauseFinder(clauses, links);
  return items.map((item) => ({
    question: item.question,
    section: item.section,
    guidance: item.guidance,
    clauseId: clauseOf(item)?.id ?? null,
  }));
}
