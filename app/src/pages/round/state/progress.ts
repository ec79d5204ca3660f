import {
  answeredIn,
  sectionTallies,
  tallyOf,
  totalOf,
  type AuditItem,
  type Tally,
} from '@hqms/domain/audits';
import { useTranslation } from 'react-i18next';
import { useOfParts } from '../../../services/audits';
import type { DerivedOptions } from '../../../services/core';
import { useRound } from './context';
import type { Section } from './outline';

export interface Progress {
  tally: Tally;
  /** In checklist order. */
  sections: ReadonlyMap<Section, Tally>;
}

const counted = new WeakMap<readonly AuditItem[], Progress>();

/** Counted once per change, however many parts of the screen ask. */
function progressOf(items: readonly AuditItem[]): Progress {
  const progress = counted.get(items) ?? {
    tally: tallyOf(items),
    sections: sectionTallies([...items].sort((a, b) => a.position - b.position)),
  };
  counted.set(items, progress);
  return progress;
}

/** Redraws its caller only when what `select` picks has changed. `select` may use nothing but `inputs`. */
export function useProgress<T>(
  select: (progress: Progress) => T,
  inputs: unknown[] = [],
  options?: DerivedOptions,
): T {
  return useOfParts(useRound().controller.auditId, (items) => select(progressOf(items)), inputs, options);
}

/** For bars, arcs and whatever else may follow a tap's figures by a moment. */
export const LATE: DerivedOptions = { late: true };

export const countsIn = (tally: Tally | undefined): [answered: number, total: number] =>
  tally ? [answeredIn(tally), totalOf(tally)] : [0, 0];

/** Such as `12/60`. */
export const fractionOf = (tally: Tally | undefined): string => countsIn(tally).join('/');

export const useSections = (): Section[] => useProgress(({ sections }) => [...sections.keys()]);

/** Questions with no section are the whole checklist, or else what its named sections leave over. */
export function useSectionName(sectionCount: number): (section: Section) => string {
  const { t } = useTranslation();
  return (section) => section ?? t(sectionCount > 1 ? 'round.otherSection' : 'round.checklist');
}
