import { newOrganisationSchema, type Organisation } from '@hqms/domain/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  FieldFrame,
  FormScreen,
  Inline,
  TextField,
  toast,
  useForm,
  useFormat,
} from '../../components';
import { useAppNavigation } from '../../navigation';
import { useOrganisation } from '../../services/core';
import { usePeopleWrites } from '../../services/people';
import { TimeZoneField } from './TimeZoneField';
import { useClash } from './useClash';
import { useConnectionReason } from './useConnectionReason';

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function OrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const writes = usePeopleWrites();
  const [opened] = useState(useOrganisation());
  const clash = useClash<Pick<Organisation, 'name' | 'timeZone' | 'weekend'>, Organisation>(
    writes.editOrganisation,
    {
      name: { label: t('people.organisation.name'), text: ({ name }) => name },
      timeZone: {
        label: t('people.organisation.timeZone'),
        text: ({ timeZone }) => timeZone.replaceAll('_', ' '),
      },
      weekend: {
        label: t('people.organisation.weekend'),
        text: ({ weekend }) => weekend.map(format.weekday).join(', '),
      },
    },
  );
  const form = useForm({
    schema: newOrganisationSchema,
    initialValues: { name: opened.name, timeZone: opened.timeZone, weekend: opened.weekend },
    async onSubmit(input) {
      await clash.save(opened, input);
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  const { weekend } = form.values;
  const toggle = (tapped: number): void =>
    form.set({ weekend: FROM_MONDAY.filter((day) => weekend.includes(day) !== (day === tapped)).sort() });

  return (
    <FormScreen form={form} title={t('people.organisation.title')} disabledReason={useConnectionReason()}>
      <Card>
        <TextField label={t('people.organisation.name')} {...form.field('name')} />
        <TimeZoneField {...form.field('timeZone')} />
        <FieldFrame
          label={t('people.organisation.weekend')}
          hint={t('people.organisation.weekendHint')}
          error={form.errorAt('weekend')}
        >
          <Inline wrap role="group" aria-label={t('people.organisation.weekend')}>
            {FROM_MONDAY.map((day) => (
              <Chip
                key={day}
                label={format.weekday(day)}
                selected={weekend.includes(day)}
                onPress={() => toggle(day)}
              />
            ))}
          </Inline>
        </FieldFrame>
      </Card>
      {clash.dialog}
    </FormScreen>
  );
}
