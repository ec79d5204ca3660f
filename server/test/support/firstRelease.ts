import { readFileSync } from 'node:fs';
import { insertLines, finishFilling, startFilling, tablesAfter } from '../../src/cli/backup/tables';
import { STEP_NAMES, takeSteps } from '../../src/db/migrate';
import type { Db } from '../../src/db/open';
import { PhotoFolder } from '../../src/files/photoFolder';

/** Rows and a photo just as the first release stored them, for the people of `startHospital`. Never regenerate them. */
const STORED = readFileSync(new URL('firstRelease.ndjson', import.meta.url), 'utf8')
  .trimEnd()
  .split('\n')
  .map((line) => JSON.parse(line));

export const FIRST_RELEASE = {
  steps: STEP_NAMES.slice(0, 5),
  storedOn: new Date('2027-01-06T10:00:00Z'),
  closedAudit: '/audits/5009e198-2da9-468e-9dcd-9fd3ce7d55ad',
  fingerprint: '97155342dfd60a82cd4c829142f35062722c9c2c2f35b131227b7d194ab0ebe7',
  rowsOf: (table: string) => STORED.filter((one) => one.table === table).map(({ row }) => row),
};

/** Leaves an empty database and folder as the first release would have. */
export async function fillAsFirstRelease(db: Db, dataFolder: string) {
  const tables = await tablesAfter(FIRST_RELEASE.steps);
  await db.transaction().execute(async (transaction) => {
    await takeSteps(transaction, FIRST_RELEASE.steps);
    await transaction.deleteFrom('settings').execute();
    await startFilling(transaction);
    for (const table of tables) {
      const lines = FIRST_RELEASE.rowsOf(table).map((row) => JSON.stringify(row));
      await insertLines(transaction, table, lines);
    }
    await finishFilling(transaction, tables);
  });
  for (const { photo, base64 } of STORED.filter((one) => one.photo)) {
    const bytes = Buffer.from(base64, 'base64');
    await new PhotoFolder(dataFolder).save(photo, bytes, bytes);
  }
}
