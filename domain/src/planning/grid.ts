import { isLate, meanScore, type Audit } from '../audits';
import { addMonths, monthOf, type Day } from '../calendar';
import type { Department } from '../people';
import { compareBy, type Id } from '../records';
import { firstOfMonth } from './dates';

export type CellState = 'empty' | 'late' | 'inProgress' | 'planned' | 'done';

export interface GridCell {
  /** `YYYY-MM`. */
  month: string;
  /** In date order. */
  audits: Audit[];
  /** That of the audit which most needs attention. */
  state: CellState;
  /** How many of the audits are in that state. */
  total: number;
  /** The mean of the finished audits' scores. */
  score: number | null;
}

export interface GridRow {
  department: Department;
  cells: GridCell[];
  /** An active department with no audit in any of the months. */
  isUncovered: boolean;
}

export interface Grid {
  rows: GridRow[];
  audits: number;
  late: number;
  uncovered: number;
}

const BY_URGENCY: readonly CellState[] = ['late', 'inProgress', 'planned', 'done'];

const byDate = compareBy<Audit>({ field: 'scheduledDate' });

export const monthsFrom = (day: Day, length: number): string[] =>
  Array.from({ length }, (_, index) => monthOf(addMonths(firstOfMonth(day), index)));

function stateOf(audit: Audit, today: Day): CellState {
  if (isLate(audit, today)) return 'late';
  return audit.status === 'planned' || audit.status === 'inProgress' ? audit.status : 'done';
}

function cellOf(month: string, audits: Audit[], today: Day): GridCell {
  const states = audits.map((audit) => stateOf(audit, today));
  const state = BY_URGENCY.find((one) => states.includes(one)) ?? 'empty';
  return {
    month,
    audits: audits.sort(byDate),
    state,
    total: states.filter((one) => one === state).length,
    score: meanScore(audits.map((audit) => audit.score)),
  };
}

/** Departments by months. Cancelled audits are left out, and so are deactivated departments with none. */
export function programmeGrid(
  departments: readonly Department[],
  months: readonly string[],
  audits: readonly Audit[],
  today: Day,
): Grid {
  const keyOf = (departmentId: Id, month: string): string => `${departmentId} ${month}`;
  const placed = new Map<string, Audit[]>();
  for (const audit of audits) {
    if (audit.status === 'cancelled') continue;
    const key = keyOf(audit.departmentId, monthOf(audit.scheduledDate));
    const others = placed.get(key);
    if (others) others.push(audit);
    else placed.set(key, [audit]);
  }

  const rows = departments.flatMap((department): GridRow[] => {
    const cells = months.map((month) => cellOf(month, placed.get(keyOf(department.id, month)) ?? [], today));
    const isUncovered = cells.every((cell) => cell.state === 'empty');
    return isUncovered && !department.active ? [] : [{ department, cells, isUncovered }];
  });
  const shown = rows.flatMap((row) => row.cells).flatMap((cell) => cell.audits);
  return {
    rows,
    audits: shown.length,
    late: shown.filter((audit) => isLate(audit, today)).length,
    uncovered: rows.filter((row) => row.isUncovered).length,
  };
}
