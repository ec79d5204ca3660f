import { sectionTallies, tallyOf, type AuditItem, type Tally } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { useTranslation } from 'react-i18next';
import { itemResource } from '../../../services/audits';
import { useHeldChildren } from '../../../services/core';
import type { Section } from './outline';

export interface Progress {
  tally: Tally;
  /** In checklist order. */
  sections: ReadonlyMap<Section, Tally>;
}

const counted = new WeakMap<readonly AuditItem[], Progress>();

/** Counted once per change, however many parts of the screen ask. */
export function useProgress(auditId: Id): Progress {
  const items = useHeldChildren(itemResource, auditId);
  const progress = counted.get(items) ?? {
    tally: tallyOf(items),
    sections: sectionTallies([...items].sort((a, b) => a.position - b.position)),
  };
  counted.set(items, progress);
  return progress;
}

/** Questions with no section are the whole checklist, or else what its named sections leave over. */
export function useSectionName(sectionCount: number): (section: Section) => string {
  const { t } = useTranslation();
  return (section) => section ?? t(sectionCount > 1 ? 'round.otherSection' : 'round.checklist');
}
