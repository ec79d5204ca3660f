import { awaitsAcknowledgement, folderNames, isReviewDue } from '@hqms/domain/documents';
import type { DocumentStatus, LibraryDocument } from '@hqms/domain/documents';
import { useTranslation } from 'react-i18next';
import type { PillProps } from '../../components';
import { useToday } from '../../services/core';
import type { Tone } from '../../theme';

export const STATUS_TONES: Record<DocumentStatus, Tone> = {
  draft: 'neutral',
  inReview: 'progress',
  approved: 'good',
  obsolete: 'neutral',
};

export const folderText = (folder: string): string => folderNames(folder).join(' › ');

export interface DocumentLook {
  /** Its folder and current version. */
  caption: string;
  tone: Tone;
  /** Its status, then whatever waits for someone. */
  pills: PillProps[];
}

export function useDocumentLook(document: LibraryDocument): DocumentLook {
  const { t } = useTranslation();
  const today = useToday();
  const { status, nextStatus, currentNumber: number } = document;
  const isPending = awaitsAcknowledgement(document);

  const pills: PillProps[] = [{ tone: STATUS_TONES[status], label: t(`documents.statuses.${status}`) }];
  if (isPending) pills.push({ tone: 'accent', icon: 'eye', label: t('documents.acknowledgePending') });
  if (isReviewDue(document, today))
    pills.push({ tone: 'warning', icon: 'clock', label: t('documents.reviewDue') });
  if (status === 'approved' && nextStatus !== null) {
    pills.push({ tone: STATUS_TONES[nextStatus], icon: 'edit', label: t(`documents.next.${nextStatus}`) });
  }

  const version = number === null ? [] : [t('documents.version', { number })];
  return {
    caption: [folderText(document.folder), ...version].join(' · '),
    tone: isPending ? 'accent' : STATUS_TONES[status],
    pills,
  };
}
