import { randomUUID } from 'node:crypto';
import { KEY, ownedBy, TEXT, WHOLE, type Builder } from './builder';

export async function people({ table, recordTable, index, run }: Builder): Promise<void> {
  await table('settings', { name: KEY, value: TEXT });
  await run(`insert into settings values ('databaseId', '${randomUUID()}')`);
  await recordTable('organisations', { name: TEXT, timeZone: TEXT, weekend: TEXT, createdAt: TEXT });
  await recordTable('departments', { name: TEXT, active: WHOLE }, 'unique (search)');
  await recordTable('users', {
    identitySubject: `${TEXT} unique`,
    displayName: TEXT,
    role: TEXT,
    departmentIds: TEXT,
    active: WHOLE,
  });
  await table('accounts', {
    id: KEY,
    identity: `${TEXT} unique`,
    displayName: TEXT,
    passwordHash: 'text',
    codeHash: 'text',
    codeExpiresAt: 'text',
  });
  await table('setupCodes', { codeHash: KEY });
  await table('sessions', {
    id: KEY,
    accountId: ownedBy('accounts'),
    currentPair: TEXT,
    startedAt: TEXT,
    usedAt: TEXT,
  });
  await index('sessions', 'accountId');
  await table('tokenPairs', {
    accessHash: KEY,
    refreshHash: `${TEXT} unique`,
    sessionId: ownedBy('sessions'),
    parent: 'text',
    expiresAt: TEXT,
  });
  await index('tokenPairs', 'sessionId');
  await table('signInAttempts', { identityHash: KEY, attempts: WHOLE, lastAt: TEXT });
}
