import { isOpenComplaint, mayReopenComplaint, type Complaint } from '@hqms/domain/complaints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, confirm, Notice, ReasonDialog, useAttempt } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useComplaintWrites } from '../../../services/complaints';
import { useActor } from '../../../services/core';
import { AssignDialog } from './AssignDialog';

/** A dialog keeps the complaint as it was on opening, so that a colleague's change meanwhile is a conflict. */
type Asking = { for: 'assign' | 'resolve' | 'reopen'; seen: Complaint };

export function ComplaintVerbs({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useComplaintWrites();
  const attempt = useAttempt();
  const mayReopen = mayReopenComplaint(useActor());
  const [asking, setAsking] = useState<Asking>();
  const ask = (what: Asking['for']) => () => setAsking({ for: what, seen: complaint });
  const onClose = (): void => setAsking(undefined);
  const { id, status } = complaint;

  async function close(): Promise<void> {
    const question = { title: t('complaints.closeTitle'), message: t('complaints.closeMessage') };
    if (await confirm({ ...question, confirmLabel: t('complaints.verbs.close') })) {
      attempt(() => writes.close(complaint));
    }
  }

  return (
    <>
      {status === 'closed' ? (
        <Notice tone="neutral" icon="lock" message={t('errors.complaintClosed')}>
          {mayReopen && (
            <Button label={t('complaints.verbs.reopen')} icon="undo" compact onPress={ask('reopen')} />
          )}
        </Notice>
      ) : (
        <ButtonRow>
          <Button
            label={t('common.edit')}
            icon="edit"
            variant="secondary"
            onPress={() => navigation.navigate('ComplaintEditor', { id })}
          />
          <Button
            label={t('complaints.verbs.assign')}
            icon="person"
            variant="secondary"
            onPress={ask('assign')}
          />
          {status === 'new' && (
            <Button
              label={t('complaints.verbs.acknowledge')}
              variant="secondary"
              onPress={() => attempt(() => writes.acknowledge(complaint))}
            />
          )}
          {(status === 'new' || status === 'acknowledged') && (
            <Button
              label={t('complaints.verbs.investigate')}
              variant="secondary"
              onPress={() => attempt(() => writes.investigate(complaint))}
            />
          )}
          {isOpenComplaint(complaint) ? (
            <Button label={t('complaints.verbs.resolve')} icon="tick" onPress={ask('resolve')} />
          ) : (
            <Button label={t('complaints.verbs.close')} icon="lock" onPress={() => void close()} />
          )}
        </ButtonRow>
      )}
      {asking?.for === 'assign' && <AssignDialog complaint={asking.seen} onClose={onClose} />}
      {asking?.for === 'resolve' && (
        <ReasonDialog
          title={t('complaints.resolveTitle')}
          message={t('complaints.resolveMessage')}
          label={t('complaints.fields.resolution')}
          submitLabel={t('complaints.verbs.resolve')}
          onSubmit={(resolution) => writes.resolve(asking.seen, resolution)}
          onClose={onClose}
        />
      )}
      {asking?.for === 'reopen' && (
        <ReasonDialog
          title={t('complaints.reopenTitle')}
          message={t('complaints.reopenMessage')}
          submitLabel={t('complaints.verbs.reopen')}
          onSubmit={(reason) => writes.reopen(asking.seen, reason)}
          onClose={onClose}
        />
      )}
    </>
  );
}
