import type { Id } from '@hqms/domain/records';

export type PeopleParams = {
  More: undefined;
  Settings: undefined;
  Organisation: undefined;
  Departments: undefined;
  Users: undefined;
  User: { id: Id };
  InviteUser: undefined;
};
