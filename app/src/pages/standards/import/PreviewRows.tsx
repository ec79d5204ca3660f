import type { ImportKind } from '@hqms/domain/standards';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, StatusTabs } from '../../../components';
import { LongList } from '../parts/LongList';
import { linesOf, type Line } from './lines';
import { PreviewRow } from './PreviewRow';
import type { Review } from './useImport';

interface PreviewRowsProps {
  kind: ImportKind;
  review: Review;
  header?: ReactNode;
}

const TABS = ['allRows', 'headings', 'leftOut'] as const;
const keyOf = ({ row }: Line): string => String(row);

export function PreviewRows({ kind, review, header }: PreviewRowsProps): ReactElement {
  const { t } = useTranslation();
  const { preview, items, unticked, toggle } = review;
  const [tab, setTab] = useState<(typeof TABS)[number]>('allRows');
  const lines = useMemo(() => {
    const allRows = linesOf(kind, preview, items, unticked);
    return {
      allRows,
      headings: allRows.filter(({ type }) => type === 'heading'),
      leftOut: allRows.filter(({ type, ticked }) => type !== 'heading' && !ticked),
    };
  }, [kind, preview, items, unticked]);
  const renderRow = useCallback(
    ({ item }: { item: Line }) => <PreviewRow kind={kind} line={item} onToggle={toggle} />,
    [kind, toggle],
  );
  const options = TABS.filter((name) => name !== 'headings' || lines.headings.length > 0).map((name) => ({
    value: name,
    label: t(`standards.import.${name}`),
    count: lines[name].length,
  }));

  return (
    <LongList
      rows={lines[tab]}
      keyOf={keyOf}
      renderRow={renderRow}
      empty={<EmptyState icon="tick" tone="neutral" title={t('standards.import.noRows')} />}
      header={
        <>
          {header}
          <StatusTabs label={t('standards.import.rows')} options={options} value={tab} onChange={setTab} />
        </>
      }
    />
  );
}
