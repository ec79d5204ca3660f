import {
  checklistListing,
  mayReadStandards,
  standardListing,
  type Checklist,
  type Standard,
} from '@hqms/domain/standards';
import type { Table } from '../records/table';

export const standardTable: Table<Standard> = {
  entity: 'standard',
  name: 'standards',
  columns: { code: 'plain', title: 'plain', clauses: 'json' },
  mayRead: mayReadStandards,
  searchable: standardListing.searchable,
};

export const checklistTable: Table<Checklist> = {
  entity: 'checklist',
  name: 'checklists',
  columns: { title: 'plain', standardId: 'plain', questions: 'json', archived: 'flag' },
  mayRead: mayReadStandards,
  searchable: checklistListing.searchable,
};
