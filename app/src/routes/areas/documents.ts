import { mayCreateDocuments, mayListReaders } from '@hqms/domain/documents';
import { DocumentScreen } from '../../pages/documents/detail/DocumentScreen';
import { DocumentEditorScreen } from '../../pages/documents/form/DocumentEditorScreen';
import { DocumentsScreen } from '../../pages/documents/list/DocumentsScreen';
import { ReadersScreen } from '../../pages/documents/readers/ReadersScreen';
import { VersionScreen } from '../../pages/documents/versions/VersionScreen';
import type { AreaRoutes } from '../types';

export const documentRoutes: AreaRoutes = {
  tab: 'Documents',
  screens: {
    Documents: { component: DocumentsScreen, path: 'documents' },
    DocumentEditor: {
      component: DocumentEditorScreen,
      path: 'documents/form',
      allowed: mayCreateDocuments,
      hidesTabBar: true,
    },
    Document: { component: DocumentScreen, path: 'documents/:id' },
    DocumentVersion: { component: VersionScreen, path: 'documents/versions/:id' },
    DocumentReaders: {
      component: ReadersScreen,
      path: 'documents/versions/:id/readers',
      allowed: mayListReaders,
    },
  },
};
