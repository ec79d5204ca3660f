import { randomUUID } from 'node:crypto';
import type { Instant } from '@hqms/domain/calendar';
import { Refusal } from '@hqms/domain/errors';
import { normalIdentity, type SignIn, type Tokens } from '@hqms/domain/people';
import { LIMITS, type Id } from '@hqms/domain/records';
import { lockName } from '../db/engines';
import type { Db } from '../db/open';
import { sha256 } from '../files/digest';
import { nowOf, type Services } from '../records/context';
import { findOrganisation, requireMembership, userTable } from '../records/members';
import { findReadable } from '../records/table';
import { Write } from '../records/write';
import { hashCode, hashPassword, isPassword, newCode } from './secrets';
import { startSession } from './sessions';

const FREE_ATTEMPTS = 5;
const LONGEST_WAIT_SECONDS = 300;

/** Sign-ins that change an account, and setting up, take turns under this lock. */
export const ACCOUNTS_LOCK = 'accounts';

/** Counts the attempt before it is checked, so that guesses sent at once are slowed too. */
async function countAttempt(db: Db, identityHash: string, now: Instant): Promise<void> {
  await lockName(db, identityHash);
  const earlier = await db
    .selectFrom('signInAttempts')
    .selectAll()
    .where('identityHash', '=', identityHash)
    .executeTakeFirst();
  if (earlier && earlier.attempts >= FREE_ATTEMPTS) {
    const wait = Math.min(2 ** (earlier.attempts - FREE_ATTEMPTS + 1), LONGEST_WAIT_SECONDS);
    const seconds = Math.ceil(wait - (Date.parse(now) - Date.parse(earlier.lastAt)) / 1000);
    if (seconds > 0) throw new Refusal('tooManyRequests', { params: { seconds } });
  }
  const count = { attempts: (earlier?.attempts ?? 0) + 1, lastAt: now };
  await db
    .insertInto('signInAttempts')
    .values({ identityHash, ...count })
    .onConflict((conflict) => conflict.column('identityHash').doUpdateSet(count))
    .execute();
}

async function redeemSetupCode(
  db: Db,
  input: SignIn,
  codeHash: string,
  passwordHash: string,
): Promise<Id | undefined> {
  if (!(await db.selectFrom('setupCodes').selectAll().where('codeHash', '=', codeHash).executeTakeFirst()))
    return undefined;
  const identity = normalIdentity(input.identity);
  const displayName =
    input.displayName?.trim() ?? Array.from(input.identity.trim()).slice(0, LIMITS.titleMax).join('');
  const { id } = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), identity, displayName, passwordHash })
    .onConflict((conflict) => conflict.column('identity').doUpdateSet({ displayName, passwordHash }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function redeemCode(
  db: Db,
  services: Services,
  input: SignIn,
  passwordHash: string,
): Promise<Id | undefined> {
  const codeHash = hashCode(input.code ?? '');
  const organisation = await findOrganisation(db);
  if (!organisation) return redeemSetupCode(db, input, codeHash, passwordHash);
  const account = await db
    .updateTable('accounts')
    .set({ passwordHash, codeHash: null, codeExpiresAt: null })
    .where('identity', '=', normalIdentity(input.identity))
    .where('codeHash', '=', codeHash)
    .where('codeExpiresAt', '>', nowOf(services))
    .returning('id')
    .executeTakeFirst();
  if (!account) return undefined;
  const write = new Write(db, services, organisation, await requireMembership(db, account.id));
  await write.log(userTable, await findReadable(write, userTable, account.id), { action: 'setPassword' });
  return account.id;
}

export async function signIn(services: Services, input: SignIn): Promise<Tokens> {
  const identity = normalIdentity(input.identity);
  const identityHash = sha256(identity);
  await services.db.transaction().execute((db) => countAttempt(db, identityHash, nowOf(services)));

  // Hashing is slow, so it happens outside the transaction, which then checks that the password still stands.
  const accountOf = (db: Db): Promise<{ id: Id; passwordHash: string | null } | undefined> =>
    db
      .selectFrom('accounts')
      .select(['id', 'passwordHash'])
      .where('identity', '=', identity)
      .executeTakeFirst();
  const checked = await accountOf(services.db);
  const newHash = input.code ? await hashPassword(input.password) : undefined;
  const knowsPassword = await isPassword(input.password, checked?.passwordHash);

  return services.db.transaction().execute(async (db) => {
    await lockName(db, ACCOUNTS_LOCK);
    let accountId = newHash && (await redeemCode(db, services, input, newHash));
    // A spent code beside the right password is a retry after a lost reply.
    if (!accountId && knowsPassword && (await accountOf(db))?.passwordHash === checked?.passwordHash)
      accountId = checked?.id;
    if (!accountId) throw new Refusal('wrongCredentials');
    await db.deleteFrom('signInAttempts').where('identityHash', '=', identityHash).execute();
    return startSession(db, accountId, nowOf(services));
  });
}

/** A new setup code, or null once there is an organisation. Codes printed earlier stay good until then. */
export async function issueSetupCode(db: Db): Promise<string | null> {
  if (await findOrganisation(db)) return null;
  const code = newCode();
  await db
    .insertInto('setupCodes')
    .values({ codeHash: hashCode(code) })
    .execute();
  return code;
}
