import { Client, PASSWORD, signIn } from '../../support';
import { at, by, ifOwn, listOf, on, unique, withBody, type Cases, type Maker } from '../case';
import { ADMIN, EVERYONE, MEMBERS, type Cast } from '../cast';

const newUser = (h: Cast) => ({
  identitySubject: `${unique('nurse')}@example.org`,
  displayName: 'Nia Nurse',
  role: 'staff',
  departmentIds: [h.ward.id],
});

export const user: Maker = (h) => h.admin.post('/users', newUser(h));
const department: Maker = (h) => h.admin.post('/departments', { name: unique('Clinic') });

async function secondSignIn(h: Cast, { identity }: Client) {
  const client = Object.assign(new Client(h.server), { identity });
  if (identity) await signIn(client);
  return client;
}

const SIGNED_IN = [...MEMBERS, 'leaver'] as const;

export const peopleCases: Cases = {
  'GET /health': by(EVERYONE),
  'GET /openapi.json': by(EVERYONE),
  'POST /auth/session': by(
    EVERYONE,
    withBody(async (h) => {
      const { identitySubject: identity, inviteCode: code } = await h.admin.post('/users', newUser(h));
      return { identity, code, password: PASSWORD };
    }),
  ),
  'POST /auth/refresh': by(
    EVERYONE,
    withBody(async (h, owner) => ({ refreshToken: (await secondSignIn(h, owner)).refreshToken })),
  ),
  'DELETE /auth/session': ifOwn(SIGNED_IN, async (h, owner) => ({ client: await secondSignIn(h, owner) })),
  'GET /me': by(SIGNED_IN),
  'GET /pulse': by(MEMBERS),

  // Once there is an organisation, all that succeeds is its founder sending the same again.
  'POST /organisation': by(ADMIN, () => ({ body: { name: 'Test Hospital', timeZone: 'UTC' } })),
  'GET /organisation': by(MEMBERS),
  'PATCH /organisation': by(
    ADMIN,
    on((h) => h.admin.get('/organisation'), { name: 'General Hospital' }),
  ),

  ...listOf('/departments', MEMBERS),
  'GET /departments/:id': by(MEMBERS, at(department)),
  'POST /departments': by(ADMIN, () => ({ body: { name: unique('Clinic') } })),
  'PATCH /departments/:id': by(ADMIN, on(department, { active: false })),

  ...listOf('/people', MEMBERS),
  ...listOf('/users', ADMIN),
  'GET /users/:id': by(ADMIN, at(user)),
  'POST /users': by(ADMIN, withBody(newUser)),
  'PATCH /users/:id': [
    by(ADMIN, on(user, { role: 'manager' })),
    ifOwn(
      ADMIN,
      on((h, owner) => h.admin.get(`/users/${owner.id}`), { role: 'admin' }),
      'promoting themselves',
    ),
  ],
  'POST /users/:id/reset-access': by(ADMIN, on(user)),
};
