import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxField, FieldFrame, useFormat } from '../../../components';
import { useDepartments } from '../../../services/core';
import type { Scope } from './useScope';

interface ScopeFieldProps {
  scope: Scope;
}

export function ScopeField({
  scope: { series, isSeries, setSeries, obstacle },
}: ScopeFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const last = series.at(-1);
  const department = useDepartments().nameOf(last?.departmentId);
  if (!last || (series.length === 1 && !isSeries)) return null;
  const label = t('planning.change.scope');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label}>
        <CheckboxField
          role="radio"
          label={t('planning.change.one')}
          value={!isSeries}
          onChange={() => setSeries(false)}
        />
        <CheckboxField
          role="radio"
          label={t('planning.change.rest', { count: series.length - 1, department })}
          hint={obstacle ?? t('planning.change.restHint', { day: format.fullDay(last.scheduledDate) })}
          disabled={obstacle !== null}
          value={isSeries}
          onChange={() => setSeries(true)}
        />
      </View>
    </FieldFrame>
  );
}
