import type { Id } from '@hqms/domain/records';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, toast } from '../../../components';
import type { Entry } from './entries';
import { placed, stepped, type Direction } from './reorder';

/** What the dialog for one clause or question is given. */
export interface EditedItem<T> {
  /** Undefined for a new one. */
  item: T | undefined;
  /** Counted from 1. Its field in the dialog can be emptied. */
  position: number | null;
  /** How many there are, this one included. */
  total: number;
  onSave: (item: T, index: number) => void;
  onRemove: () => void;
  /** Goes on to a fresh dialog, once a new item is saved. */
  onAnother: () => void;
  onClose: () => void;
}

interface ListEditing<T> {
  add: () => void;
  open: (entry: Entry) => void;
  renderControls: (entry: Entry) => ReactNode;
  /** Null while no dialog is open. */
  edited: (EditedItem<T> & { serial: number }) | null;
}

/** Adding, editing, moving and removing, alike for clauses and questions. */
export function useListEditing<T extends { id: Id; section?: string | null }>(
  items: T[],
  onChange: (items: T[]) => void,
): ListEditing<T> {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ id: Id | null; serial: number } | null>(null);
  const latest = useRef({ items, onChange });
  useEffect(() => {
    latest.current = { items, onChange };
  });
  const change = useCallback(
    (next: (items: T[]) => T[]) => latest.current.onChange(next(latest.current.items)),
    [],
  );

  const open = useCallback(({ id }: Entry) => setOpened({ id, serial: 0 }), []);
  const add = (): void => setOpened((last) => ({ id: null, serial: (last?.serial ?? 0) + 1 }));
  const lastIndex = items.length - 1;
  const renderControls = useCallback(
    ({ index }: Entry) =>
      ([-1, 1] as Direction[]).map((direction) => (
        <IconButton
          key={direction}
          variant="quiet"
          icon={direction < 0 ? 'up' : 'down'}
          label={t(direction < 0 ? 'standards.edit.moveUp' : 'standards.edit.moveDown', {
            number: index + 1,
          })}
          disabled={index === (direction < 0 ? 0 : lastIndex)}
          onPress={() => change((all) => stepped(all, index, direction))}
        />
      )),
    [change, lastIndex, t],
  );

  const found = opened?.id ? items.findIndex(({ id }) => id === opened.id) : -1;
  const item = items[found];
  function remove(): void {
    if (!item) return;
    setOpened(null);
    change((all) => all.filter(({ id }) => id !== item.id));
    toast(t('standards.edit.removed', { number: found + 1 }), {
      label: t('standards.edit.undo'),
      onPress: () => change((all) => placed(all, item, found)),
    });
  }

  const edited = opened && {
    serial: opened.serial,
    item,
    position: (item ? found : items.length) + 1,
    total: item ? items.length : items.length + 1,
    onSave: (saved: T, index: number) => change((all) => placed(all, saved, index)),
    onRemove: remove,
    onAnother: add,
    onClose: () => setOpened(null),
  };
  return { add, open, renderControls, edited };
}
