import { addDays, startOfLocalDay, type Day } from '@hqms/domain/calendar';
import { isQualityRole, type Membership } from '@hqms/domain/records';
import { sql, type RawBuilder } from 'kysely';

export type Condition = RawBuilder<boolean>;

/** Undefined stands for a filter that was not asked for. */
export type Conditions = (Condition | undefined)[];

export const ALWAYS: Condition = sql`1 = 1`;
export const NEVER: Condition = sql`1 = 0`;

/** Leaves out what decides nothing, since SQLite uses no index for `1 = 0 or column = value`. */
function joined(conditions: Conditions, word: Condition, neutral: Condition, decisive: Condition): Condition {
  if (conditions.includes(decisive)) return decisive;
  const given = conditions.filter((condition) => condition !== undefined && condition !== neutral);
  return given.length === 0 ? neutral : sql`(${sql.join(given, word)})`;
}

const [AND, OR]: [Condition, Condition] = [sql` and `, sql` or `];

export const allOf = (conditions: Conditions): Condition => joined(conditions, AND, ALWAYS, NEVER);

export const anyOf = (...conditions: Condition[]): Condition => joined(conditions, OR, NEVER, ALWAYS);

export function compare(
  column: string,
  operator: '=' | '<>' | '<' | '<=' | '>' | '>=',
  value: string | number,
): Condition {
  return sql`${sql.ref(column)} ${sql.raw(operator)} ${value}`;
}

export function equals(column: string, value: string | boolean | undefined): Condition | undefined {
  return value === undefined
    ? undefined
    : compare(column, '=', typeof value === 'boolean' ? Number(value) : value);
}

export function isOneOf(column: string, values: readonly string[]): Condition {
  return values.length === 0 ? NEVER : sql`${sql.ref(column)} in (${sql.join(values)})`;
}

/** For a filter such as `overdue=true`. False asks for the rest, a comparison with null included. */
export function holds(wanted: boolean | undefined, condition: Condition): Condition | undefined {
  if (wanted === undefined) return undefined;
  return wanted ? condition : sql`(${condition}) is not true`;
}

/** For a column of days, both ends included. */
export function betweenDays(column: string, from: Day | undefined, to: Day | undefined): Conditions {
  return [from ? compare(column, '>=', from) : undefined, to ? compare(column, '<=', to) : undefined];
}

/** For a column of instants, between two local days, both included. */
export function onLocalDays(
  column: string,
  from: Day | undefined,
  to: Day | undefined,
  timeZone: string,
): Conditions {
  return [
    from ? compare(column, '>=', startOfLocalDay(from, timeZone)) : undefined,
    to ? compare(column, '<', startOfLocalDay(addDays(to, 1), timeZone)) : undefined,
  ];
}

/** The domain's `oversees`, in SQL. */
export function overseenBy(actor: Membership, column = 'departmentId'): Condition {
  if (isQualityRole(actor)) return ALWAYS;
  return actor.role === 'manager' ? isOneOf(column, actor.departmentIds) : NEVER;
}
