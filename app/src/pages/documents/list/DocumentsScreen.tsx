import { mayCreateDocuments } from '@hqms/domain/documents';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListDetail, RecordList, Screen, useShownRecord } from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useActor, useList } from '../../../services/core';
import { documentResource, useFolders } from '../../../services/documents';
import { DocumentPanel } from '../detail/DocumentPanel';
import { DocumentCard } from './DocumentCard';
import { DocumentsToolbar, VIEWS } from './DocumentsToolbar';
import { FolderTree } from './FolderTree';

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'Documents'>();
  const params = useParams<'Documents'>();
  const view = params?.view && Object.hasOwn(VIEWS, params.view) ? params.view : 'library';
  const mayCreate = mayCreateDocuments(useActor());
  const folders = useFolders();
  const [q, setQ] = useState('');
  // A search looks in every folder.
  const hasTree = view === 'library' && !q;
  const folder = (hasTree && params?.folder) || undefined;
  const filter = { ...VIEWS[view], folder };
  const list = useList(documentResource, filter, { q });
  const shown = useShownRecord(list.topId, JSON.stringify([filter, q]), (id) =>
    navigation.navigate('Document', { id }),
  );

  const tree = hasTree && folders.length > 0 && (
    <FolderTree
      counts={folders}
      open={folder ?? ''}
      onOpen={(next) => navigation.setParams({ folder: next || undefined })}
    />
  );
  const cards = (
    <RecordList
      // Another folder starts at its top, where the tree is.
      key={folder}
      list={list}
      header={tree || undefined}
      isFiltered={Boolean(q || folder)}
      empty={{
        icon: 'document',
        title: t(`documents.empty.${view}`),
        hint: t(
          view === 'library' && mayCreate ? 'documents.empty.createHint' : `documents.emptyHints.${view}`,
        ),
      }}
      renderItem={(document) => (
        <DocumentCard
          document={document}
          selected={document.id === shown.id}
          onPress={() => shown.show(document.id)}
        />
      )}
    />
  );

  return (
    <Screen
      title={t('common.tabs.Documents')}
      subtitle={t('documents.subtitle')}
      mainAction={
        mayCreate
          ? {
              label: t('documents.new'),
              icon: 'add',
              onPress: () => navigation.navigate('DocumentEditor', { folder }),
            }
          : undefined
      }
      toolbar={
        <DocumentsToolbar
          view={view}
          q={q}
          onView={(next) => navigation.setParams({ view: next })}
          onSearch={setQ}
        />
      }
      scroll={false}
    >
      {shown.id || tree ? (
        <ListDetail list={cards} detail={shown.id && <DocumentPanel id={shown.id} />} />
      ) : (
        cards
      )}
    </Screen>
  );
}
