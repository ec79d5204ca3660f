import type { AuditItem, SectionScore, Tally } from './types';

export type ScoreBand = 'good' | 'fair' | 'bad';

type Answered = Pick<AuditItem, 'result'>;

export const pendingTally = (pending: number): Tally => ({ pending, compliant: 0, nonCompliant: 0, na: 0 });

export function tallyOf(items: readonly Answered[]): Tally {
  const tally = pendingTally(0);
  for (const item of items) tally[item.result] += 1;
  return tally;
}

export const answeredIn = (tally: Tally): number => tally.compliant + tally.nonCompliant + tally.na;

export const totalOf = (tally: Tally): number => answeredIn(tally) + tally.pending;

/** Rounds half up to a whole number. Whole arguments keep 28.75 from turning into 28.749…. */
const roundedQuotient = (dividend: number, divisor: number): number =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

/** Compliant ÷ (compliant + non-compliant) × 100, to one decimal. Null when nothing was scored. */
export function scoreOf({
  compliant,
  nonCompliant,
}: Pick<Tally, 'compliant' | 'nonCompliant'>): number | null {
  const scored = compliant + nonCompliant;
  return scored === 0 ? null : roundedQuotient(compliant * 1000, scored) / 10;
}

/** An audit without a score is left out. It never counts as 0. */
export function meanScore(scores: readonly (number | null)[]): number | null {
  const tenths = scores.flatMap((score) => (score === null ? [] : [Math.round(score * 10)]));
  const sum = tenths.reduce((total, value) => total + value, 0);
  return tenths.length === 0 ? null : roundedQuotient(sum, tenths.length) / 10;
}

export function bandOf(score: number): ScoreBand {
  if (score >= 85) return 'good';
  return score < 70 ? 'bad' : 'fair';
}

/** Sections in the order in which they first appear. */
export function sectionTallies(
  items: readonly Pick<AuditItem, 'result' | 'section'>[],
): Map<string | null, Tally> {
  const tallies = new Map<string | null, Tally>();
  for (const { section, result } of items) {
    const tally = tallies.get(section) ?? pendingTally(0);
    tally[result] += 1;
    tallies.set(section, tally);
  }
  return tallies;
}

export function sectionScores(items: readonly Pick<AuditItem, 'result' | 'section'>[]): SectionScore[] {
  return Array.from(sectionTallies(items), ([section, tally]) => ({ section, score: scoreOf(tally) }));
}
