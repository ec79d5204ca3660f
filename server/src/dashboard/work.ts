import { workFilters, type WorkCounts, type WorkFilters, type WorkKind } from '@hqms/domain/dashboard';
import type { Stored } from '@hqms/domain/records';
import { actionList } from '../actions/list';
import { auditList } from '../audits/list';
import { complaintList } from '../complaints/list';
import { documentList } from '../documents/lists';
import { orderList } from '../maintenance/lists';
import type { Reading } from '../records/context';
import { countOf, type List } from '../records/lists';
import { assignmentList } from '../training/lists';

type Counter<Filter> = (reading: Reading, filter: Filter) => Promise<number>;

const counterOf =
  <T extends Stored, Filter extends object>(list: List<T, Filter>): Counter<Filter> =>
  (reading, filter) =>
    countOf(reading, list, filter);

const COUNTERS: { [Kind in WorkKind]: Counter<WorkFilters[Kind]> } = {
  unfinished: counterOf(auditList),
  due: counterOf(auditList),
  readyToClose: counterOf(auditList),
  upcoming: counterOf(auditList),
  owed: counterOf(actionList),
  toVerify: counterOf(actionList),
  toAcknowledge: counterOf(documentList),
  toApprove: counterOf(documentList),
  complaints: counterOf(complaintList),
  orders: counterOf(orderList),
  training: counterOf(assignmentList),
};

export async function workCountsFor(reading: Reading): Promise<WorkCounts> {
  const filters = workFilters(reading);
  const counts: WorkCounts = {};
  async function count<Kind extends WorkKind>(
    kind: Kind,
    filter: WorkFilters[Kind] | undefined,
  ): Promise<void> {
    if (filter) counts[kind] = await COUNTERS[kind](reading, filter);
  }
  for (const kind of Object.keys(COUNTERS) as WorkKind[]) await count(kind, filters[kind]);
  return counts;
}
