import type { AreaSync } from './types';

export const standardsSync: AreaSync = {
  standard: {
    fields: { code: { label: 'standards.fields.code' }, clauses: { label: 'standards.fields.clauses' } },
    edit: ({ target: { id } }, navigation) => navigation.navigate('StandardEditor', { id }),
  },
  checklist: {
    fields: { archived: { label: 'standards.archived' } },
    edit: ({ target: { id } }, navigation) => navigation.navigate('ChecklistEditor', { id }),
  },
};
