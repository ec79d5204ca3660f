import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { useAppNavigation } from '../../navigation';
import { isRefusal, useRecord } from '../../services/core';
import { documentResource } from '../../services/documents';

interface ContentRowProps {
  documentId: Id;
  /** The user has its quiz to take. */
  isToRead?: boolean;
}

/** Opens a program's document. Learners can read it only while it is approved. */
export function ContentRow({ documentId: id, isToRead }: ContentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: document, error } = useRecord(documentResource, id);
  if (document ? document.status !== 'approved' : isRefusal(error, 'forbidden', 'notFound')) {
    return (
      <Row
        icon="warning"
        tone="warning"
        title={document?.title ?? t('training.fields.document')}
        caption={t('training.content.unavailable')}
      />
    );
  }
  return (
    <Row
      icon="document"
      tone="accent"
      title={document?.title ?? t('training.fields.document')}
      caption={t(isToRead ? 'training.content.read' : 'training.fields.document')}
      onPress={() => navigation.navigate('Document', { id })}
    />
  );
}
