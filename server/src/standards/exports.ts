import { checklistRows, mayReadStandards, standardRows } from '@hqms/domain/standards';
import { toCsv } from '../files/csv';
import { FileReply, readRoute, type Route } from '../records/route';
import { findReadable } from '../records/table';
import { checklistTable, standardTable } from './tables';

const csvFile = (name: string, rows: string[][]): FileReply =>
  new FileReply('text/csv; charset=utf-8', toCsv(rows), `${name}.csv`);

export const exportRoutes: Route[] = [
  readRoute({
    path: '/standards/:id/export.csv',
    summary: 'The clauses, as a file that imports back the same.',
    allowed: mayReadStandards,
    read: async (reading, { id }) => {
      const standard = await findReadable(reading, standardTable, id);
      return csvFile(standard.code, standardRows(standard));
    },
  }),
  readRoute({
    path: '/checklists/:id/export.csv',
    summary: 'The questions, as a file that imports back the same.',
    allowed: mayReadStandards,
    read: async (reading, { id }) => {
      const checklist = await findReadable(reading, checklistTable, id);
      const standard = await findReadable(reading, standardTable, checklist.standardId);
      return csvFile(checklist.title, checklistRows(checklist, standard));
    },
  }),
];
