import { validate as isUuid } from 'uuid';
import * as yup from 'yup';
import { isDay, isInstant } from '../calendar';
import type { ErrorCode, Problem, ProblemParams } from '../errors';
import { LIMITS } from '../records';

/** A yup message that carries a code, so that each side words it in its own language. */
export const problem =
  (code: ErrorCode, params?: ProblemParams): (() => Problem) =>
  () => ({ code, params });

/** NUL, which PostgreSQL refuses, and half of a surrogate pair, which UTF-8 cannot hold. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

export const isStorable = (value: string): boolean => !UNSTORABLE.test(value);

/** Counts code points, looking no further than the limit. */
export function fitsIn(value: string, max: number): boolean {
  return value.length <= max || (value.length <= 2 * max && Array.from(value).length <= max);
}

/** A string that passes `check` whenever it is given. */
export function checkedString(
  code: ErrorCode,
  check: (value: string) => boolean,
  params?: ProblemParams,
): yup.StringSchema {
  return yup.string().test(code, problem(code, params), (value) => value == null || check(value));
}

const storable = (schema: yup.StringSchema): yup.StringSchema =>
  schema.test('badCharacters', problem('badCharacters'), (value) => value == null || isStorable(value));

// Each field below is optional. Add `.defined()` to require it and `.nullable()` to let it be cleared.

/** Free text, which may be empty. */
export const text = (max: number = LIMITS.text): yup.StringSchema =>
  storable(checkedString('textTooLong', (value) => fitsIn(value, max), { max })).meta({ maxLength: max });

/** Text that may not be blank. */
export const filledText = (max: number = LIMITS.text): yup.StringSchema =>
  text(max).test('filled', problem('required'), (value) => value == null || value.trim() !== '');

/** A name or code: as long as a title at most, but one character will do. */
export const name = (): yup.StringSchema => filledText(LIMITS.titleMax);

export function title(): yup.StringSchema {
  const { titleMin: min, titleMax: max } = LIMITS;
  const fits = (value: string): boolean => fitsIn(value.trim(), max) && !fitsIn(value.trim(), min - 1);
  return storable(checkedString('titleLength', fits, { min, max })).meta({ minLength: min, maxLength: max });
}

export const isId = (value: unknown): value is string => isUuid(value);

export const id = (): yup.StringSchema => checkedString('notAnId', isId).meta({ format: 'uuid' });

export const day = (): yup.StringSchema => checkedString('notADay', isDay).meta({ format: 'date' });

export const instant = (): yup.StringSchema =>
  checkedString('notAnInstant', isInstant).meta({ format: 'date-time' });

export const choice = <T extends string>(options: readonly T[]): yup.StringSchema<T | undefined> =>
  yup.string<T>().oneOf(options, problem('notAnOption'));

export const flag = (): yup.BooleanSchema => yup.boolean();

export function whole(min: number, max: number): yup.NumberSchema {
  const fits = (value: number | null | undefined): boolean =>
    value == null || (Number.isInteger(value) && value >= min && value <= max);
  return yup
    .number()
    .test('outOfRange', problem('outOfRange', { min, max }), fits)
    .meta({ type: 'integer', minimum: min, maximum: max });
}

export const version = (): yup.NumberSchema<number> => whole(1, 2_147_483_647).defined();

export function list<T>(
  item: yup.ISchema<T>,
  max: number,
  min = 0,
): yup.ArraySchema<T[] | undefined, yup.AnyObject> {
  return yup
    .array<yup.AnyObject, T>(item)
    .min(min, problem('tooFew', { min }))
    .max(max, problem('tooMany', { max }))
    .meta({ minItems: min, maxItems: max });
}

export type Shape<Fields extends yup.ObjectShape> = ReturnType<typeof yup.object<yup.AnyObject, Fields>>;

/** An object with these fields and no others. */
export const shape = <Fields extends yup.ObjectShape>(fields: Fields): Shape<Fields> => yup.object(fields);

/** The body of a change of state that needs nothing else. */
export const versionOnly = shape({ version: version() });

export const versionAndReason = shape({ version: version(), reason: filledText().defined() });
