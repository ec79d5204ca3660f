import * as yup from 'yup';
import { Refusal, refuseField, type FieldProblems, type Problem } from '../errors';

const MOST_PROBLEMS = 50;
const LONGEST_PATH = 200;

function problemIn(error: yup.ValidationError): Problem {
  const [message] = error.errors as unknown[];
  if (typeof message === 'object') return message as Problem;
  return { code: error.type === 'typeError' ? 'wrongType' : 'required' };
}

/**
 * Finds unknown keys and overlong lists, at any depth. This runs before yup, which would otherwise
 * check every element of a list that is refused for its length anyway.
 */
function findMisfits(schema: unknown, value: unknown, path: string, found: [string, Problem][]): void {
  if (typeof value !== 'object' || value === null || found.length >= MOST_PROBLEMS) return;
  if (schema instanceof yup.ArraySchema && Array.isArray(value)) {
    const max = (schema.meta() as { maxItems: number }).maxItems;
    if (value.length > max) found.push([path, { code: 'tooMany', params: { max } }]);
    else value.forEach((item, index) => findMisfits(schema.innerType, item, `${path}[${index}]`, found));
  } else if (schema instanceof yup.ObjectSchema && !Array.isArray(value)) {
    const fields = schema.fields as Record<string, unknown>;
    for (const [key, item] of Object.entries(value)) {
      const itemPath = path ? `${path}.${key}` : key;
      if (Object.hasOwn(fields, key)) findMisfits(fields[key], item, itemPath, found);
      else if (found.length < MOST_PROBLEMS)
        found.push([itemPath.slice(0, LONGEST_PATH), { code: 'unknownField' }]);
    }
  } else if (schema instanceof yup.Schema) {
    found.push([path || 'body', { code: 'wrongType' }]);
  }
}

/** What is wrong with `value`, by field. Nothing is coerced: `12345` is not a title. */
export function problemsOf(schema: yup.AnySchema, value: unknown): FieldProblems {
  const found: [string, Problem][] = [];
  findMisfits(schema, value, '', found);
  try {
    if (found.length === 0)
      schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    // Reversed, so that a field keeps its first problem.
    for (const inner of error.inner.slice(0, MOST_PROBLEMS).reverse()) {
      found.push([inner.path || 'body', problemIn(inner)]);
    }
  }
  return Object.fromEntries(found);
}

/** `value` as the schema's type, or a refusal that names each wrong field. */
export function parse<S extends yup.AnySchema>(schema: S, value: unknown): yup.InferType<S> {
  const problems = problemsOf(schema, value);
  if (Object.keys(problems).length > 0) throw new Refusal('invalid', { problems });
  return value;
}

/** Refuses the first of `values` that an earlier one repeats. */
export function requireDistinct(values: readonly string[], pathAt: (index: number) => string): void {
  const seen = new Set<string>();
  values.forEach((value, index) => {
    if (seen.has(value)) refuseField(pathAt(index), 'repeated');
    seen.add(value);
  });
}

/** Optional text as it is stored: trimmed, and null when blank. */
export const trimmedOrNull = (value: string | null | undefined): string | null => value?.trim() || null;
