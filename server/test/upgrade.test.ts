import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { tablesAfter } from '../src/cli/backup/tables';
import { STEP_NAMES, stepsTaken, takeSteps } from '../src/db/migrate';
import { sha256 } from '../src/files/digest';
import { startServer } from '../src/http/server';
import { Client, signIn } from './support';
import { fillAsFirstRelease, FIRST_RELEASE } from './support/firstRelease';
import { databaseForTest, processForTest, storageForTest } from './support/scoped';
import { DIST } from './support/server';
import { pdfText } from './support/surveyor';

const { steps, storedOn, closedAudit, fingerprint, rowsOf } = FIRST_RELEASE;

async function firstReleaseData() {
  const storage = await storageForTest();
  const db = await databaseForTest(storage);
  await fillAsFirstRelease(db, storage.dataFolder);
  return { storage, db };
}

test('the first release’s migrations still make the tables that they made then', async () => {
  const db = await databaseForTest(await storageForTest(''));
  await db.transaction().execute((transaction) => takeSteps(transaction, steps));
  const { rows } = await sql<{ sql: string }>`
    select sql from sqlite_master where tbl_name not like 'kysely%' and sql is not null order by name`.execute(
    db,
  );
  expect(sha256(rows.map((row) => row.sql).join('\n'))).toBe(
    '7d1de2ec9136c2c2c5225ac33fa1f4359cfa62135cd7d9db6b116e971c5fee07',
  );
});

test('hqms serve upgrades the first release’s data, with a word of it', async () => {
  const { storage, db } = await firstReleaseData();
  expect((await (await processForTest(storage)).stop()).stderr).toMatch(/^Upgrading the data[^\n]+\n$/);
  expect(await stepsTaken(db)).toEqual(STEP_NAMES);
});

test('after the upgrade every row, password, photo and seal stands, and work carries on', async () => {
  const { storage, db } = await firstReleaseData();
  const place = { distFolder: DIST, host: '127.0.0.1', port: 0 };
  const server = await startServer({ ...storage, ...place, clock: () => storedOn });
  onTestFinished(server.stop);
  for (const table of await tablesAfter(steps)) {
    const rows = await db.selectFrom(table).selectAll().execute();
    expect(rows, table).toHaveLength(rowsOf(table).length);
    expect(rows, table).toEqual(
      expect.arrayContaining(rowsOf(table).map((row) => expect.objectContaining(row))),
    );
  }

  const admin = Object.assign(new Client(server), { identity: 'admin@example.org' });
  await signIn(admin);
  expect(await admin.get(`${closedAudit}/seal`)).toMatchObject({ intact: true, fingerprint });
  expect(await pdfText(await admin.get(`${closedAudit}/report.pdf`))).toMatch(/audits\s+are\s+not\s+covered/);
  const [photo] = rowsOf('attachments');
  expect(sha256(await admin.get(`/attachments/${photo.id}/content`))).toBe(photo.sha256);
  expect((await admin.get('/audit-logs')).items).toHaveLength(rowsOf('auditLogs').length);

  const [planned] = (await admin.get('/audits?status=planned')).items;
  const started = await admin.verb(`/audits/${planned.id}`, 'start');
  expect(started.items).toMatchObject([{ question: 'Is the door shut?' }]);
  const [complaint] = (await admin.get('/complaints?q=bell')).items;
  expect(await admin.verb(`/complaints/${complaint.id}`, 'acknowledge')).toMatchObject({
    patientRef: 'MRN-1',
  });
  const [order] = (await admin.get('/work-orders?q=pump')).items;
  expect(await admin.verb(`/work-orders/${order.id}`, 'start')).toMatchObject({ status: 'inProgress' });
  await admin.post('/documents', { folder: 'Clinical', title: 'Cold chain', reviewDate: '2028-01-01' });
});
