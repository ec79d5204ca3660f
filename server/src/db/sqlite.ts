import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type DialectAdapter,
  type Driver,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_TIMEOUT_MS = 30_000;

/** Takes the write lock at once, so that a second writer waits instead of failing half way. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll back a change of schema, which keeps a failed migration from staying half applied. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** The driver's own row objects take twice as long to make as its arrays do, and are slower to read. */
function readingArrays(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  function rowOf(values: unknown[]): object {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(rowOf),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield rowOf(values);
    },
  };
}

function connect(file: string): SqliteDatabase {
  const database = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 400,
    memoMethod(sql) {
      // The others know their columns by name.
      if (/^\s*(alter|drop)\b/i.test(sql)) statements.clear();
      const statement = database.prepare<unknown[], unknown[]>(sql);
      return statement.reader ? readingArrays(statement) : statement;
    },
  });
  return { prepare: (sql) => statements.memo(sql), close: () => database.close() };
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: connect(file) };
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new ImmediateDriver(config);
    }
    override createAdapter(): DialectAdapter {
      return new TransactionalAdapter();
    }
  })(config);
}
