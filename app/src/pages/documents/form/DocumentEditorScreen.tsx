import { mayMaintainDocument } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessDenied, LoadedScreen, Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { useActor, useRecord } from '../../../services/core';
import { documentResource } from '../../../services/documents';
import { DocumentForm } from './DocumentForm';

export function DocumentEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const { id, folder } = useParams<'DocumentEditor'>() ?? {};
  const read = useRecord(documentResource, id);
  if (!id) return <DocumentForm folder={folder} />;
  return (
    <LoadedScreen read={read} title={t('documents.edit')}>
      {(document) =>
        mayMaintainDocument(actor, document) ? (
          <DocumentForm document={document} />
        ) : (
          <Screen title={t('documents.edit')}>
            <AccessDenied />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
