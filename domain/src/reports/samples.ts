import type { Audit } from '../audits';
import { localDay, monthOf, type Day, type Instant } from '../calendar';
import type { Id } from '../records';

/** One row of a report as the fraction `part ÷ whole`, so that rows add up without rounding or bias. */
export interface Sample {
  date: Day;
  departmentId: Id | null;
  part: number;
  /** 0 for a row without a value, which then counts in no figure. */
  whole: number;
}

const DAY_MS = 86_400_000;

export function complianceSample(
  { departmentId, score, completedAt }: Pick<Audit, 'departmentId' | 'score'> & { completedAt: Instant },
  timeZone: string,
): Sample {
  const date = localDay(completedAt, timeZone);
  // In tenths, which are whole numbers.
  return { date, departmentId, part: Math.round((score ?? 0) * 10), whole: score === null ? 0 : 10 };
}

export function resolutionSample(
  { departmentId, receivedAt, resolvedAt }: { departmentId: Id; receivedAt: Instant; resolvedAt: Instant },
  timeZone: string,
): Sample {
  const part = Date.parse(resolvedAt) - Date.parse(receivedAt);
  return { date: localDay(resolvedAt, timeZone), departmentId, part, whole: DAY_MS };
}

/** A department's assignments that fall due in one month, `YYYY-MM`, of the period that begins on `from`. */
export function completionSample(
  {
    month,
    departmentId,
    passed,
    due,
  }: { month: string; departmentId: Id | null; passed: number; due: number },
  from: Day,
): Sample {
  return {
    date: month === monthOf(from) ? from : `${month}-01`,
    departmentId,
    part: passed * 100,
    whole: due,
  };
}
