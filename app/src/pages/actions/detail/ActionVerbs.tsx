import {
  awaitsEvidence,
  mayChangeDueDate,
  mayRaiseAction,
  requireWithdrawable,
  type ActionDetail,
} from '@hqms/domain/actions';
import { refusalOf } from '@hqms/domain/errors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, confirm, toast, useAttempt, type ButtonProps } from '../../../components';
import { useAppNavigation, useCanOpen } from '../../../navigation';
import { useActionWrites } from '../../../services/actions';
import { useAuditRecord } from '../../../services/audits';
import { useActor } from '../../../services/core';
import { ChangeDialog, type Change } from '../editor/ChangeDialog';

const SOURCE_SCREENS = { complaint: 'Complaint', workOrder: 'WorkOrder' } as const;

interface ActionVerbsProps {
  action: ActionDetail;
  onWithdrawn: () => void;
}

/** What those who oversee an action can change about it. */
export function ActionVerbs({ action, onWithdrawn }: ActionVerbsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const actor = useActor();
  const writes = useActionWrites();
  const attempt = useAttempt();
  const [change, setChange] = useState<Change | null>(null);
  const { id, auditId, sourceType, sourceId } = action;
  const manages = mayRaiseAction(actor, action);
  const isUntouched = manages && refusalOf(() => requireWithdrawable(action)) === null;
  const audit = useAuditRecord(isUntouched && auditId ? auditId : undefined).data;
  if (!manages) return null;

  async function withdraw(): Promise<void> {
    const agreed = await confirm({
      title: t('actions.edit.withdrawTitle'),
      message: t('actions.edit.withdrawMessage'),
      confirmLabel: t('actions.edit.withdraw'),
      destructive: true,
    });
    if (!agreed) return;
    await writes.withdraw(action);
    toast(t('actions.edit.withdrawn'));
    onWithdrawn();
  }

  const isLive = action.status !== 'verified';
  const verbs: (ButtonProps | false)[] = [
    awaitsEvidence(action) && { label: t('actions.edit.reassign'), onPress: () => setChange('reassign') },
    isLive &&
      mayChangeDueDate(actor) && {
        label: t('actions.edit.reschedule'),
        onPress: () => setChange('reschedule'),
      },
    isLive && { label: t('common.edit'), onPress: () => navigation.navigate('ActionEditor', { id }) },
    sourceType !== 'auditItem' &&
      canOpen(SOURCE_SCREENS[sourceType]) && {
        label: t(`actions.openSource.${sourceType}`),
        onPress: () => navigation.navigate(SOURCE_SCREENS[sourceType], { id: sourceId }),
      },
    isUntouched &&
      (auditId === null || audit?.status === 'inProgress') && {
        label: t('actions.edit.withdraw'),
        variant: 'danger',
        onPress: () => attempt(withdraw),
      },
  ];
  const offered = verbs.filter((verb) => verb !== false);

  return (
    <>
      {offered.length > 0 && (
        <ButtonRow>
          {offered.map((verb) => (
            <Button key={verb.label} variant="secondary" compact {...verb} />
          ))}
        </ButtonRow>
      )}
      {change && <ChangeDialog action={action} change={change} onClose={() => setChange(null)} />}
    </>
  );
}
