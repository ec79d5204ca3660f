import { changedFields, isSameValue, type Stored } from '@hqms/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text, useFormat } from '../../components';
import { isRefusal, usePeople } from '../../services/core';
import { ComparedField } from '../sync/ComparedField';

/** Each field of a form: its label, and its value in words. */
export type Wording<V> = { [Field in keyof V]: { label: string; text: (values: V) => string } };

type Side = 'mine' | 'theirs';

interface Asked<V> {
  fields: (keyof V & string)[];
  mine: V;
  theirs: V & Stored;
  resolve: (side: Side | null) => void;
}

interface Clash<T, V> {
  /** Saves `values`. Where a colleague changed the same fields first, it shows both and asks which to keep. */
  save: (opened: T, values: Partial<V>) => Promise<void>;
  dialog: ReactNode;
}

/** The conflict dialog for edits that need a connection, and so never enter the queue. */
export function useClash<V extends object, T extends V & Stored>(
  write: (opened: T, values: Partial<V>) => Promise<unknown>,
  wording: Wording<V>,
): Clash<T, V> {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople();
  const [asked, setAsked] = useState<Asked<V> | null>(null);

  async function save(opened: T, values: Partial<V>): Promise<void> {
    try {
      await write(opened, values);
    } catch (error) {
      if (!isRefusal(error, 'versionMismatch')) throw error;
      const theirs = error.details.current as T;
      const changes = changedFields<Partial<V>>(opened, values);
      const mine = { ...theirs, ...changes };
      const fields = (Object.keys(changes) as (keyof V & string)[]).filter((field) =>
        [opened, mine].every((other) => !isSameValue(other[field], theirs[field])),
      );
      const side =
        fields.length === 0
          ? 'mine'
          : await new Promise<Side | null>((resolve) => setAsked({ fields, mine, theirs, resolve }));
      setAsked(null);
      if (side === null) throw error;
      if (side === 'theirs') for (const field of fields) delete changes[field];
      await save(theirs, changes);
    }
  }

  const dialog = asked && (
    <Dialog
      title={t('sync.conflict.title')}
      onClose={() => asked.resolve(null)}
      actions={
        <>
          <Button
            label={t('sync.conflict.takeTheirs')}
            variant="secondary"
            onPress={() => asked.resolve('theirs')}
          />
          <Button label={t('sync.conflict.keepMine')} onPress={() => asked.resolve('mine')} />
        </>
      }
    >
      <Text tone="neutral">
        {t('sync.conflict.changedBy', {
          name: people.nameOf(asked.theirs.changedById) || t('sync.conflict.colleague'),
          when: format.instant(asked.theirs.changedAt),
        })}
      </Text>
      {asked.fields.map((field) => {
        const { label, text } = wording[field];
        const say = (values: V): string => text(values) || t('sync.values.empty');
        return (
          <ComparedField
            key={field}
            comparison={{ field, label, mine: say(asked.mine), theirs: say(asked.theirs) }}
          />
        );
      })}
    </Dialog>
  );
  return { save, dialog };
}
