import { mayListAudits } from '@hqms/domain/audits';
import { mayListHistory } from '@hqms/domain/history';
import { field } from '@hqms/domain/validation';
import { auditTable } from '../audits/tables';
import { PAGE_FIELDS } from '../records/lists';
import { readRoute, type Area } from '../records/route';
import { findReadable } from '../records/table';
import { logRoute } from './log';
import { historyOf } from './story';

const paging = field.shape(PAGE_FIELDS);

const historyRoute = readRoute({
  path: '/history/:id',
  summary: 'The changes to any record and to its parts, newest first.',
  allowed: mayListHistory,
  query: paging,
  read: (reading, { id, query }) => historyOf(reading, id, query),
});

const auditHistoryRoute = readRoute({
  path: '/audits/:id/history',
  summary: 'The changes to an audit and to its items, actions and photos, newest first.',
  allowed: mayListAudits,
  query: paging,
  read: async (reading, { id, query }) =>
    historyOf(reading, (await findReadable(reading, auditTable, id)).id, query),
});

export const historyArea: Area = { routes: [logRoute, historyRoute, auditHistoryRoute] };
