import type { AuditItem } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';

export type Section = AuditItem['section'];

/** A line of the list. It holds no answer, so that a tap leaves the list itself alone. */
export interface Line {
  kind: 'section' | 'item';
  /** An item's id, or `sectionKey`. */
  key: string;
  section: Section;
}

type Placed = Pick<AuditItem, 'id' | 'section' | 'position'>;

export const sectionKey = (section: Section): string => `section/${section ?? ''}`;

/** Checklist order, except that a section's items stay together: a finding added later joins its own. */
export function inReadingOrder<T extends Placed>(items: readonly T[]): T[] {
  const sections = new Map<Section, T[]>();
  for (const item of [...items].sort((a, b) => a.position - b.position)) {
    const group = sections.get(item.section);
    if (group) group.push(item);
    else sections.set(item.section, [item]);
  }
  return [...sections.values()].flat();
}

export function linesOf(items: readonly Placed[], only: ReadonlySet<Id> | null): Line[] {
  const lines: Line[] = [];
  for (const { id, section } of inReadingOrder(items)) {
    if (only && !only.has(id)) continue;
    if (lines.at(-1)?.section !== section) lines.push({ kind: 'section', key: sectionKey(section), section });
    lines.push({ kind: 'item', key: id, section });
  }
  return lines;
}

/** The first of `wanted` that comes after `from` in `order`, going round to the top if need be. */
export function nextAmong(order: readonly Id[], wanted: readonly Id[], from: Id | null): Id | undefined {
  const candidates = new Set(wanted);
  const start = from === null ? 0 : order.indexOf(from) + 1;
  return [...order.slice(start), ...order.slice(0, start)].find((id) => candidates.has(id));
}
