import Database from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { disk } from './disk';

const sqlite = new Database(':memory:');

// The calls of expo-sqlite that the disk makes, on Node's SQLite.
vi.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync: async (sql: string) => sqlite.exec(sql),
    getAllAsync: async (sql: string, values: unknown) => sqlite.prepare(sql).all(values),
    runAsync: async (sql: string, values: unknown) => sqlite.prepare(sql).run(values),
    async withTransactionAsync(task: () => Promise<void>) {
      sqlite.exec('BEGIN');
      await task().catch((error) => {
        if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
        throw error;
      });
      sqlite.exec('COMMIT');
    },
  }),
}));

test('rows come back as they were written, by prefix', async () => {
  const text = JSON.stringify({ note: 'Pédiatrie "Nord" \\ 💊 \u0000 \ud800' });
  await disk.write([
    ['a/1', text],
    ['a/2', '12'],
    ['a/3', '{}'],
    ['ab/1', '{}'],
  ]);
  await disk.write([['a/3', null]]);
  expect(await disk.read('a/')).toEqual([
    ['a/1', text],
    ['a/2', '12'],
  ]);

  await disk.erase('a/');
  expect(await disk.read('a')).toEqual([['ab/1', '{}']]);
});

test('a write that does not fit changes nothing', async () => {
  await disk.write([['b/1', '1']]);
  sqlite.pragma('max_page_count = 10');
  await expect(
    disk.write([
      ['b/1', null],
      ['b/2', 'x'.repeat(100_000)],
    ]),
  ).rejects.toThrow('full');
  expect(await disk.read('b/')).toEqual([['b/1', '1']]);
});
