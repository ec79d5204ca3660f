import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import { isPostgres } from './engines';
import type { Db } from './open';

export type Prepared<Values extends unknown[], Row> = (
  db: Db,
  ...values: Values
) => Promise<QueryResult<Row>>;

/** PostgreSQL keeps a named statement for the life of a connection, so there is a limit to them. */
const MOST_NAMES = 500;

const names = new Map<string, string>();

/** The name under which PostgreSQL keeps this statement's plan, if it should. */
export const nameOfStatement = (sql: string): string | undefined => names.get(sql);

export function keepPlan(sql: string): void {
  if (names.size < MOST_NAMES && !names.has(sql)) names.set(sql, `s${names.size}`);
}

/** No real value can be taken for one, since text with NUL is never stored. */
const standIns = (count: number): string[] => Array.from({ length: count }, (_, index) => `\0${index}`);

/**
 * A query that is built, compiled and planned once, which otherwise costs more than running it.
 * `build` is called with stand-ins, so it may place its values but not look at them. It is for queries
 * whose best plan is the same for any value: a list's filter is not one.
 */
export function prepared<Values extends unknown[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
): Prepared<Values, Row> {
  const byEngine = new Map<boolean, { query: CompiledQuery<Row>; places: number[] }>();
  return (db, ...values) => {
    const postgres = isPostgres(db);
    let known = byEngine.get(postgres);
    if (!known) {
      const marks: unknown[] = standIns(values.length);
      const query = build(db, ...(marks as Values)).compile();
      byEngine.set(postgres, (known = { query, places: query.parameters.map((one) => marks.indexOf(one)) }));
      keepPlan(query.sql);
    }
    const { query, places } = known;
    const parameters = places.map((place, index) => (place < 0 ? query.parameters[index] : values[place]));
    return db.executeQuery<Row>({ ...query, parameters });
  };
}
