import fc from 'fast-check';

/** `HQMS_HOSTILE_RUNS=2000` makes a long run. */
export const RUNS = Number(process.env.HQMS_HOSTILE_RUNS ?? 20);

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const UNKNOWN_ID = 'f47ac10b-58cc-4372-a567-0e02b2c3d479';

export const ODD_TEXT = [
  ...['', ' ', '\u0000', '\ud800', '\r\nSet-Cookie: a=b', '\u202e\u200b', '\u0301\u0301\u0301', 'İßǅ'],
  ...["'; drop table audits; --", '$1 ? :id', '%_!\\', '{{max}}', '=1+1', '<script>', '../../..', '/ / /'],
  ...['__proto__', 'constructor', 'null', '-1', '1e309', '9'.repeat(30), '2025-02-30', NIL_ID],
  // One character that folds to eighteen.
  'ﷺ'.repeat(120),
  ...[120, 200, 10_000].map((length) => '🧪'.repeat(length)),
  'x'.repeat(10_001),
];

const WRONG_TYPES = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, 'text'],
  ...[[], [null], [[]], Array(6_000).fill(0), {}, { toString: 1 }, { length: 1e9 }],
];

export interface Described {
  type: string;
  oneOf: unknown[];
  optional: boolean;
  meta?: { format?: string; minimum?: number; maximum?: number };
  fields?: Record<string, Described>;
  innerType?: Described;
}

/** Values of the right kind, at its edges. They pass validation and so reach the rules and the database. */
function fitting({ type, oneOf, meta, fields, innerType }: Described, ids: string[]): fc.Arbitrary<unknown> {
  if (oneOf.length > 0) return fc.constantFrom(...oneOf);
  if (innerType) return fc.array(fitting(innerType, ids), { maxLength: 3 });
  if (fields) {
    const names = Object.keys(fields);
    return fc.record(Object.fromEntries(names.map((name) => [name, fitting(fields[name], ids)])), {
      requiredKeys: names.filter((name) => !fields[name].optional),
    });
  }
  if (type === 'boolean') return fc.boolean();
  if (type === 'number') return fc.constantFrom(1, 2, meta?.minimum, meta?.maximum);
  if (meta?.format === 'uuid') return fc.constantFrom(...ids, ids[0].toUpperCase(), NIL_ID, UNKNOWN_ID);
  if (meta?.format === 'date') return fc.constantFrom('1900-01-01', '2024-02-29', '2999-12-31');
  if (meta?.format === 'date-time')
    return fc.constantFrom(
      '1900-01-01T00:00+14:00',
      '2024-02-29T23:59:59.999999999Z',
      '2999-12-31T23:59-14:59',
    );
  return fc.oneof(fc.constantFrom(...ODD_TEXT), fc.string({ unit: 'binary', minLength: 3 }));
}

export interface Damage {
  path: (string | number)[];
  value: unknown;
}

/** One place in what the schema describes, at any depth, and an odd value to put there. */
export function damageTo(schema: Described, ids: string[], path: Damage['path'] = []): fc.Arbitrary<Damage> {
  const inner = schema.innerType ? [[0, schema.innerType] as const] : Object.entries(schema.fields ?? {});
  const value = fc.oneof(
    { weight: 3, arbitrary: fitting(schema, ids) },
    { weight: 1, arbitrary: fc.constantFrom(...WRONG_TYPES) },
    { weight: 1, arbitrary: fc.constantFrom(...ODD_TEXT) },
  );
  return fc.oneof(
    value.map((one) => ({ path, value: one })),
    ...inner.map(([key, field]) => damageTo(field, ids, [...path, key])),
  );
}

export function damaged(whole: unknown, { path: [key, ...path], value }: Damage): unknown {
  if (key === undefined) return value;
  const copy = Object.assign(typeof key === 'number' ? [] : {}, whole);
  return Object.assign(copy, { [key]: damaged(copy[key], { path, value }) });
}

/** As a query string or a form carries them. */
export const asText = (values: unknown) =>
  Object.fromEntries(
    Object.entries(Object.getPrototypeOf(values ?? 0) === Object.prototype ? (values as object) : {})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [
        name,
        (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 400),
      ]),
  );

/** A file with some bytes overwritten, and perhaps cut short. */
export const damagedCopy = (whole: Buffer) =>
  fc
    .record({
      hits: fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { maxLength: 4 }),
      length: fc.option(fc.nat(whole.length), { nil: undefined, freq: 2 }),
    })
    .map(({ hits, length }) => {
      const bytes = Buffer.from(whole);
      for (const [at, byte] of hits) bytes[at] = byte;
      return bytes.subarray(0, length);
    });
