import type { ImportedItem } from '@hqms/domain/standards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxField, Notice, type FieldBinding } from '../../../components';

interface MissingClausesProps {
  /** One for each ref that the standard lacks. */
  items: ImportedItem[];
  /** Null for someone who may not change standards. */
  adding: FieldBinding<boolean> | null;
}

const MOST_NAMED = 6;

export function MissingClauses({ items, adding }: MissingClausesProps): ReactElement {
  const { t } = useTranslation();
  const named = items.slice(0, MOST_NAMED).map(({ ref }) => ref);
  const others = items.length - named.length;
  const hint = t('standards.import.missingHint', {
    refs: named.join(', ') + (others > 0 ? ` (+${others})` : ''),
  });
  if (!adding) return <Notice message={`${hint} ${t('standards.import.missingAskAdmin')}`} />;
  return (
    <CheckboxField
      label={t('standards.import.addMissing', { count: items.length })}
      hint={hint}
      {...adding}
    />
  );
}
