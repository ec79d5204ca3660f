import type { LibraryDocument } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordMark, Row, type PillProps } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useDocumentLook } from './useDocumentLook';

/** A document that waits for the reader, to be approved or else acknowledged. */
export function DocumentRow({ document }: { document: LibraryDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { caption } = useDocumentLook(document);
  const wanted: PillProps =
    document.nextStatus === 'inReview'
      ? { tone: 'progress', label: t('documents.views.toApprove') }
      : { tone: 'accent', label: t('documents.views.toAcknowledge') };
  return (
    <Row
      icon="document"
      tone={wanted.tone}
      status={wanted}
      title={document.title}
      caption={caption}
      trailing={<RecordMark id={document.id} />}
      onPress={() => navigation.navigate('Document', { id: document.id })}
    />
  );
}
