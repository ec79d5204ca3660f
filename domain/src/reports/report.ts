import { addDays, addMonths, daysBetween, monthOf, type Day } from '../calendar';
import { groupBy, type Id } from '../records';
import type { Metric, Period } from './query';
import type { Sample } from './samples';

export interface ReportRow {
  date: Day;
  /** Empty for equipment or a learner that belongs to none. */
  department: string;
  value: number | null;
}

export type Grain = 'day' | 'week' | 'month';

export interface Report extends Period {
  rows: ReportRow[];
  /** The figure for all rows together. */
  summary: number | null;
  departments: { department: string; count: number; value: number | null }[];
  grain: Grain;
  /** The figure for each day, week or month that has one, dated by its first day. */
  trend: { date: Day; value: number }[];
}

const VALUE_COLUMNS: Record<Metric, string> = {
  'audit-compliance': 'score',
  'complaint-resolution': 'days',
  'training-completion': 'completion',
  'equipment-uptime': 'uptime',
};

/** Its rows are departments' months, and not single records. */
export const isMonthly = (metric: Metric): boolean =>
  metric === 'training-completion' || metric === 'equipment-uptime';

const NEXT_STEP: Record<Grain, (date: Day) => Day> = {
  day: (date) => addDays(date, 1),
  week: (date) => addDays(date, 7),
  month: (date) => addMonths(date, 1),
};

/** To one decimal, half up. */
function valueOf(samples: readonly Sample[]): number | null {
  const whole = samples.reduce((total, sample) => total + sample.whole, 0);
  const part = samples.reduce((total, sample) => total + sample.part, 0);
  return whole === 0 ? null : Math.round((part * 10) / whole) / 10;
}

function grainOf(metric: Metric, { from, to }: Period): Grain {
  const days = daysBetween(from, to) + 1;
  if (isMonthly(metric) || days > 120) return 'month';
  return days > 31 ? 'week' : 'day';
}

function startOf(grain: Grain, date: Day, { from }: Period): Day {
  if (grain === 'month') return `${monthOf(date)}-01`;
  return grain === 'week' ? addDays(date, -(daysBetween(from, date) % 7)) : date;
}

export function reportOf(
  metric: Metric,
  period: Period,
  unordered: readonly Sample[],
  nameOf: (departmentId: Id | null) => string,
): Report {
  const samples = [...unordered].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  const grain = grainOf(metric, period);
  return {
    ...period,
    rows: samples.map((one) => ({
      date: one.date,
      department: nameOf(one.departmentId),
      value: valueOf([one]),
    })),
    summary: valueOf(samples),
    departments: [...groupBy(samples, (one) => one.departmentId)]
      .map(([id, group]) => ({ department: nameOf(id), count: group.length, value: valueOf(group) }))
      .sort((a, b) => a.department.localeCompare(b.department)),
    grain,
    trend: [...groupBy(samples, (one) => startOf(grain, one.date, period))].flatMap(([date, group]) => {
      const value = valueOf(group);
      return value === null ? [] : [{ date, value }];
    }),
  };
}

/** The trend with a null for each step between its ends that has no figure, so that time runs evenly. */
export function evenTrend({ trend, grain }: Report): { date: Day; value: number | null }[] {
  const values = new Map(trend.map(({ date, value }) => [date, value]));
  const last = trend.at(-1)?.date ?? '';
  const steps = [];
  for (let date = trend[0]?.date; date && date <= last; date = NEXT_STEP[grain](date)) {
    steps.push({ date, value: values.get(date) ?? null });
  }
  return steps;
}

/** The exported table, header first. */
export const tableOf = (metric: Metric, { rows }: Report): (string | number | null)[][] => [
  ['date', 'department', VALUE_COLUMNS[metric]],
  ...rows.map(({ date, department, value }) => [date, department, value]),
];

export const reportFileName = (metric: Metric, { from, to }: Period): string => `${metric}_${from}_${to}.csv`;
