import type { Audit } from '@hqms/domain/audits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ReasonDialog, toast } from '../../../components';
import { useAuditWrites } from '../../../services/audits';

const DONE = { cancel: 'round.audit.cancelled', reopen: 'round.audit.reopened' } as const;

interface ReasonedVerbProps {
  audit: Audit;
  verb: keyof typeof DONE;
}

/** Cancel or Reopen, each of which is logged with its reason. */
export function ReasonedVerb({ audit, verb }: ReasonedVerbProps): ReactElement {
  const { t } = useTranslation();
  const writes = useAuditWrites();
  // The audit as it was when the dialog opened, so that a colleague's change meanwhile is a conflict.
  const [seen, setSeen] = useState<Audit | null>(null);
  const label = t(`round.audit.${verb}`);
  return (
    <>
      <Button
        label={label}
        icon={verb === 'cancel' ? 'cross' : 'undo'}
        variant="secondary"
        onPress={() => setSeen(audit)}
      />
      {seen && (
        <ReasonDialog
          title={t(`round.audit.${verb}Title`)}
          message={t(`round.audit.${verb}Message`)}
          submitLabel={label}
          destructive={verb === 'cancel'}
          onSubmit={(reason) => writes[verb](seen, reason).then(() => toast(t(DONE[verb])))}
          onClose={() => setSeen(null)}
        />
      )}
    </>
  );
}
