import { refuseField } from '@hqms/domain/errors';
import {
  createDepartment,
  departmentEditSchema,
  departmentFilterSchema,
  departmentListing,
  editDepartment,
  mayManagePeople,
  newDepartmentSchema,
  requireActiveDepartment,
  type Department,
} from '@hqms/domain/people';
import { fold, type Id } from '@hqms/domain/records';
import { lockName } from '../db/engines';
import type { Db } from '../db/open';
import { equals } from '../records/conditions';
import { listRoutes } from '../records/lists';
import { changeRoute, createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { findRecord, type Table } from '../records/table';

export const departmentTable: Table<Department> = {
  entity: 'department',
  name: 'departments',
  columns: { name: 'plain', active: 'flag' },
  mayRead: () => true,
  searchable: departmentListing.searchable,
};

/** The active department that the field at `path` names. */
export async function namedDepartment(db: Db, id: Id, path = 'departmentId'): Promise<Department> {
  return requireActiveDepartment(await findRecord(db, departmentTable, id), path);
}

async function withOwnName(db: Db, department: Department): Promise<Department> {
  await lockName(db, 'departments');
  const namesakes = db.selectFrom('departments').select('id').where('search', '=', fold(department.name));
  if (await namesakes.where('id', '<>', department.id).executeTakeFirst()) refuseField('name', 'alreadyUsed');
  return department;
}

const departments = { table: departmentTable };

export const departmentRoutes: Route[] = [
  ...listRoutes({
    table: departmentTable,
    filter: departmentFilterSchema,
    listing: departmentListing,
    where: (filter) => [equals('active', filter.active)],
  }),
  getRoute(departments),
  createRoute(departments, {
    summary: 'Add a department.',
    body: newDepartmentSchema,
    allowed: mayManagePeople,
    create: async (write, body) =>
      write.insert(departmentTable, await withOwnName(write.db, createDepartment(body, write))),
  }),
  changeRoute(departments, {
    summary: 'Rename, deactivate or reactivate a department.',
    body: departmentEditSchema,
    allowed: mayManagePeople,
    apply: async (write, department, body, save) =>
      save(await withOwnName(write.db, editDepartment(department, body))),
  }),
];
