import type { Id } from '@hqms/domain/records';
import { useState } from 'react';
import { useLayout } from '../../theme';

export interface ShownRecord {
  /** The record beside the list. Undefined on a narrow screen, and while the list is empty. */
  id: Id | undefined;
  show: (id: Id) => void;
}

/**
 * Which record a `ListDetail` shows: at first the top one. It stays when a change takes it out of the
 * list, so that the next button is not another record's, and goes when `scope` (the filter) changes.
 */
export function useShownRecord(firstId: Id | undefined, scope: string, open: (id: Id) => void): ShownRecord {
  const { isWide } = useLayout();
  const [chosen, setChosen] = useState<{ id: Id; scope: string }>();
  const id = chosen?.scope === scope ? chosen.id : undefined;
  if (isWide && id === undefined && firstId !== undefined) setChosen({ id: firstId, scope });
  return isWide ? { id, show: (next) => setChosen({ id: next, scope }) } : { id: undefined, show: open };
}
