import { CRITICALITIES, newEquipmentSchema, type Equipment } from '@hqms/domain/maintenance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  DayField,
  DepartmentField,
  FieldRow,
  FormScreen,
  LoadedScreen,
  TextField,
  toast,
  useForm,
} from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useRecord, useRecordSync, useToday } from '../../../services/core';
import { equipmentResource, useEquipmentWrites } from '../../../services/maintenance';

export function EquipmentEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const id = useParams<'EquipmentEditor'>()?.id;
  const read = useRecord(equipmentResource, id);
  if (!id) return <EquipmentForm />;
  return (
    <LoadedScreen read={read} title={t('maintenance.editEquipment')}>
      {(equipment) => <EquipmentForm equipment={equipment} />}
    </LoadedScreen>
  );
}

function EquipmentForm({ equipment }: { equipment?: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useEquipmentWrites();
  const today = useToday();
  const [opened] = useState(equipment);

  const form = useForm({
    schema: newEquipmentSchema,
    problems: useRecordSync(opened?.id).parked.find(({ target }) => target.id === opened?.id)?.error
      ?.problems,
    initialValues: {
      assetTag: opened?.assetTag ?? '',
      name: opened?.name ?? '',
      location: opened?.location ?? '',
      departmentId: opened?.departmentId ?? null,
      criticality: opened?.criticality ?? null,
      commissionedAt: opened?.commissionedAt ?? today,
    },
    async onSubmit(input) {
      if (opened) {
        await writes.edit(opened, input);
        navigation.goBack();
      } else {
        navigation.replace('Equipment', { id: (await writes.register(input)).id });
      }
      toast(t('common.saved'));
    },
  });

  return (
    <FormScreen form={form} title={t(opened ? 'maintenance.editEquipment' : 'maintenance.addEquipment')}>
      <Card>
        <FieldRow>
          <TextField label={t('maintenance.fields.name')} {...form.field('name')} />
          <TextField
            label={t('maintenance.fields.assetTag')}
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.field('assetTag')}
          />
        </FieldRow>
        <FieldRow>
          <TextField label={t('maintenance.fields.location')} {...form.field('location')} />
          <DepartmentField
            optional
            {...form.field('departmentId')}
            onClear={() => form.set({ departmentId: null })}
          />
        </FieldRow>
        <ChoiceField
          label={t('maintenance.fields.criticality')}
          hint={t('maintenance.form.criticalityHint')}
          options={CRITICALITIES.map((value) => ({ value, label: t(`maintenance.criticalities.${value}`) }))}
          {...form.field('criticality')}
        />
        <DayField label={t('maintenance.fields.commissionedAt')} {...form.field('commissionedAt')} />
      </Card>
    </FormScreen>
  );
}
