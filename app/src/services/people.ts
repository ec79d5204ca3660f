import { ENTITY_PATHS } from '@hqms/domain/entities';
import { refuseField } from '@hqms/domain/errors';
import { createDepartment, editDepartment, peopleListing } from '@hqms/domain/people';
import type {
  Department,
  DepartmentEdit,
  InvitedUser,
  NewDepartment,
  NewUser,
  Organisation,
  OrganisationEdit,
  PeopleFilter,
  User,
  UserEdit,
} from '@hqms/domain/people';
import { changedFields, fold, type Id } from '@hqms/domain/records';
import { defineResource, departmentResource, isRefusal, onlineOf, useService, writesOf } from './core';
import type { Seen, Workspace } from './core';

/** Users with their identities, which only an administrator may read. */
export const userResource = defineResource<User, PeopleFilter>('user', peopleListing);

type Changes<Edit> = Omit<Edit, 'version'>;

/** Departments are queued like any record. The rest needs a connection. */
export interface PeopleWrites {
  addDepartment: (input: NewDepartment) => Promise<Department>;
  editDepartment: (opened: Department, values: Changes<DepartmentEdit>) => Promise<Department>;
  editOrganisation: (opened: Organisation, values: Changes<OrganisationEdit>) => Promise<Organisation>;
  invite: (input: NewUser) => Promise<InvitedUser>;
  editUser: (opened: User, values: Changes<UserEdit>) => Promise<User>;
  resetAccess: (seen: Seen) => Promise<InvitedUser>;
}

function peopleWritesOf(workspace: Workspace): PeopleWrites {
  const writes = writesOf(workspace);
  const online = onlineOf(workspace);

  const post = (path: string, body: object): Promise<InvitedUser> =>
    online.send<InvitedUser>({
      method: 'POST',
      path,
      body,
      // The code must never reach the stored cache.
      holds: ({ inviteCode, ...user }) => ['user', [user]],
    });

  /** A colleague's change to other fields is kept. One to the same fields is refused. */
  async function patch<T extends Organisation | User>(
    entity: 'organisation' | 'user',
    path: string,
    opened: T,
    values: Partial<T>,
  ): Promise<T> {
    const changes = changedFields<Partial<T>>(opened, values);
    const send = (version: number): Promise<T> =>
      online.send<T>({
        method: 'PATCH',
        path,
        body: { ...changes, version },
        holds: (record) => [entity, [record]],
      });
    if (Object.keys(changes).length === 0) return opened;
    return send(opened.version).catch((error: unknown) => {
      if (!isRefusal(error, 'versionMismatch')) throw error;
      const current = error.details.current as T;
      if (Object.keys(changedFields(opened, current)).some((field) => field in changes)) throw error;
      return send(current.version);
    });
  }

  function requireFreeName(name: string | undefined, ownId?: Id): void {
    const others = workspace.records.all<Department>('department').filter(({ id }) => id !== ownId);
    if (name && others.some((other) => fold(other.name) === fold(name))) refuseField('name', 'alreadyUsed');
  }

  return {
    addDepartment: (input) =>
      writes.create(departmentResource, {
        body: input,
        label: { key: 'people.departments.added', params: { name: input.name } },
        rule: (occasion) => {
          requireFreeName(input.name);
          return createDepartment(input, occasion);
        },
      }),
    editDepartment: (opened, values) =>
      writes.edit(departmentResource, opened, {
        values,
        label: { key: 'people.departments.edited', params: { name: opened.name } },
        rule: (current, changes) => {
          requireFreeName(changes.name, current.id);
          return editDepartment(current, { ...changes, version: current.version });
        },
      }),
    editOrganisation: (opened, values) => patch('organisation', ENTITY_PATHS.organisation, opened, values),
    invite: (input) => post(userResource.path, input),
    editUser: (opened, values) => patch('user', `${userResource.path}/${opened.id}`, opened, values),
    resetAccess: ({ id, version }) => post(`${userResource.path}/${id}/reset-access`, { version }),
  };
}

export const usePeopleWrites = (): PeopleWrites => useService(peopleWritesOf);
