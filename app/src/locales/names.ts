import { fold } from '@hqms/domain/records';

// Built by hand, so that the order does not depend on each JavaScript engine's collator.
const keyOf = (name: string): string => fold(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** In the order that people expect: case and accents aside, and Ward 2 before Ward 10. */
export function sortByName<T>(records: readonly T[], nameOf: (record: T) => string): T[] {
  return records
    .map((record) => ({ record, key: keyOf(nameOf(record)) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ record }) => record);
}
