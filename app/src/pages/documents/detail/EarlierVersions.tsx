import type { DocumentVersion } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Rows } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useByline } from '../versions/useByline';

export function EarlierVersions({ versions }: { versions: DocumentVersion[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const byline = useByline();
  if (versions.length === 0) return null;
  return (
    <Card title={t('documents.earlierVersions')}>
      <Rows>
        {versions.map((version) => (
          <Row
            key={version.id}
            icon="archive"
            tone="neutral"
            title={t('documents.version', { number: version.number })}
            caption={`${byline(version)}\n${version.changeNote}`}
            status={{ label: t('documents.versionStatuses.obsolete') }}
            onPress={() => navigation.navigate('DocumentVersion', { id: version.id })}
          />
        ))}
      </Rows>
    </Card>
  );
}
