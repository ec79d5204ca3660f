import { toInstant } from '@hqms/domain/calendar';
import { refuseField } from '@hqms/domain/errors';
import {
  createUser,
  editUser,
  mayManagePeople,
  newUserSchema,
  peopleFilterSchema,
  peopleListing,
  requireActivePerson,
  userEditSchema,
  type InvitedUser,
  type NewUser,
  type PeopleFilter,
  type Person,
  type User,
} from '@hqms/domain/people';
import type { Id } from '@hqms/domain/records';
import { field } from '@hqms/domain/validation';
import { lockName } from '../db/engines';
import type { Db } from '../db/open';
import { sha256 } from '../files/digest';
import { equals } from '../records/conditions';
import { listRoutes, type List } from '../records/lists';
import { userTable } from '../records/members';
import { changeRoute, createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { findRecord, findRecords } from '../records/table';
import type { AnyWrite, Write } from '../records/write';
import { followLearner } from '../training/learners';
import { departmentTable } from './departments';
import { hashCode, newCode } from './secrets';
import { ACCOUNTS_LOCK } from './signIn';

const CODE_LIFE_MS = 7 * 24 * 3_600_000;

/** The active person that the field at `path` names. */
export async function namedPerson(db: Db, id: Id, path: string): Promise<Person> {
  return requireActivePerson(await findRecord(db, userTable, id), path);
}

/** Voids the user's password, earlier codes and sign-ins, and resolves with the code that replaces them. */
export async function issueCode({ db, now }: AnyWrite, { id, identitySubject }: User): Promise<string> {
  const code = newCode();
  const codeExpiresAt = toInstant(Date.parse(now) + CODE_LIFE_MS);
  await lockName(db, ACCOUNTS_LOCK);
  await db
    .updateTable('accounts')
    .set({ passwordHash: null, codeHash: hashCode(code), codeExpiresAt })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('sessions').where('accountId', '=', id).execute();
  await db.deleteFrom('signInAttempts').where('identityHash', '=', sha256(identitySubject)).execute();
  return code;
}

async function requireDepartments(db: Db, { departmentIds }: User): Promise<void> {
  const found = await findRecords(db, departmentTable, departmentIds);
  if (found.size < departmentIds.length) refuseField('departmentIds', 'unknownRecord');
}

export async function inviteUser(write: Write, input: NewUser): Promise<InvitedUser> {
  const { db } = write;
  const user = createUser(input, write);
  const { id, identitySubject: identity, displayName } = user;
  await requireDepartments(db, user);
  await lockName(db, ACCOUNTS_LOCK);
  if (await db.selectFrom('accounts').select('id').where('identity', '=', identity).executeTakeFirst()) {
    refuseField('identitySubject', 'alreadyUsed');
  }
  await write.insert(userTable, user);
  await db.insertInto('accounts').values({ id, identity, displayName }).execute();
  return { ...user, inviteCode: await issueCode(write, user) };
}

async function countOtherAdmins(db: Db, id: Id): Promise<number> {
  // Two administrators who demote each other at once must not both succeed.
  await lockName(db, 'administrators');
  const admins = db.selectFrom('users').select('id').where('role', '=', 'admin').where('active', '=', 1);
  return (await admins.where('id', '<>', id).execute()).length;
}

const people: List<User, PeopleFilter> = {
  table: userTable,
  filter: peopleFilterSchema,
  listing: peopleListing,
  where: (filter) => [equals('active', filter.active), equals('role', filter.role)],
};

const users = { table: userTable };

export const userRoutes: Route[] = [
  ...listRoutes({ ...people, path: '/people' }),
  ...listRoutes({ ...people, allowed: mayManagePeople }),
  getRoute(users, mayManagePeople),
  createRoute(users, {
    summary: 'Invite a user. The reply carries their one-time `inviteCode`.',
    body: newUserSchema,
    allowed: mayManagePeople,
    create: inviteUser,
  }),
  changeRoute(users, {
    summary: 'Change a user’s name, role or departments, or deactivate them.',
    body: userEditSchema,
    allowed: mayManagePeople,
    apply: async (write, user, body, save) => {
      const next = editUser(user, body, await countOtherAdmins(write.db, user.id));
      await requireDepartments(write.db, next);
      await followLearner(write, next);
      return save(next);
    },
  }),
  changeRoute(users, {
    verb: 'reset-access',
    summary: 'Void a user’s password and sign-ins. The reply carries a new `inviteCode`.',
    body: field.versionOnly,
    allowed: mayManagePeople,
    apply: async (write, user, _body, save): Promise<InvitedUser> => ({
      ...(await save(user)),
      inviteCode: await issueCode(write, user),
    }),
  }),
];
