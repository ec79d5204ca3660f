import type { Id } from '@hqms/domain/records';
import { useState } from 'react';
import { useAppNavigation } from '../../../navigation';
import { useLayout } from '../../../theme';

/** On a wide screen a tap shows the record beside its list, and otherwise on a screen of its own. */
export function useSelection<T extends { id: Id }>(
  items: readonly T[],
  screen: 'Standard' | 'Checklist',
): { selected: T | undefined; open: (id: Id) => void } {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [chosenId, setChosenId] = useState<Id>();
  return {
    selected: isWide ? (items.find(({ id }) => id === chosenId) ?? items[0]) : undefined,
    open: (id) => (isWide ? setChosenId(id) : navigation.navigate(screen, { id })),
  };
}
