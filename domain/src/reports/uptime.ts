import { addDays, addMonths, localDay, monthOf, startOfLocalDay, type Day } from '../calendar';
import { lengthOf, mergedSpells, overlapOf, spellsOf } from '../maintenance';
import type { Downtime, Equipment, Spell } from '../maintenance';
import type { Id, Setting } from '../records';
import type { Period } from './query';
import type { Sample } from './samples';

export interface ServiceRecord extends Pick<Equipment, 'departmentId' | 'commissionedAt' | 'retiredAt'> {
  downtime: readonly Downtime[];
}

type Clock = Pick<Setting, 'now' | 'timeZone'>;

export const spellOf = ({ from, to }: Period, timeZone: string): Spell => ({
  start: startOfLocalDay(from, timeZone),
  end: startOfLocalDay(addDays(to, 1), timeZone),
});

/** The period's part of each month that has begun, dated by its first day. */
function monthsOf({ from, to }: Period, { now, timeZone }: Clock): (Spell & { date: Day })[] {
  const today = localDay(now, timeZone);
  const months = [];
  for (let date = from; date <= to && date <= today;) {
    const next = addMonths(`${monthOf(date)}-01`, 1);
    months.push({ date, ...spellOf({ from: date, to: next <= to ? addDays(next, -1) : to }, timeZone) });
    date = next;
  }
  return months;
}

/** A sample per department and month: time in service less downtime, out of time in service. */
export function uptimeSamples(assets: readonly ServiceRecord[], period: Period, clock: Clock): Sample[] {
  const lives = assets.map(({ departmentId, commissionedAt, retiredAt, downtime }) => ({
    departmentId,
    life: { start: startOfLocalDay(commissionedAt, clock.timeZone), end: retiredAt ?? clock.now },
    spells: mergedSpells(downtime.flatMap((order) => spellsOf(order, clock.now))),
  }));

  return monthsOf(period, clock).flatMap((month) => {
    const samples = new Map<Id | null, Sample>();
    for (const { departmentId, life, spells } of lives) {
      const inService = overlapOf(life, month);
      if (inService.end <= inService.start) continue;
      const down = spells
        .filter(({ start, end }) => start < inService.end && end > inService.start)
        .reduce((total, spell) => total + lengthOf(overlapOf(spell, inService)), 0);
      const sample = samples.get(departmentId) ?? { date: month.date, departmentId, part: 0, whole: 0 };
      sample.part += (lengthOf(inService) - down) * 100;
      sample.whole += lengthOf(inService);
      samples.set(departmentId, sample);
    }
    return [...samples.values()];
  });
}
