import type { Day } from '../calendar';
import type { Id, Membership, Stored } from './stored';

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** Who is looking, and when. Filters such as "overdue" depend on it. */
export interface Viewpoint {
  actor: Membership;
  today: Day;
  timeZone: string;
}

export interface Order<T> {
  /** A text or number field that is never null. Ties go by id, in the same direction. */
  field: keyof T & string;
  descending?: boolean;
}

/**
 * What a list holds and in which order. A device filters its own records with this, offline too.
 * The server has the same filter in SQL, and a property test holds the two together.
 */
export interface Listing<T extends Stored, Filter> {
  matches: (record: T, filter: Filter, viewpoint: Viewpoint) => boolean;
  order: (filter: Filter) => Order<T>;
  /** The texts that `q` searches. */
  searchable: (record: T) => string[];
}

/** Text as search and uniqueness compare it: without case, accents or outer spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

export const searchWords = (query: string | undefined): string[] =>
  fold(query ?? '')
    .split(/\s+/)
    .filter(Boolean);

export const searchText = (texts: string[]): string => fold(texts.join('\n'));

export function matchesSearch(texts: string[], query: string | undefined): boolean {
  const words = searchWords(query);
  if (words.length === 0) return true;
  const text = searchText(texts);
  return words.every((word) => text.includes(word));
}

/** True when the filter leaves this field open or asks for this value. */
export const isWanted = <V>(wanted: V | undefined, value: V | null): boolean =>
  wanted === undefined || wanted === value;

export const isWithin = (day: Day, from: Day | undefined, to: Day | undefined): boolean =>
  (from === undefined || day >= from) && (to === undefined || day <= to);

export function compareBy<T extends { id: Id }>({ field, descending }: Order<T>): (a: T, b: T) => number {
  const sign = descending ? -1 : 1;
  return (a, b) => {
    if (a[field] !== b[field]) return a[field] < b[field] ? -sign : sign;
    if (a.id !== b.id) return a.id < b.id ? -sign : sign;
    return 0;
  };
}
