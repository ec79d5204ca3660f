import { isOpenRepair, type Equipment } from '@hqms/domain/maintenance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, confirm, HistoryButton, Text, useAttempt } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useHeldChildren } from '../../../services/core';
import { orderResource, useEquipmentWrites } from '../../../services/maintenance';

interface EquipmentVerbsProps {
  equipment: Equipment;
  maintains: boolean;
}

export function EquipmentVerbs({ equipment, maintains }: EquipmentVerbsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useEquipmentWrites();
  const attempt = useAttempt();
  const { id, status } = equipment;
  const hasRepair = useHeldChildren(orderResource, id).some(isOpenRepair);
  const mayMarkDown = maintains && status === 'inService';
  const blocked = mayMarkDown && !hasRepair ? t('errors.needsCorrectiveOrder') : null;

  async function retire(): Promise<void> {
    const question = { title: t('maintenance.retireTitle'), message: t('maintenance.retireMessage') };
    if (await confirm({ ...question, confirmLabel: t('maintenance.verbs.retire'), destructive: true })) {
      attempt(() => writes.retire(equipment));
    }
  }

  return (
    <>
      <ButtonRow>
        {maintains && (
          <Button
            label={t('common.edit')}
            icon="edit"
            variant="secondary"
            onPress={() => navigation.navigate('EquipmentEditor', { id })}
          />
        )}
        <HistoryButton rootId={id} compact={false} />
        {mayMarkDown && (
          <Button
            label={t('maintenance.verbs.markDown')}
            icon="warning"
            variant="danger"
            disabledReason={blocked}
            hideReason
            onPress={() => attempt(() => writes.markDown(equipment))}
          />
        )}
        {maintains && status === 'down' && (
          <Button
            label={t('maintenance.verbs.returnToService')}
            icon="tick"
            onPress={() => attempt(() => writes.returnToService(equipment))}
          />
        )}
        {maintains && status !== 'retired' && (
          <Button label={t('maintenance.verbs.retire')} variant="quiet" onPress={() => void retire()} />
        )}
      </ButtonRow>
      {blocked && <Text variant="caption">{blocked}</Text>}
    </>
  );
}
