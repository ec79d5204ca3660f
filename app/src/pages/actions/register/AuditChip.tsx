import type { Id } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenerChip, Row } from '../../../components';
import { auditResource } from '../../../services/audits';
import { useDepartments, useRecord } from '../../../services/core';
import { AuditChooser } from '../../audits/AuditChooser';

interface AuditChipProps {
  value: Id | undefined;
  onChange: (auditId: Id | undefined) => void;
}

/** Filters by one audit, found among all that the server has. */
export function AuditChip({ value, onChange }: AuditChipProps): ReactElement {
  const { t } = useTranslation();
  const departments = useDepartments();
  const audit = useRecord(auditResource, value).data;
  const [isOpen, setOpen] = useState(false);
  const label = t('actions.sources.auditItem');
  const all = t('actions.register.allAudits');
  const named = audit
    ? `${audit.title} · ${departments.nameOf(audit.departmentId)}`
    : t('actions.register.chosenAudit');

  function choose(auditId: Id | undefined): void {
    setOpen(false);
    onChange(auditId);
  }

  return (
    <>
      <OpenerChip label={label} text={value ? named : all} onOpen={() => setOpen(true)} />
      {isOpen && (
        <AuditChooser title={label} onChoose={choose} onClose={() => setOpen(false)}>
          {value !== undefined && <Row title={all} onPress={() => choose(undefined)} />}
        </AuditChooser>
      )}
    </>
  );
}
