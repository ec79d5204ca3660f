import { isWithin } from '@hqms/domain/records';
import type { Day } from '@hqms/domain/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, enGB, es, registerTranslation } from 'react-native-paper-dates';
import { dateOfDay, dayOfDate, useLanguage } from '../../locales';
import { useToday } from '../../services/core';
import { calendarTheme } from '../../theme/libraries';
import { Button } from '../controls/Button';
import { Sheet } from '../dialogs/Sheet';
import { TextField } from './TextField';
import { dayAsTyped, readTypedDay } from './typedDay';

registerTranslation('en', enGB);
registerTranslation('es', es);

interface DayPickerProps {
  title: string;
  value: Day | null | undefined;
  min?: Day;
  max?: Day;
  onChange: (day: Day) => void;
  onClose: () => void;
}

/** A calendar for days nearby, and a typed date for those far off. */
export function DayPicker({ title, value, min, max, onChange, onClose }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [typed, setTyped] = useState(value ? dayAsTyped(value) : '');
  const [error, setError] = useState<string>();

  function choose(day: Day | null): void {
    if (day === null) return setError(t('common.form.badDay', { example: dayAsTyped(today) }));
    if (!isWithin(day, min, max)) return setError(t('common.form.dayOutOfRange'));
    onClose();
    onChange(day);
  }
  const chooseTyped = (): void => choose(readTypedDay(typed));

  return (
    <Sheet
      title={title}
      width={400}
      onClose={onClose}
      actions={
        <>
          {isWithin(today, min, max) && (
            <Button label={t('common.today')} variant="secondary" onPress={() => choose(today)} />
          )}
          <Button label={t('common.done')} onPress={chooseTyped} />
        </>
      }
    >
      <TextField
        label={t('common.form.typeDay')}
        placeholder={dayAsTyped(today)}
        value={typed}
        error={error}
        onChange={setTyped}
        onSubmit={chooseTyped}
      />
      <View style={styles.calendar}>
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            mode="single"
            locale={language}
            startWeekOnMonday
            date={value ? dateOfDay(value) : undefined}
            validRange={{
              startDate: min ? dateOfDay(min) : undefined,
              endDate: max ? dateOfDay(max) : undefined,
            }}
            onChange={({ date }) => date && choose(dayOfDate(date))}
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { height: 410, marginHorizontal: -12 } });
