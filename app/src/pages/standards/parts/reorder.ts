import type { Id } from '@hqms/domain/records';

export type Direction = -1 | 1;

/** `items` with `item` at `index`, wherever it was before. */
export function placed<T extends { id: Id }>(items: readonly T[], item: T, index: number): T[] {
  const others = items.filter(({ id }) => id !== item.id);
  others.splice(index, 0, item);
  return others;
}

/** One step up or down. At the edge of its section, a step takes a question into the next section first. */
export function stepped<T extends { id: Id; section?: string | null }>(
  items: readonly T[],
  index: number,
  direction: Direction,
): T[] {
  const [item, neighbour] = [items[index], items[index + direction]];
  if (!item || !neighbour) return [...items];
  return item.section === neighbour.section
    ? placed(items, item, index + direction)
    : placed(items, { ...item, section: neighbour.section }, index);
}
