import { addMonths } from '@hqms/domain/calendar';
import { firstOfMonth, lastOfMonth } from '@hqms/domain/planning';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, DayField, Dialog, Inline } from '../../../components';
import { useToday } from '../../../services/core';
import { usePeriodText, type Period } from './usePeriodText';

interface DatesChipProps {
  value: Period;
  onChange: (period: Period) => void;
}

const MONTHS = [
  ['lastMonth', -1],
  ['thisMonth', 0],
  ['nextMonth', 1],
] as const;

export function DatesChip({ value, onChange }: DatesChipProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const text = usePeriodText()(value);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function chooseMonth(offset: number): void {
    const day = addMonths(today, offset);
    onChange({ from: firstOfMonth(day), to: lastOfMonth(day) });
    close();
  }

  return (
    <>
      <Chip
        role="button"
        icon="calendar"
        label={text ?? t('audits.filters.dates')}
        selected={text !== undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('audits.filters.datesTitle')}
          onClose={close}
          actions={<Button label={t('common.done')} onPress={close} />}
        >
          <Inline wrap>
            {MONTHS.map(([name, offset]) => (
              <Chip key={name} label={t(`audits.filters.${name}`)} onPress={() => chooseMonth(offset)} />
            ))}
          </Inline>
          <DayField
            label={t('audits.filters.from')}
            value={value.from}
            max={value.to}
            onChange={(from) => onChange({ ...value, from })}
            onClear={() => onChange({ ...value, from: undefined })}
          />
          <DayField
            label={t('audits.filters.to')}
            value={value.to}
            min={value.from}
            onChange={(to) => onChange({ ...value, to })}
            onClear={() => onChange({ ...value, to: undefined })}
          />
        </Dialog>
      )}
    </>
  );
}
