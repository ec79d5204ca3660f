import { meanScore, scoreOf } from '../audits';
import { addMonths, monthOf, type Day } from '../calendar';
import { groupBy, type Id } from '../records';
import type { Clause } from '../standards';
import type { Answers, ClauseCompliance, Mean, MonthMean, ScoreInsights } from './types';

export interface FinishedAudit {
  day: Day;
  departmentId: Id;
  score: number | null;
}

const meanOf = (audits: readonly FinishedAudit[]): Mean => ({
  score: meanScore(audits.map((audit) => audit.score)),
  audits: audits.length,
});

function monthlyMeans(audits: readonly FinishedAudit[]): MonthMean[] {
  const byMonth = groupBy(audits, (audit) => monthOf(audit.day));
  const known = [...byMonth.keys()].sort();
  const last = known.at(-1) ?? '';
  const months: MonthMean[] = [];
  for (let month = known[0]; month && month <= last; month = monthOf(addMonths(`${month}-01`, 1))) {
    months.push({ month, ...meanOf(byMonth.get(month) ?? []) });
  }
  return months;
}

const ABOVE_ANY_SCORE = 101;

export function scoreInsights(audits: readonly FinishedAudit[]): ScoreInsights {
  const departments = Array.from(
    groupBy(audits, (audit) => audit.departmentId),
    ([departmentId, own]) => ({ departmentId, ...meanOf(own) }),
  ).sort(
    (a, b) =>
      (a.score ?? ABOVE_ANY_SCORE) - (b.score ?? ABOVE_ANY_SCORE) ||
      (a.departmentId < b.departmentId ? -1 : 1),
  );
  return { ...meanOf(audits), months: monthlyMeans(audits), departments };
}

export interface Movement {
  month: string;
  score: number;
  /** Against the scored month before it. */
  since: { month: string; change: number } | null;
}

/** The latest month that has a score. */
export function latestMovement(months: readonly MonthMean[]): Movement | null {
  const [last, before] = months
    .flatMap(({ month, score }) => (score === null ? [] : [{ month, score }]))
    .reverse();
  if (!last) return null;
  const since = before && { month: before.month, change: Math.round((last.score - before.score) * 10) / 10 };
  return { ...last, since: since ?? null };
}

/** Most failures first. Of equals, the one that was passed less often. */
export function mostFailed<Q extends Answers & { questionId: Id }>(
  questions: readonly Q[],
  count: number,
): Q[] {
  return questions
    .filter((question) => question.nonCompliant > 0)
    .sort(
      (a, b) =>
        b.nonCompliant - a.nonCompliant ||
        a.compliant - b.compliant ||
        (a.questionId < b.questionId ? -1 : 1),
    )
    .slice(0, count);
}

/** Every clause of a standard, in its order. */
export function clauseCompliance(
  clauses: readonly Clause[],
  answers: ReadonlyMap<Id, Answers>,
  everAudited: ReadonlySet<Id>,
): ClauseCompliance[] {
  return clauses.map(({ id, ref, text }) => {
    const { compliant = 0, nonCompliant = 0 } = answers.get(id) ?? {};
    const score = scoreOf({ compliant, nonCompliant });
    return { clauseId: id, ref, text, compliant, nonCompliant, score, everAudited: everAudited.has(id) };
  });
}
