import { requireDraft, requireInReview, requireNotWithdrawn } from '@hqms/domain/documents';
import type { DocumentStatus, DocumentVersion, LibraryDocument } from '@hqms/domain/documents';
import type { AreaSync } from './types';

export const documentsSync: AreaSync = {
  document: {
    fields: {
      folder: { label: 'documents.fields.folder' },
      reviewDate: { label: 'documents.fields.reviewDate' },
      status: {
        label: 'common.status',
        value: (value, t) => t(`documents.statuses.${value as DocumentStatus}`),
      },
    },
    edit: ({ kind, target: { id } }, navigation) =>
      navigation.navigate(kind === 'verb' ? 'Document' : 'DocumentEditor', { id }),
    requireOpen({ target }, { records }) {
      const document = records.said<LibraryDocument>('document', target.id);
      if (document) requireNotWithdrawn(document);
    },
  },
  documentVersion: {
    fields: {
      changeNote: { label: 'documents.fields.changeNote' },
      fileIds: {
        label: 'documents.fields.pages',
        // A page goes by its place on the server, so that two orders can be compared.
        value(id, t, { records }) {
          const owner = records
            .all<DocumentVersion>('documentVersion')
            .find(({ fileIds }) => fileIds.includes(id));
          const stored = records.said<DocumentVersion>('documentVersion', owner?.id ?? '');
          const place = stored?.fileIds.indexOf(id) ?? -1;
          return place < 0 ? t('documents.pages.unsent') : t('documents.pages.one', { number: place + 1 });
        },
      },
      status: {
        label: 'common.status',
        value: (value, t) => t(`documents.versionStatuses.${value as DocumentStatus}`),
      },
    },
    edit: ({ target: { id } }, navigation) => navigation.navigate('DocumentVersion', { id }),
    requireOpen({ target, path }, { records }) {
      const version = records.said<DocumentVersion>('documentVersion', target.id);
      const isVerdict = path.endsWith('/approve') || path.endsWith('/reject');
      if (version) (isVerdict ? requireInReview : requireDraft)(version);
    },
  },
};
