import type { Comparison } from '../audits/closingEntry';
import { sha256 } from '../files/digest';

// Like the first form, which it wraps, this must never change: issued reports carry its fingerprints.
const FORM = 'hqms-seal-2';

const comparisonForm = (previous: Comparison): unknown[] => [
  previous.auditId,
  previous.score,
  previous.completedAt,
  previous.sections.map(({ section, score }) => [section, score]),
  Object.keys(previous.failures)
    .sort()
    .map((questionId) => [questionId, previous.failures[questionId]]),
];

/** Extends the fingerprint of an audit's own record to what its report prints of earlier audits. */
export const withComparison = (fingerprint: string, previous: Comparison | null): string =>
  sha256(JSON.stringify([FORM, fingerprint, previous && comparisonForm(previous)]));
