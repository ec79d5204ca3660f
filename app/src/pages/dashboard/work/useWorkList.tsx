import type { WorkKind } from '@hqms/domain/dashboard';
import type { Stored } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components';
import { useIsOnline, useList, type ReadState, type Resource } from '../../../services/core';
import { useWorkFigure } from '../../../services/dashboard';

const MOST_ROWS = 3;

/** One kind of work on the Dashboard. */
export interface WorkList {
  kind: WorkKind;
  /** Undefined until it is known. */
  count: number | undefined;
  read: ReadState;
  rows: ReactElement[];
}

interface WorkListOptions<T, F> {
  kind: WorkKind;
  /** Undefined when the user's role has no such work. */
  filter: F | undefined;
  withRows: boolean;
  most?: number;
  /** Give the row a key. */
  row: (record: T) => ReactElement;
  openAll: () => void;
}

/** The first few records of a list, and a row that opens the whole list when there are more. */
export function useWorkList<T extends Stored, F extends object>(
  resource: Resource<T, F>,
  { kind, filter, withRows, most = MOST_ROWS, row, openAll }: WorkListOptions<T, NoInfer<F>>,
): WorkList {
  const { t } = useTranslation();
  const count = useWorkFigure(resource, filter, kind);
  // Most lists are empty most of the time, and those are not asked for. Offline, the count may be the older.
  const mayHaveRows = !useIsOnline() || Boolean(count);
  const read = useList(resource, filter ?? ({} as F), {
    enabled: withRows && filter !== undefined && mayHaveRows,
  });
  const rows = read.items.slice(0, most).map(row);
  if (withRows && count !== undefined && count > most) {
    const title = t(`dashboard.work.more.${kind}`, { count });
    rows.push(<Row key={kind} icon="more" tone="neutral" title={title} onPress={openAll} />);
  }
  return { kind, count, read, rows };
}
