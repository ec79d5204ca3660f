import { isOpenVersion, mayListReaders, withPageMoved } from '@hqms/domain/documents';
import type { DocumentVersion, LibraryDocument } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Passage, PhotoStrip, RecordHeading, useAttempt } from '../../../components';
import { useActor } from '../../../services/core';
import { useDocumentWrites } from '../../../services/documents';
import { ReadersRow } from '../readers/ReadersRow';
import { STATUS_TONES } from '../useDocumentLook';
import { ReaderVerbs } from './ReaderVerbs';
import { useByline } from './useByline';
import { VersionVerbs } from './VersionVerbs';

interface VersionCardProps {
  document: LibraryDocument;
  version: DocumentVersion;
}

export function VersionCard({ document, version }: VersionCardProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const writes = useDocumentWrites();
  const attempt = useAttempt();
  const byline = useByline();
  const { id, number, status, fileIds, returnReason } = version;
  const title = t('documents.version', { number });
  const isDraft = status === 'draft';
  const move = (from: number, to: number): void =>
    attempt(() => writes.editVersion(version, { fileIds: withPageMoved(fileIds, from, to) }));

  return (
    <Card role="group" aria-label={title}>
      <RecordHeading
        id={id}
        title={title}
        caption={byline(version)}
        pills={[{ tone: STATUS_TONES[status], label: t(`documents.versionStatuses.${status}`) }]}
      />
      {isDraft && returnReason !== null && (
        <Notice icon="undo" title={t('documents.sentBack')} message={returnReason} />
      )}
      {status === 'obsolete' && <Notice icon="archive" message={t('documents.obsoleteHint')} />}
      <Passage label={t('documents.fields.changeNote')} text={version.changeNote} />
      <PhotoStrip
        pages
        owner={{ type: 'documentVersion', id, name: `“${document.title}”` }}
        photoIds={fileIds}
        editable={isDraft}
        onMove={isDraft ? move : undefined}
      />
      {isOpenVersion(version) && <VersionVerbs version={version} />}
      {id === document.currentVersionId && <ReaderVerbs document={document} version={version} />}
      {version.approvedAt !== null && mayListReaders(actor) && <ReadersRow versionId={id} />}
    </Card>
  );
}
