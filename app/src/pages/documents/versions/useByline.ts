import type { DocumentVersion } from '@hqms/domain/documents';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../components';
import { usePeople } from '../../../services/core';

/** Who approved a version and when, or else who drafted it. */
export function useByline(): (version: DocumentVersion) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = usePeople();
  return ({ approvedAt, approvedById, authorId }) =>
    approvedAt === null
      ? t('documents.draftedBy', { name: nameOf(authorId) })
      : t('documents.approvedBy', { name: nameOf(approvedById), day: format.dayOf(approvedAt) });
}
