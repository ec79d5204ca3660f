import { mayRunAudits, type Audit } from '@hqms/domain/audits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useActor } from '../../services/core';
import { CancelDialog } from './change/CancelDialog';
import { ReassignDialog } from './change/ReassignDialog';
import { RescheduleDialog } from './change/RescheduleDialog';

interface ChangePlanProps {
  audit: Audit;
}

const CHANGES = {
  reschedule: { icon: 'calendar', Dialog: RescheduleDialog },
  reassign: { icon: 'person', Dialog: ReassignDialog },
  cancel: { icon: 'cross', Dialog: CancelDialog },
} as const;
type Change = keyof typeof CHANGES;

const OFFERED: Partial<Record<Audit['status'], Change[]>> = {
  planned: ['reschedule', 'reassign', 'cancel'],
  inProgress: ['reassign'],
};

/** Buttons for a wrapping row. Each changes this audit, or the rest of its series. */
export function ChangePlan({ audit }: ChangePlanProps): ReactElement | null {
  const { t } = useTranslation();
  // The audit as it was when the dialog opened, so that a colleague's change since then is a conflict.
  const [open, setOpen] = useState<{ change: Change; audit: Audit } | null>(null);
  if (!mayRunAudits(useActor())) return null;
  const Dialog = open && CHANGES[open.change].Dialog;
  return (
    <>
      {OFFERED[audit.status]?.map((change) => (
        <Button
          key={change}
          label={t(`planning.change.${change}`)}
          icon={CHANGES[change].icon}
          variant="secondary"
          onPress={() => setOpen({ change, audit })}
        />
      ))}
      {Dialog && <Dialog audit={open.audit} onClose={() => setOpen(null)} />}
    </>
  );
}
