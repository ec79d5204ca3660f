import { latest, type Instant } from '../calendar';
import { Refusal, refuseField } from '../errors';
import { compareBy } from '../records';
import { isOpenRepair } from './states';
import type { Spell, WorkOrder } from './types';

export type Downtime = Pick<WorkOrder, 'downtimeStart' | 'downtimeEnd' | 'earlierDowntime'>;

export const isDowntimeRunning = (order: Downtime): boolean =>
  order.downtimeStart !== null && order.downtimeEnd === null;

export function withDowntimeEnded(order: WorkOrder, at: Instant): WorkOrder {
  if (order.downtimeStart === null || order.downtimeEnd !== null) return order;
  return { ...order, downtimeEnd: latest(at, order.downtimeStart) };
}

/** Starts the clock on the oldest open corrective order, unless it already runs on one. */
export function withDowntimeRunning(orders: readonly WorkOrder[], at: Instant): readonly WorkOrder[] {
  const repairs = orders.filter(isOpenRepair).sort(compareBy<WorkOrder>({ field: 'requestedAt' }));
  const [oldest] = repairs;
  if (!oldest) throw new Refusal('needsCorrectiveOrder');
  if (repairs.some(isDowntimeRunning)) return orders;

  const running: WorkOrder = {
    ...oldest,
    earlierDowntime: spellsOf(oldest, at),
    downtimeStart: latest(at, oldest.downtimeEnd ?? at),
    downtimeEnd: null,
  };
  return orders.map((order) => (order === oldest ? running : order));
}

export function requireSoundDowntime({ downtimeStart, downtimeEnd, earlierDowntime }: Downtime): void {
  const earlierEnd = earlierDowntime.at(-1)?.end;
  if (downtimeStart === null) {
    if (downtimeEnd !== null || earlierEnd) refuseField('downtimeStart', 'required');
    return;
  }
  if (earlierEnd && downtimeStart < earlierEnd) refuseField('downtimeStart', 'overlapsEarlierDowntime');
  if (downtimeEnd !== null && downtimeEnd < downtimeStart) refuseField('downtimeEnd', 'endBeforeStart');
}

const minuteOf = (instant: Instant): string => instant.slice(0, 16);

/** Completing ends running downtime, so an earlier time would erase it. People give times to the minute. */
export function requireDowntimeBegunBy({ downtimeStart, downtimeEnd }: Downtime, completedAt: Instant): void {
  if (downtimeStart === null || downtimeEnd !== null) return;
  if (minuteOf(completedAt) < minuteOf(downtimeStart)) {
    refuseField('completedAt', 'completedBeforeDowntime');
  }
}

/** Downtime that has not ended counts until `now`. */
export function spellsOf({ downtimeStart, downtimeEnd, earlierDowntime }: Downtime, now: Instant): Spell[] {
  if (downtimeStart === null) return earlierDowntime;
  return [...earlierDowntime, { start: downtimeStart, end: downtimeEnd ?? latest(now, downtimeStart) }];
}

/** In time order, with overlapping spells joined so that no moment counts twice. */
export function mergedSpells(spells: readonly Spell[]): Spell[] {
  const merged: Spell[] = [];
  for (const spell of [...spells].sort((a, b) => Date.parse(a.start) - Date.parse(b.start))) {
    const last = merged.at(-1);
    if (last && spell.start <= last.end) last.end = latest(last.end, spell.end);
    else merged.push({ ...spell });
  }
  return merged;
}

/** In milliseconds. */
export const lengthOf = ({ start, end }: Spell): number => Math.max(0, Date.parse(end) - Date.parse(start));

export const overlapOf = (first: Spell, second: Spell): Spell => ({
  start: latest(first.start, second.start),
  end: first.end < second.end ? first.end : second.end,
});
