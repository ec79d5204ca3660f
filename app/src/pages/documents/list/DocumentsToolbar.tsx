import { DOCUMENT_WORK, mayCreateDocuments, type DocumentFilter } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField, StatusTabs, Toolbar } from '../../../components';
import { useActor, useCount } from '../../../services/core';
import { documentResource } from '../../../services/documents';

export const VIEWS = {
  library: { withdrawn: false },
  ...DOCUMENT_WORK,
  reviewDue: { reviewDue: true },
  withdrawn: { withdrawn: true },
} as const satisfies Record<string, DocumentFilter>;
type View = keyof typeof VIEWS;

const READERS_VIEWS: View[] = ['library', 'toAcknowledge'];

interface DocumentsToolbarProps {
  view: View;
  q: string;
  onView: (view: View) => void;
  onSearch: (q: string) => void;
}

export function DocumentsToolbar({ view, q, onView, onSearch }: DocumentsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const enabled = mayCreateDocuments(useActor());
  const counts: Record<View, number | undefined> = {
    library: useCount(documentResource, VIEWS.library, { q }),
    toAcknowledge: useCount(documentResource, VIEWS.toAcknowledge, { q }),
    toApprove: useCount(documentResource, VIEWS.toApprove, { q, enabled }),
    reviewDue: useCount(documentResource, VIEWS.reviewDue, { q, enabled }),
    withdrawn: useCount(documentResource, VIEWS.withdrawn, { q, enabled }),
  };
  const options = (enabled ? (Object.keys(VIEWS) as View[]) : READERS_VIEWS).map((value) => ({
    value,
    label: t(`documents.views.${value}`),
    count: counts[value],
  }));
  return (
    <Toolbar
      tabs={<StatusTabs options={options} value={view} onChange={onView} />}
      search={<SearchField onSearch={onSearch} />}
    />
  );
}
