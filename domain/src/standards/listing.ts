import { isWanted, type Listing } from '../records';
import { mayReadStandards } from './access';
import type { ChecklistFilter, StandardFilter } from './schemas';
import type { Checklist, Standard } from './types';

export const standardListing: Listing<Standard, StandardFilter> = {
  matches: (_standard, _filter, { actor }) => mayReadStandards(actor),
  order: () => ({ field: 'code' }),
  searchable: (standard) => [standard.code, standard.title],
};

export const checklistListing: Listing<Checklist, ChecklistFilter> = {
  matches: (checklist, filter, { actor }) =>
    mayReadStandards(actor) &&
    isWanted(filter.standardId, checklist.standardId) &&
    isWanted(filter.archived, checklist.archived),
  order: () => ({ field: 'title' }),
  searchable: (checklist) => [checklist.title],
};
