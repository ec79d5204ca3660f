import { awaitsAcknowledgement, type LibraryDocument } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordMark, Row, type PillProps } from '../../components';
import { useAppNavigation } from '../../navigation';
import { folderText, useDocumentLook } from './useDocumentLook';

/** A document that waits for the reader, to be approved, acknowledged or both. */
export function DocumentRow({ document }: { document: LibraryDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { caption } = useDocumentLook(document);
  const isInReview = document.nextStatus === 'inReview';
  const approval = awaitsAcknowledgement(document)
    ? 'documents.toApproveAndAcknowledge'
    : 'documents.views.toApprove';
  const wanted: PillProps = isInReview
    ? { tone: 'progress', label: t(approval) }
    : { tone: 'accent', label: t('documents.views.toAcknowledge') };
  return (
    <Row
      icon="document"
      tone={wanted.tone}
      status={wanted}
      title={document.title}
      // The usual caption names the current version, which is not the one to approve.
      caption={isInReview ? `${folderText(document.folder)} · ${t('documents.next.inReview')}` : caption}
      trailing={<RecordMark id={document.id} />}
      onPress={() => navigation.navigate('Document', { id: document.id })}
    />
  );
}
