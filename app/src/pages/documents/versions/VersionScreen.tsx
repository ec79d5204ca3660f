import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, ParkedNotice, Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { useRecord } from '../../../services/core';
import { documentResource, versionResource } from '../../../services/documents';
import { VersionCard } from './VersionCard';

export function VersionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'DocumentVersion'>();
  const versionRead = useRecord(versionResource, id);
  const documentRead = useRecord(documentResource, versionRead.data?.documentId);
  return (
    <Screen title={documentRead.data?.title ?? t('documents.one')} narrow>
      <ParkedNotice id={id} />
      <Loaded read={versionRead}>
        {(version) => (
          <Loaded read={documentRead}>
            {(document) => <VersionCard document={document} version={version} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
