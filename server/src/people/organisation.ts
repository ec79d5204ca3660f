import { randomUUID } from 'node:crypto';
import { localDay } from '@hqms/domain/calendar';
import { Refusal, requireAllowed } from '@hqms/domain/errors';
import {
  createOrganisation,
  createUser,
  editOrganisation,
  mayManagePeople,
  newOrganisationSchema,
  organisationEditSchema,
  type NewOrganisation,
  type Organisation,
} from '@hqms/domain/people';
import type { Membership } from '@hqms/domain/records';
import { lockName } from '../db/engines';
import type { Db } from '../db/open';
import { nowOf, type Caller, type Services } from '../records/context';
import { findOrganisation, organisationTable, userTable } from '../records/members';
import { changeRoute } from '../records/resource';
import { bodyOf, callerOf, readRoute, type Route } from '../records/route';
import { Write } from '../records/write';
import { ACCOUNTS_LOCK } from './signIn';

type Founder = Pick<Caller, 'accountId' | 'identity' | 'displayName'>;

/** Makes the organisation, with the founder as its administrator, and removes any rival's account. */
export async function foundOrganisation(
  db: Db,
  services: Services,
  founder: Founder,
  input: NewOrganisation,
): Promise<Organisation> {
  await lockName(db, ACCOUNTS_LOCK);
  if (await findOrganisation(db)) throw new Refusal('alreadySetUp');
  const { accountId: userId, identity, displayName } = founder;
  const [orgId, now] = [randomUUID(), nowOf(services)];
  const actor: Membership = { userId, orgId, role: 'admin', departmentIds: [] };
  const { timeZone } = input;
  const occasion = {
    actor,
    orgId,
    at: now,
    now,
    today: localDay(now, timeZone),
    timeZone,
    weekend: [],
    newId: randomUUID,
  };
  const organisation = createOrganisation(input, occasion);

  const write = new Write(db, services, organisation, actor);
  await write.insert(organisationTable, organisation);
  await write.insert(
    userTable,
    createUser({ id: userId, identitySubject: identity, displayName, role: 'admin' }, write),
  );
  await db.deleteFrom('accounts').where('id', '<>', userId).execute();
  await db.deleteFrom('setupCodes').execute();
  return organisation;
}

export const organisationRoutes: Route[] = [
  {
    method: 'POST',
    path: '/organisation',
    summary: 'Set up the organisation. The caller becomes its administrator.',
    access: 'account',
    status: 201,
    body: newOrganisationSchema,
    handle: async (call) => {
      const { services } = call;
      const caller = callerOf(call);
      const { membership, organisation } = caller;
      requireAllowed(membership ? mayManagePeople(membership) : !(await findOrganisation(services.db)));
      const input = bodyOf(call, newOrganisationSchema);
      // The founder, sending the same again after a lost reply.
      const isResent = organisation?.version === 1 && organisation.changedById === caller.accountId;
      if (isResent && organisation.name === input.name.trim() && organisation.timeZone === input.timeZone)
        return organisation;
      return services.db.transaction().execute((db) => foundOrganisation(db, services, caller, input));
    },
  },
  readRoute({
    path: '/organisation',
    summary: 'Read the organisation.',
    read: ({ organisation }) => Promise.resolve(organisation),
  }),
  changeRoute(
    { table: organisationTable },
    {
      at: { path: '/organisation', id: (write) => write.orgId },
      summary: 'Change the name, time zone or weekend.',
      body: organisationEditSchema,
      allowed: mayManagePeople,
      apply: (_write, organisation, body, save) => save(editOrganisation(organisation, body)),
    },
  ),
];
