import { oversees } from '@hqms/domain/records';
import { lastDays, metricsFor } from '@hqms/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DayField, DepartmentChip, FieldRow, PickerChip, StatusTabs, Toolbar } from '../../components';
import { useActor, useToday } from '../../services/core';
import type { ReportChoice } from '../../services/reports';

const SPANS = [30, 90, 365];

interface ReportChoicesProps {
  choice: ReportChoice;
  onChange: (changes: Partial<ReportChoice>) => void;
}

export function ReportChoices({ choice, onChange }: ReportChoicesProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const today = useToday();
  const [isCustom, setCustom] = useState(false);
  const { from, to } = choice;
  const span = isCustom
    ? undefined
    : SPANS.find((days) => to === today && lastDays(days, today).from === from);
  const spans = [
    ...SPANS.map((count) => ({ value: count, label: t('reports.lastDays', { count }) })),
    { value: undefined, label: t('reports.chooseDates') },
  ];

  function chooseSpan(days: number | undefined): void {
    setCustom(days === undefined);
    if (days !== undefined) onChange(lastDays(days, today));
  }

  return (
    <>
      <Toolbar
        tabs={
          <StatusTabs
            label={t('reports.metric')}
            options={metricsFor(actor).map((value) => ({ value, label: t(`reports.metrics.${value}.name`) }))}
            value={choice.metric}
            onChange={(metric) => onChange({ metric })}
          />
        }
      >
        <PickerChip label={t('reports.period')} options={spans} value={span} onChange={chooseSpan} />
        <DepartmentChip
          only={({ id }) => actor.role !== 'manager' || oversees(actor, id)}
          value={choice.departmentId}
          onChange={(departmentId) => onChange({ departmentId })}
        />
      </Toolbar>
      {span === undefined && (
        <Card>
          <FieldRow>
            <DayField
              label={t('reports.from')}
              value={from}
              onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
            />
            <DayField
              label={t('reports.to')}
              value={to}
              onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
            />
          </FieldRow>
        </Card>
      )}
    </>
  );
}
