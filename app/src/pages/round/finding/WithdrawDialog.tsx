import { requireWithdrawable } from '@hqms/domain/actions';
import { refusalOf } from '@hqms/domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Row, Text } from '../../../components';
import { useActionsOf, useAuditItem } from '../../../services/audits';
import { usePeople } from '../../../services/core';
import { useRound } from '../state/context';
import type { RoundDialog } from '../state/view';

type WithdrawDialogProps = Extract<RoundDialog, { kind: 'withdraw' }> & { onClose: () => void };

/** The one confirmation that withdraws a finding's actions and changes its answer. */
export function WithdrawDialog({ itemId, result, isUndo, onClose }: WithdrawDialogProps): ReactElement {
  const { t } = useTranslation();
  const { controller } = useRound();
  const item = useAuditItem(itemId);
  const actions = useActionsOf(itemId);
  const people = usePeople();
  const isBlocked = refusalOf(() => actions.forEach(requireWithdrawable)) !== null;

  function withdraw(): void {
    const options = { withdrawActions: true };
    onClose();
    if (isUndo) controller.undo(options).catch(controller.report);
    else if (item) controller.answer(item, result, options).catch(controller.report);
  }
  function leave(): void {
    if (isBlocked && isUndo) controller.forget(controller.view.state.steps.at(-1));
    onClose();
  }

  return (
    <Dialog
      title={
        isBlocked ? t('round.withdraw.blockedTitle') : t('round.withdraw.title', { count: actions.length })
      }
      onClose={leave}
      actions={
        <>
          <Button
            label={t(isBlocked ? 'common.back' : 'common.cancel')}
            variant="secondary"
            onPress={leave}
          />
          {!isBlocked && <Button label={t('round.withdraw.confirm')} variant="danger" onPress={withdraw} />}
        </>
      }
    >
      <Text>
        {isBlocked
          ? t('round.withdraw.blocked')
          : t('round.withdraw.message', { result: t(`round.results.${result}`) })}
      </Text>
      {actions.map((action) => (
        <Row
          key={action.id}
          icon="action"
          title={action.description}
          caption={people.nameOf(action.ownerId)}
        />
      ))}
    </Dialog>
  );
}
