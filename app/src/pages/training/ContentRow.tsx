import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { useAppNavigation } from '../../navigation';
import { isRefusal, useRecord } from '../../services/core';
import { documentResource } from '../../services/documents';

/** Opens a program's document. Learners can read it only while it is approved. */
export function ContentRow({ documentId: id }: { documentId: Id }): ReactElement {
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
      caption={t('training.content.read')}
      onPress={() => navigation.navigate('Document', { id })}
    />
  );
}
