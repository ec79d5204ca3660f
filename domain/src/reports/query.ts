import { addDays, type Day } from '../calendar';
import { refuseField } from '../errors';
import { isOverseer, type Membership } from '../records';
import { field } from '../validation';

export const METRICS = [
  'audit-compliance',
  'complaint-resolution',
  'training-completion',
  'equipment-uptime',
] as const;
export type Metric = (typeof METRICS)[number];

/** Local days, both included. */
export interface Period {
  from: Day;
  to: Day;
}

export const DEFAULT_PERIOD_DAYS = 90;

/** Managers see their own departments alone. */
export const mayReadReport = (actor: Membership, metric: Metric): boolean =>
  isOverseer(actor) || (actor.role === 'engineer' && metric === 'equipment-uptime');

export const metricsFor = (actor: Membership): Metric[] =>
  METRICS.filter((metric) => mayReadReport(actor, metric));

export const reportQuerySchema = field.shape({
  from: field.day(),
  to: field.day(),
  departmentId: field.id(),
  format: field.choice(['json', 'csv'] as const),
  /** The JSON reply then holds the exported file too, so that a device can export it offline. */
  withCsv: field.flag(),
});

export const lastDays = (count: number, today: Day): Period => ({
  from: addDays(today, 1 - count),
  to: today,
});

export function periodOf(query: Partial<Period>, today: Day): Period {
  const to = query.to ?? today;
  const from = query.from ?? lastDays(DEFAULT_PERIOD_DAYS, to).from;
  if (to < from) refuseField('to', 'endBeforeStart');
  return { from, to };
}
