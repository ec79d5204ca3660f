import { refusalOf } from '@hqms/domain/errors';
import {
  cancelOrder,
  canTakeOrders,
  isOpenOrder,
  type Equipment,
  type WorkOrder,
} from '@hqms/domain/maintenance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Picker, ReasonDialog, Text, useAttempt } from '../../../components';
import { useProblemText } from '../../../locales';
import { useAppNavigation } from '../../../navigation';
import { useHeldChildren, useOccasion, usePeople } from '../../../services/core';
import { orderResource, useEquipmentWrites, useOrderWrites } from '../../../services/maintenance';

interface OrderVerbsProps {
  order: WorkOrder;
  equipment: Equipment;
}

export function OrderVerbs({ order, equipment }: OrderVerbsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useOrderWrites();
  const { markDown } = useEquipmentWrites();
  const attempt = useAttempt();
  const engineers = usePeople().active.filter(canTakeOrders);
  const [asking, setAsking] = useState<{ for: 'assign' | 'cancel'; seen: WorkOrder }>();
  const onClose = (): void => setAsking(undefined);
  const { id } = order;
  const problemText = useProblemText();
  const occasion = useOccasion();
  const orders = useHeldChildren(orderResource, equipment.id).filter(isOpenOrder);
  const refusal = refusalOf(() => cancelOrder(order, { equipment, orders }, occasion()));
  const whyNotCancel = refusal ? problemText(refusal) : null;

  return (
    <>
      <ButtonRow>
        <Button
          label={t('maintenance.verbs.assign')}
          icon="person"
          variant="secondary"
          onPress={() => setAsking({ for: 'assign', seen: order })}
        />
        {order.status !== 'inProgress' && (
          <Button
            label={t('maintenance.verbs.start')}
            icon="play"
            variant="secondary"
            onPress={() => attempt(() => writes.start(order))}
          />
        )}
        <Button
          label={t('maintenance.verbs.log')}
          icon="edit"
          variant="secondary"
          onPress={() => navigation.navigate('WorkLog', { id })}
        />
        <Button
          label={t('maintenance.verbs.complete')}
          icon="tick"
          onPress={() => navigation.navigate('WorkLog', { id, completes: true })}
        />
        {order.type === 'corrective' && equipment.status === 'inService' && (
          <Button
            label={t('maintenance.verbs.markDown')}
            icon="warning"
            variant="danger"
            onPress={() => attempt(() => markDown(equipment))}
          />
        )}
        <Button
          label={t('maintenance.verbs.cancel')}
          variant="quiet"
          disabledReason={whyNotCancel}
          hideReason
          onPress={() => setAsking({ for: 'cancel', seen: order })}
        />
      </ButtonRow>
      {whyNotCancel && <Text variant="caption">{whyNotCancel}</Text>}
      {asking?.for === 'assign' && (
        <Picker
          title={t('maintenance.fields.assignee')}
          options={engineers.map((one) => ({
            value: one.id,
            label: one.displayName,
            caption: t(`common.roles.${one.role}`),
          }))}
          value={order.assigneeId}
          onChange={(assigneeId) => attempt(() => writes.assign(asking.seen, assigneeId))}
          onClose={onClose}
        />
      )}
      {asking?.for === 'cancel' && (
        <ReasonDialog
          title={t('maintenance.cancelTitle')}
          message={order.scheduleId ? t('maintenance.cancelPreventive') : undefined}
          submitLabel={t('maintenance.verbs.cancel')}
          destructive
          onSubmit={(reason) => writes.cancel(asking.seen, reason)}
          onClose={onClose}
        />
      )}
    </>
  );
}
