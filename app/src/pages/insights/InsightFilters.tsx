import { lastMonths, type InsightFilter, type Period } from '@hqms/domain/insights';
import { oversees } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, DayPicker, DepartmentChip, Inline, PickerChip, useFormat } from '../../components';
import { useActor, useAll, useToday } from '../../services/core';
import { checklistResource } from '../../services/standards';

export type DatedFilter = InsightFilter & Period;

interface InsightFiltersProps {
  filter: DatedFilter;
  onChange: (changes: Partial<DatedFilter>) => void;
}

const SPANS = [3, 6, 12, 24];
const ENDS = ['from', 'to'] as const;

function PeriodChips({ filter, onChange }: InsightFiltersProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isCustom, setCustom] = useState(false);
  const [picking, setPicking] = useState<keyof Period | null>(null);
  const span = isCustom ? undefined : SPANS.find((count) => lastMonths(count, today).from === filter.from);
  const options = [
    ...SPANS.map((count) => ({ value: count, label: t('insights.lastMonths', { count }) })),
    { value: undefined, label: t('insights.chooseDates') },
  ];

  function choose(count: number | undefined): void {
    setCustom(count === undefined);
    if (count !== undefined) onChange(lastMonths(count, today));
  }

  return (
    <>
      <PickerChip label={t('insights.period')} options={options} value={span} onChange={choose} />
      {span === undefined &&
        ENDS.map((end) => (
          <Chip
            key={end}
            icon="calendar"
            label={`${t(`insights.${end}`)} ${format.day(filter[end])}`}
            onPress={() => setPicking(end)}
          />
        ))}
      {picking && (
        <DayPicker
          title={t(`insights.${picking}`)}
          value={filter[picking]}
          min={picking === 'to' ? filter.from : undefined}
          max={picking === 'from' ? filter.to : today}
          onChange={(day) => onChange({ [picking]: day })}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}

export function InsightFilters({ filter, onChange }: InsightFiltersProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const checklists = useAll(checklistResource, {}).items;
  return (
    <Inline wrap>
      <PeriodChips filter={filter} onChange={onChange} />
      <PickerChip
        label={t('insights.checklist')}
        options={[
          { value: undefined, label: t('insights.allChecklists') },
          ...checklists.map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={filter.checklistId}
        onChange={(checklistId) => onChange({ checklistId })}
      />
      <DepartmentChip
        only={({ id }) => oversees(actor, id)}
        value={filter.departmentId}
        onChange={(departmentId) => onChange({ departmentId })}
      />
    </Inline>
  );
}
