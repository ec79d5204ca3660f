import { equipmentLabel, newOrderSchema } from '@hqms/domain/maintenance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  PhotoField,
  PickerField,
  ReadFallback,
  TextField,
  toast,
  useForm,
} from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useAll, useErrorText, useHeld, useRecordSync } from '../../../services/core';
import { equipmentResource, orderResource, useOrderWrites } from '../../../services/maintenance';
import { usePhotoWrites } from '../../../services/photos';

export function RepairRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useOrderWrites();
  const photoWrites = usePhotoWrites();
  const errorText = useErrorText();
  const params = useParams<'RepairRequest'>();
  const creation = useRecordSync(params?.id).parked.find(({ kind }) => kind === 'create');
  const [refused] = useState(useHeld(orderResource, creation?.target.id));
  const register = useAll(equipmentResource, {});
  const options = register.items
    .filter(({ status }) => status !== 'retired')
    .map((equipment) => ({
      value: equipment.id,
      label: equipmentLabel(equipment),
      caption: equipment.location,
    }));

  const form = useForm({
    schema: newOrderSchema,
    problems: creation?.error?.problems,
    initialValues: {
      equipmentId: (refused ?? params)?.equipmentId ?? null,
      description: refused?.description ?? '',
      photos: [] as string[],
    },
    toInput: ({ equipmentId, description }) => ({ equipmentId, description }),
    async onSubmit(input, { photos }) {
      if (refused) {
        await writes.correctRequest(refused, input);
        return navigation.goBack();
      }
      const { id } = await writes.request(input);
      // The request is saved whatever happens to a photo. Staying on the form would invite a second one.
      try {
        for (const uri of photos) await photoWrites.attach({ type: 'workOrder', id }, uri);
        toast(t('common.saved'));
      } catch (error) {
        toast(t('maintenance.form.photoLost', { reason: errorText(error) }));
      }
      navigation.replace('WorkOrder', { id });
    },
  });
  const isKnown = !register.loading && !register.error;

  return (
    <FormScreen
      form={form}
      title={t('maintenance.request')}
      submitLabel={t('maintenance.form.send')}
      disabledReason={isKnown && options.length === 0 ? t('maintenance.form.noEquipment') : null}
    >
      <Card>
        {isKnown ? (
          <PickerField
            label={t('maintenance.fields.equipment')}
            options={options}
            {...form.field('equipmentId')}
          />
        ) : (
          <ReadFallback read={register} />
        )}
        <TextField label={t('maintenance.fields.fault')} multiline lines={4} {...form.field('description')} />
        {!refused && <PhotoField label={t('maintenance.fields.photos')} optional {...form.field('photos')} />}
      </Card>
    </FormScreen>
  );
}
