import type { AreaSync } from './types';

export const peopleSync: AreaSync = {
  department: {
    fields: { name: { label: 'people.departments.name' }, active: { label: 'people.departments.isActive' } },
    edit: (_entry, navigation) => navigation.navigate('Departments'),
  },
};
