import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useCount, useIsOnline } from '../../../services/core';
import { acknowledgementResource } from '../../../services/documents';

export function ReadersRow({ versionId }: { versionId: Id }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useCount(acknowledgementResource, { versionId }, { enabled: useIsOnline() });
  return (
    <Row
      icon="people"
      tone="neutral"
      title={t('documents.readers.title')}
      caption={count ? t('documents.readers.count', { count }) : t('documents.readers.hint')}
      onPress={() => navigation.navigate('DocumentReaders', { id: versionId })}
    />
  );
}
