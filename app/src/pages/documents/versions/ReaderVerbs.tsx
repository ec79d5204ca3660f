import { awaitsAcknowledgement, type DocumentVersion, type LibraryDocument } from '@hqms/domain/documents';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice, PhotoViewer, Text, useAttempt } from '../../../components';
import { useDocumentWrites } from '../../../services/documents';

interface ReaderVerbsProps {
  document: LibraryDocument;
  /** Its current one. */
  version: DocumentVersion;
}

export function ReaderVerbs({ document, version }: ReaderVerbsProps): ReactElement {
  const { t } = useTranslation();
  const writes = useDocumentWrites();
  const attempt = useAttempt();
  const [page, setPage] = useState<number | null>(null);
  const isPending = awaitsAcknowledgement(document);
  return (
    <>
      <ButtonRow>
        <Button label={t('documents.verbs.read')} icon="eye" variant="secondary" onPress={() => setPage(0)} />
        {isPending && (
          <Button
            label={t('documents.verbs.acknowledge')}
            icon="tick"
            onPress={() => attempt(() => writes.acknowledge(version))}
          />
        )}
      </ButtonRow>
      {isPending ? (
        <Text variant="caption">{t('documents.acknowledgeHint')}</Text>
      ) : (
        <Notice tone="good" icon="tick" message={t('documents.acknowledged')} />
      )}
      {page !== null && (
        <PhotoViewer pages photos={version.fileIds.map((id) => ({ id }))} index={page} onShow={setPage} />
      )}
    </>
  );
}
