import type { Day } from '@hqms/domain/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Pill, Stack, Text, useFormat } from '../../components';
import { space } from '../../theme';

interface DateListProps {
  label: string;
  days: readonly Day[];
}

const MOST_SHOWN = 24;

export function DateList({ label, days }: DateListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hidden = days.length - MOST_SHOWN;
  return (
    <Stack gap={space.sm}>
      <Text variant="label">{label}</Text>
      <Inline wrap gap={space.xs}>
        {days.slice(0, MOST_SHOWN).map((day) => (
          <Pill key={day} label={format.fullDay(day)} />
        ))}
        {hidden > 0 && <Text variant="caption">{t('planning.more', { count: hidden })}</Text>}
      </Inline>
    </Stack>
  );
}
