import { TZDate } from '@date-fns/tz';
import { localDay, toInstant, type Day, type Instant } from '@hqms/domain/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../services/core';
import { space } from '../../theme';
import { useFormat } from '../useFormat';
import { DayPicker } from './DayPicker';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { OpenerField } from './OpenerField';
import { TextField } from './TextField';

interface DayFieldProps extends FieldProps {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  onClear?: () => void;
  min?: Day;
  max?: Day;
}

export function DayField({ value, onChange, min, max, ...field }: DayFieldProps): ReactElement {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <OpenerField
      {...field}
      icon="calendar"
      text={value ? format.fullDay(value) : undefined}
      onOpen={() => setOpen(true)}
    >
      {isOpen && (
        <DayPicker title={field.label} {...{ value, min, max, onChange }} onClose={() => setOpen(false)} />
      )}
    </OpenerField>
  );
}

interface DateTimeFieldProps extends Omit<DayFieldProps, 'value' | 'onChange'> {
  value: Instant | null | undefined;
  onChange: (instant: Instant) => void;
}

const CLOCK_TIME = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/;

/** A day and a 24-hour time on the organisation's clock. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { value, onChange, onClear, min, max, ...field } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useOrganisation();
  // Half-typed text. On leaving the field it gives way to the last whole time.
  const [typed, setTyped] = useState<string | null>(null);
  const shown = value ?? toInstant(Date.now());

  function change(day: Day, time: string): void {
    const [, hours, minutes] = CLOCK_TIME.exec(time.trim()) ?? [];
    if (hours === undefined) return;
    const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
    onChange(
      toInstant(new TZDate(year, month - 1, date, Number(hours), Number(minutes), timeZone).getTime()),
    );
  }

  return (
    <FieldFrame {...field}>
      <View style={styles.parts}>
        <DayField
          label={field.label}
          hideLabel
          disabled={field.disabled}
          value={value && localDay(value, timeZone)}
          onChange={(day) => change(day, format.time(shown))}
          {...{ onClear, min, max }}
          style={styles.day}
        />
        <TextField
          label={t('common.form.timeOf', { label: field.label })}
          hideLabel
          disabled={field.disabled}
          placeholder={t('common.form.time')}
          inputMode="numeric"
          maxLength={5}
          value={typed ?? (value ? format.time(value) : '')}
          onChange={(time) => {
            setTyped(time);
            change(localDay(shown, timeZone), time);
          }}
          onBlur={() => setTyped(null)}
          style={styles.time}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: space.sm },
  day: { flex: 1 },
  time: { width: 84 },
});
