import type { Stored } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { Row } from '../../../components';
import { useCount, useList, type ReadState, type Resource } from '../../../services/core';

const MOST_ROWS = 3;

/** One kind of work on the Dashboard. */
export interface WorkList {
  read: ReadState;
  rows: ReactElement[];
}

interface WorkListOptions<T, F> {
  filter: F;
  enabled?: boolean;
  most?: number;
  /** Give the row a key. */
  row: (record: T) => ReactElement;
  allLabel: (count: number) => string;
  openAll: () => void;
}

/** The first few records of a list, and a row that opens the whole list when there are more. */
export function useWorkList<T extends Stored, F extends object>(
  resource: Resource<T, F>,
  { filter, enabled = true, most = MOST_ROWS, row, allLabel, openAll }: WorkListOptions<T, NoInfer<F>>,
): WorkList {
  const read = useList(resource, filter, { enabled });
  const count = useCount(resource, filter, { enabled }) ?? read.items.length;
  const rows = read.items.slice(0, most).map(row);
  if (count > most) {
    const title = allLabel(count);
    rows.push(<Row key={title} icon="more" tone="neutral" title={title} onPress={openAll} />);
  }
  return { read, rows };
}
