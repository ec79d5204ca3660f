import { LIMITS } from '@hqms/domain/records';
import { itemsWithUnknownRef, type ImportedItem, type Standard } from '@hqms/domain/standards';

const LONGEST_CODE = 20;

const stemOf = (fileName: string | null): string => (fileName ?? '').replace(/\.[a-z]{3,4}$/i, '').trim();

/** `ward-round.xlsx` gives "Ward round". A hyphen beside a digit is part of a number, and stays. */
export function titleFrom(fileName: string | null): string {
  const words = stemOf(fileName)
    .replace(/_+/g, ' ')
    .replace(/(\p{L})-(?=\p{L})/gu, '$1 ');
  return Array.from(words.charAt(0).toUpperCase() + words.slice(1))
    .slice(0, LIMITS.titleMax)
    .join('');
}

export function codeFrom(fileName: string | null): string {
  const stem = stemOf(fileName);
  const initials = (stem.match(/[\p{L}\p{N}]+/gu) ?? [])
    .map((word) => Array.from(word)[0])
    .slice(0, LONGEST_CODE);
  return (stem.length <= LONGEST_CODE ? stem : initials.join('')).toUpperCase();
}

/** The standard that has the most of the file's refs, provided that it has at least half. */
export function likelyStandard(
  items: readonly ImportedItem[],
  standards: readonly Standard[],
): Standard | undefined {
  const refs = itemsWithUnknownRef(items, []);
  const misses = standards.map(({ clauses }) => itemsWithUnknownRef(refs, clauses).length);
  const fewest = Math.min(...misses);
  return refs.length > 0 && fewest <= refs.length / 2 ? standards[misses.indexOf(fewest)] : undefined;
}
