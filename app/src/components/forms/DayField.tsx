import { TZDate } from '@date-fns/tz';
import { isInstant, localDay, toInstant, type Day, type Instant } from '@hqms/domain/calendar';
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
/** Stands between a day and a time that cannot be read. No instant holds it, and a field of one line cannot. */
const UNREAD = '\n';

/** A day and a 24-hour time on the organisation's clock. What is no time stays in view and fails the form's check. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { value, onChange, onClear, min, max, error, ...field } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useOrganisation();
  // The text as typed, such as `930`, until the field is left.
  const [typed, setTyped] = useState<string | null>(null);
  const shown = value ?? toInstant(Date.now());
  const isRead = isInstant(shown);
  const [day = '', time = ''] = isRead
    ? [localDay(shown, timeZone), format.time(shown)]
    : shown.split(UNREAD);

  function change(day: Day, time: string): void {
    const [, hours, minutes] = CLOCK_TIME.exec(time.trim()) ?? [];
    if (hours === undefined) return onChange(day + UNREAD + time);
    const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
    onChange(
      toInstant(new TZDate(year, month - 1, date, Number(hours), Number(minutes), timeZone).getTime()),
    );
  }

  return (
    <FieldFrame {...field} error={error && (isRead ? error : t('common.form.badTime'))}>
      <View style={styles.parts}>
        <DayField
          label={field.label}
          hideLabel
          disabled={field.disabled}
          value={value && day}
          onChange={(next) => change(next, time)}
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
          value={typed ?? (value ? time : '')}
          onChange={(text) => {
            setTyped(text);
            change(day, text);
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
