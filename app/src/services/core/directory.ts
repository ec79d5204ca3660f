import type { Department, Person } from '@hqms/domain/people';
import type { Id, Stored } from '@hqms/domain/records';
import { sortByName } from '../../locales/names';
import type { Workspace } from '../../sync';
import { useDerived } from './context';
import { departmentResource, peopleResource, type Resource } from './resource';

export interface Directory<T> {
  /** By name, deactivated ones included. */
  all: T[];
  active: T[];
  get: (id: Id | null | undefined) => T | undefined;
  /** Empty for an id that the device does not know. */
  nameOf: (id: Id | null | undefined) => string;
}

const made = new WeakMap<Workspace, Map<string, [revision: number, directory: unknown]>>();

/** Shared by all callers, since every row of a list may ask. The provider keeps the records fresh. */
function useDirectory<T extends Stored & { active: boolean }>(
  { entity }: Resource<T, object>,
  name: (record: T) => string,
): Directory<T> {
  return useDerived([entity], (workspace) => {
    const directories = made.get(workspace) ?? new Map<string, [number, unknown]>();
    const revision = workspace.topics.revision(entity);
    const known = directories.get(entity);
    if (known?.[0] === revision) return known[1] as Directory<T>;

    const all = sortByName(workspace.records.all<T>(entity), name);
    const get = (id: Id | null | undefined): T | undefined => workspace.records.get<T>(entity, id ?? '');
    const nameOf = (id: Id | null | undefined): string => {
      const record = get(id);
      return record ? name(record) : '';
    };
    const directory = { all, active: all.filter((one) => one.active), get, nameOf };
    made.set(workspace, directories.set(entity, [revision, directory]));
    return directory;
  });
}

export const usePeople = (): Directory<Person> => useDirectory(peopleResource, (one) => one.displayName);

export const useDepartments = (): Directory<Department> =>
  useDirectory(departmentResource, (one) => one.name);
