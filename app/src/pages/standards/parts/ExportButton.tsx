import { ENTITY_PATHS } from '@hqms/domain/entities';
import type { Id } from '@hqms/domain/records';
import type { ImportKind } from '@hqms/domain/standards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useAttempt } from '../../../components';
import { shareFile } from '../../../device/sharing';
import { useIsOnline, useOnline, useRecordMark } from '../../../services/core';

interface ExportButtonProps {
  kind: ImportKind;
  id: Id;
  name: string;
}

export function ExportButton({ kind, id, name }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { download } = useOnline();
  const attempt = useAttempt();
  const isOnline = useIsOnline();
  const isUnsent = useRecordMark(id) !== null;
  const waits = isUnsent ? t('standards.exportWaits') : null;

  async function share(): Promise<void> {
    const content = await download(`${ENTITY_PATHS[kind]}/${id}/export.csv`);
    await shareFile({ name: `${name}.csv`, mimeType: 'text/csv', content });
  }
  return (
    <Button
      label={t('standards.export')}
      icon="download"
      variant="secondary"
      disabledReason={isOnline ? waits : t('common.needsConnection')}
      onPress={() => attempt(share)}
    />
  );
}
