import type { Audit } from '@hqms/domain/audits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../components';
import { shareFile } from '../../device/sharing';
import { useLanguage } from '../../locales';
import { useDepartments, useIsOnline, useOnline, useRecordSync } from '../../services/core';

const FILES = {
  report: { path: 'report.pdf', extension: 'pdf', mimeType: 'application/pdf' },
  findings: { path: 'findings.csv', extension: 'csv', mimeType: 'text/csv' },
};
type ExportKind = keyof typeof FILES;

interface AuditExport {
  share: (kind: ExportKind) => void;
  busy: ExportKind | null;
  /** Why nothing can be exported now. */
  blockedBy: string | null;
}

/** The server makes both files, so they wait until it has everything that this device shows. */
export function useAuditExport(audit: Audit): AuditExport {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  const attempt = useAttempt();
  const department = useDepartments().nameOf(audit.departmentId);
  const isOnline = useIsOnline();
  const isUnsent = useRecordSync(audit.id).waiting;
  const [busy, setBusy] = useState<ExportKind | null>(null);

  async function share(kind: ExportKind): Promise<void> {
    const { path, extension, mimeType } = FILES[kind];
    setBusy(kind);
    try {
      const content = await online.download(`/audits/${audit.id}/${path}`, { language });
      const name = `${audit.scheduledDate} ${department} - ${audit.title}.${extension}`;
      await shareFile({ name, mimeType, content });
    } finally {
      setBusy(null);
    }
  }

  const unsent = isUnsent ? t('history.exports.unsent') : null;
  return {
    share: (kind) => attempt(() => share(kind)),
    busy,
    blockedBy: isOnline ? unsent : t('history.exports.offline'),
  };
}
