import { givesEvidence, mayCheckAction, type ActionDetail } from '@hqms/domain/actions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Notice,
  ReasonDialog,
  Text,
  toast,
  useAttempt,
  useFormat,
} from '../../../components';
import { useActionWrites } from '../../../services/actions';
import { useActor, usePeople } from '../../../services/core';

interface VerdictProps {
  action: ActionDetail;
}

/** Verify and Reopen, or why this user has neither. */
export function Verdict({ action }: VerdictProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople();
  const actor = useActor();
  const writes = useActionWrites();
  const attempt = useAttempt();
  // The evidence as it stood when the reason was begun.
  const [reopening, setReopening] = useState<ActionDetail | null>(null);
  const { verifiedAt, auditClosed } = action;
  const checks = mayCheckAction(actor, action) && !auditClosed;
  const whyNot = t(givesEvidence(actor, action) ? 'errors.ownEvidence' : 'actions.evidence.othersVerify');

  return (
    <>
      {verifiedAt && (
        <Notice
          tone="good"
          icon="tick"
          message={t('actions.evidence.verifiedBy', {
            name: people.nameOf(action.verifiedById),
            when: format.instant(verifiedAt),
          })}
        />
      )}
      {auditClosed && <Text variant="caption">{t('errors.auditClosed')}</Text>}
      {(checks || !verifiedAt) && (
        <ButtonRow>
          {checks && (
            <Button
              label={t('actions.evidence.reopen')}
              icon="undo"
              variant="secondary"
              onPress={() => setReopening(action)}
            />
          )}
          {!verifiedAt && (
            <Button
              label={t('actions.evidence.verify')}
              icon="tick"
              disabledReason={checks ? null : whyNot}
              onPress={() => attempt(() => writes.verify(action), t('actions.evidence.verified'))}
            />
          )}
        </ButtonRow>
      )}
      {reopening && (
        <ReasonDialog
          title={t('actions.evidence.reopenTitle')}
          message={t('actions.evidence.reopenMessage', { name: people.nameOf(action.ownerId) })}
          submitLabel={t('actions.evidence.reopen')}
          onSubmit={(reason) =>
            writes.reopen(reopening, reason).then(() => toast(t('actions.evidence.reopened')))
          }
          onClose={() => setReopening(null)}
        />
      )}
    </>
  );
}
