import { isOpenVersion, mayMaintainDocument, type LibraryDocument } from '@hqms/domain/documents';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Fact,
  Facts,
  Loaded,
  ParkedNotice,
  ReadFallback,
  RecordHeading,
  ScrollPane,
  useFormat,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useAll, useDepartments, usePeople, useRecord } from '../../../services/core';
import { documentResource, versionResource } from '../../../services/documents';
import { useDocumentLook } from '../useDocumentLook';
import { VersionCard } from '../versions/VersionCard';
import { DocumentVerbs } from './DocumentVerbs';
import { EarlierVersions } from './EarlierVersions';

export function DocumentPanel({ id }: { id: Id }): ReactElement {
  return (
    <ScrollPane key={id}>
      <Loaded read={useRecord(documentResource, id)}>{(document) => <Cards document={document} />}</Loaded>
    </ScrollPane>
  );
}

function Cards({ document }: { document: LibraryDocument }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const maintains = mayMaintainDocument(useActor(), document);
  const { caption, pills } = useDocumentLook(document);
  const { id, currentVersionId } = document;
  const current = useRecord(versionResource, currentVersionId);
  const versions = useAll(versionResource, { documentId: id }, { enabled: maintains });
  const others = versions.items.filter((version) => version.id !== currentVersionId);
  const open = others.filter(isOpenVersion);

  return (
    <>
      <ParkedNotice id={id} onEdit={() => navigation.navigate('DocumentEditor', { id })} />
      <Card>
        <RecordHeading id={id} title={document.title} caption={caption} pills={pills} />
        <Facts>
          <Fact label={t('documents.fields.owner')} value={usePeople().nameOf(document.ownerId)} />
          <Fact
            label={t('common.department')}
            value={useDepartments().nameOf(document.departmentId) || t('documents.wholeOrganisation')}
          />
          <Fact label={t('documents.fields.reviewDate')} value={format.fullDay(document.reviewDate)} />
        </Facts>
        {maintains && <DocumentVerbs document={document} />}
      </Card>
      {[...open, ...(current.data ? [current.data] : [])].map((version) => (
        <VersionCard key={version.id} document={document} version={version} />
      ))}
      {currentVersionId !== null && !current.data && <ReadFallback read={current} />}
      {currentVersionId === null && (versions.loading || versions.error) && <ReadFallback read={versions} />}
      <EarlierVersions versions={others.filter((version) => !isOpenVersion(version))} />
    </>
  );
}
