import {
  completionSchema,
  isOpenOrder,
  orderEditSchema,
  type Completion,
  type WorkOrder,
} from '@hqms/domain/maintenance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateTimeField,
  FieldRow,
  FormScreen,
  LoadedScreen,
  TextField,
  toast,
  useForm,
} from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useRecord, useRecordSync, useToday } from '../../../services/core';
import { orderResource, useOrderWrites } from '../../../services/maintenance';
import { useOrderLook } from './useOrderLook';

const COMPLETION = completionSchema.omit(['version']);
const LOG = orderEditSchema.omit(['version']);

export function WorkLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, completes = false } = useParams<'WorkLog'>();
  return (
    <LoadedScreen read={useRecord(orderResource, id)} title={t('maintenance.order')}>
      {(order) => <WorkLogForm {...{ order, completes }} />}
    </LoadedScreen>
  );
}

interface WorkLogFormProps {
  order: WorkOrder;
  /** Saving also completes the order. */
  completes: boolean;
}

function WorkLogForm({ order, completes }: WorkLogFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useOrderWrites();
  const today = useToday();
  const [opened] = useState(order);
  const refused = useRecordSync(order.id).parked.find(({ target }) => target.id === order.id);
  // The order shows as finished while a completion waits behind the refused change.
  const isCorrectable = refused !== undefined && refused.error?.code !== 'orderFinished';
  const typed = { ...opened, ...(refused?.body as Partial<WorkOrder>) };
  const { workNote, partsNote, downtimeStart, downtimeEnd } = typed;

  const form = useForm({
    schema: completes ? COMPLETION : LOG,
    problems: refused?.error?.problems,
    initialValues: {
      workNote,
      partsNote,
      downtimeStart,
      downtimeEnd,
      completedAt: completes ? typed.completedAt : null,
    },
    toInput: ({ completedAt, ...log }) => (completedAt ? { ...log, completedAt } : log),
    async onSubmit(input) {
      await (completes ? writes.complete(opened, input as Completion) : writes.edit(opened, input));
      toast(t(completes ? 'maintenance.form.completed' : 'common.saved'));
      navigation.goBack();
    },
  });
  const moment = (name: 'downtimeStart' | 'downtimeEnd' | 'completedAt', hint?: string): ReactElement => (
    <DateTimeField
      label={t(`maintenance.fields.${name}`)}
      optional
      hint={hint}
      max={today}
      {...form.field(name)}
      onClear={() => form.set({ [name]: null })}
    />
  );

  return (
    <FormScreen
      form={form}
      title={t(completes ? 'maintenance.form.completeTitle' : 'maintenance.verbs.log')}
      subtitle={useOrderLook(order).title}
      submitLabel={completes ? t('maintenance.form.completeTitle') : undefined}
      disabledReason={isOpenOrder(order) || isCorrectable ? null : t('errors.orderFinished')}
    >
      <Card>
        <TextField label={t('maintenance.fields.workNote')} multiline lines={4} {...form.field('workNote')} />
        <TextField
          label={t('maintenance.fields.partsNote')}
          optional
          multiline
          {...form.field('partsNote')}
        />
        {completes && moment('completedAt', t('maintenance.form.completedAtHint'))}
      </Card>
      <Card title={t('maintenance.fields.downtime')}>
        <FieldRow>
          {moment('downtimeStart')}
          {moment('downtimeEnd', t('maintenance.form.downtimeEndHint'))}
        </FieldRow>
      </Card>
    </FormScreen>
  );
}
