import { ENTITY_PATHS, type Entity } from '@hqms/domain/entities';
import { departmentListing, peopleListing } from '@hqms/domain/people';
import type { Department, DepartmentFilter, PeopleFilter, Person } from '@hqms/domain/people';
import type { Listing, Stored } from '@hqms/domain/records';
import type { Workspace } from '../../sync';

/** A kind of record, as the server gives it. `listing` is needed only to list it. */
export interface Kind<T extends Stored> {
  entity: Entity;
  /** Never set. It only carries the record's type. */
  record?: T;
}

export interface Resource<T extends Stored, Filter> extends Kind<T> {
  listing: Listing<T, Filter>;
  path: string;
  /** Texts of other records that `q` also searches, as it does on the server. */
  alsoSearchable?(record: T, workspace: Workspace): string[];
}

export const defineKind = <T extends Stored>(entity: Entity): Kind<T> => ({ entity });

export function defineResource<T extends Stored, Filter extends object>(
  entity: Entity,
  listing: Listing<T, Filter>,
  path = ENTITY_PATHS[entity],
): Resource<T, Filter> {
  return { entity, listing, path };
}

export const departmentResource = defineResource<Department, DepartmentFilter>(
  'department',
  departmentListing,
);
export const peopleResource = defineResource<Person, PeopleFilter>('user', peopleListing, '/people');
