import { Refusal } from '@hqms/domain/errors';
import { membershipOf, peopleListing, type Organisation, type User } from '@hqms/domain/people';
import type { Id, Membership } from '@hqms/domain/records';
import type { Db } from '../db/open';
import type { Services } from './context';
import { decode, findRecord, type Table } from './table';
import { Write } from './write';

export const organisationTable: Table<Organisation> = {
  entity: 'organisation',
  name: 'organisations',
  columns: { name: 'plain', timeZone: 'plain', weekend: 'json', createdAt: 'plain' },
  mayRead: () => true,
};

export const userTable: Table<User> = {
  entity: 'user',
  name: 'users',
  columns: {
    identitySubject: 'plain',
    displayName: 'plain',
    role: 'plain',
    departmentIds: 'json',
    active: 'flag',
  },
  mayRead: () => true,
  searchable: peopleListing.searchable,
};

/** One server holds one organisation. */
export async function findOrganisation(db: Db): Promise<Organisation | null> {
  const row = await db.selectFrom('organisations').selectAll().executeTakeFirst();
  return row ? decode(organisationTable, row) : null;
}

export async function requireMembership(db: Db, userId: Id): Promise<Membership> {
  const user = await findRecord(db, userTable, userId);
  if (!user?.active) throw new Refusal('noMembership');
  return membershipOf(user);
}

/** A change that the server makes by itself. Before there is an organisation there is nothing to change. */
export function writeAsServer<T>(
  services: Services,
  act: (write: Write<undefined>) => Promise<T>,
): Promise<T | undefined> {
  return services.db.transaction().execute(async (db) => {
    const organisation = await findOrganisation(db);
    return organisation ? act(new Write(db, services, organisation, undefined)) : undefined;
  });
}
