import { errorMessages, type ErrorCode } from './catalogue';

export type ProblemParams = Record<string, string | number>;

export interface Problem {
  code: ErrorCode;
  params?: ProblemParams;
}

/** Problems by field path, such as `title` or `clauses[3].ref`. */
export type FieldProblems = Record<string, Problem>;

export interface RefusalDetails {
  params?: ProblemParams;
  problems?: FieldProblems;
  /** Ids of the records in the way. */
  blockers?: string[];
  /** With `versionMismatch`: the record as it now is. */
  current?: object;
}

/** An error as it travels. `fields` is `problems` in English. */
export interface ErrorBody extends Problem, RefusalDetails {
  message: string;
  fields?: Record<string, string>;
}

export function messageOf({ code, params }: Problem): string {
  return errorMessages[code].replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(params?.[name] ?? ''));
}

/** Thrown by a rule that says no. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(messageOf({ code, params: details.params }));
  }

  get body(): ErrorBody {
    const { problems } = this.details;
    const fields =
      problems &&
      Object.fromEntries(Object.entries(problems).map(([path, problem]) => [path, messageOf(problem)]));
    return { code: this.code, message: this.message, ...this.details, ...(fields && { fields }) };
  }
}

export function refuseField(path: string, code: ErrorCode, params?: ProblemParams): never {
  throw new Refusal('invalid', { problems: { [path]: { code, params } } });
}

export function requireAllowed(allowed: boolean): void {
  if (!allowed) throw new Refusal('forbidden');
}

/** Why `rule` says no, or null when it says yes. This is how a disabled control explains itself. */
export function refusalOf(rule: () => unknown): ErrorBody | null {
  try {
    rule();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.body;
    throw error;
  }
}
