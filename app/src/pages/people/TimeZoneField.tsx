import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, type FieldBinding, type Option } from '../../components';

function optionFor(zone: string): Option<string> {
  const [place = zone, ...regions] = zone.replaceAll('_', ' ').split('/').reverse();
  return { value: zone, label: place, caption: regions.length > 0 ? zone : undefined };
}

export function TimeZoneField(field: FieldBinding<string>): ReactElement {
  const { t } = useTranslation();
  const { value } = field;
  // The current zone comes first. It may be an older name that the list lacks.
  const options = useMemo(() => Array.from(new Set([value, 'UTC', ...zoneNames]), optionFor), [value]);
  return (
    <PickerField
      label={t('people.organisation.timeZone')}
      hint={t('people.organisation.timeZoneHint')}
      options={options}
      {...field}
    />
  );
}
