import type { Readable } from 'node:stream';
import { Refusal, requireAllowed } from '@hqms/domain/errors';
import type { Id, Membership } from '@hqms/domain/records';
import { field, parse } from '@hqms/domain/validation';
import type { FastifyRequest } from 'fastify';
import type { AnyObjectSchema, AnySchema, InferType } from 'yup';
import { readingFor, type Caller, type Reading, type Services } from './context';
import type { Job } from './jobs';

export interface Call {
  services: Services;
  request: FastifyRequest;
  /** Null only on a public route. */
  caller: Caller | null;
}

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Members only, when left out. `account` also lets in someone without a membership. */
  access?: 'public' | 'account';
  /** 200 when left out. */
  status?: number;
  query?: AnyObjectSchema;
  body?: AnyObjectSchema;
  /** The body is a multipart form: the fields of `body`, then `file`. */
  upload?: boolean;
  /** Resolves with the reply: JSON, or a `FileReply`. */
  handle: (call: Call) => Promise<unknown>;
}

/** What one area adds to the server. */
export interface Area {
  routes: Route[];
  jobs?: Job<never, unknown>[];
  /** Run at start-up and then hourly, on every server, so each must be safe to repeat and to race. */
  tasks?: ((services: Services) => Promise<unknown>)[];
}

export class FileReply {
  constructor(
    readonly type: string,
    readonly content: string | Uint8Array | Readable,
    /** Makes it a download. */
    readonly filename?: string,
  ) {}
}

export function callerOf({ caller }: Call): Caller {
  if (!caller) throw new Refusal('signInRequired');
  return caller;
}

export function memberOf(call: Call): Pick<Reading, 'actor' | 'organisation'> {
  const { membership, organisation } = callerOf(call);
  if (!membership || !organisation) throw new Refusal('noMembership');
  return { actor: membership, organisation };
}

export function readingOf(call: Call): Reading {
  const { actor, organisation } = memberOf(call);
  return readingFor(call.services, actor, organisation);
}

/** The `:id` of the path. One that is no id names no record. */
export function idOf({ request }: Call): Id {
  const { id } = request.params as { id?: string };
  if (!field.isId(id)) throw new Refusal('notFound');
  return id;
}

function fromQueryText(schema: AnySchema | undefined, text: unknown): unknown {
  if (schema?.type === 'boolean' && (text === 'true' || text === 'false')) return text === 'true';
  return schema?.type === 'number' && typeof text === 'string' && /^\d+$/.test(text) ? Number(text) : text;
}

/** Checking a schema's absent fields takes as long as checking given ones, and the answer is always the same. */
const passedWhenEmpty = new WeakSet<AnyObjectSchema>();

/** An empty value, as in `?status=&departmentId=`, is no filter. */
export function queryOf<S extends AnyObjectSchema>({ request }: Call, schema: S): InferType<S> {
  const fields = schema.fields as Record<string, AnySchema>;
  const given = Object.entries(request.query as object).filter(([, text]) => text !== '');
  const query = Object.fromEntries(given.map(([name, text]) => [name, fromQueryText(fields[name], text)]));
  if (given.length > 0) return parse(schema, query);
  if (!passedWhenEmpty.has(schema)) parse(schema, query);
  passedWhenEmpty.add(schema);
  return query;
}

export const bodyOf = <S extends AnyObjectSchema>({ request }: Call, schema: S): InferType<S> =>
  parse(schema, request.body ?? {});

export const NO_FIELDS = field.shape({});

interface ReadRoute<Query extends AnyObjectSchema> {
  path: string;
  summary: string;
  allowed?: (actor: Membership) => boolean;
  query?: Query;
  /** `id` is the path's `:id`, where it has one. */
  read: (reading: Reading, input: { id: Id; query: InferType<Query> }) => Promise<unknown>;
}

export function readRoute<Query extends AnyObjectSchema = typeof NO_FIELDS>(route: ReadRoute<Query>): Route {
  const { path, summary, allowed, query, read } = route;
  const hasId = path.includes(':id');
  return {
    method: 'GET',
    path,
    summary,
    query,
    handle: (call) => {
      const reading = readingOf(call);
      requireAllowed(allowed?.(reading.actor) ?? true);
      return read(reading, { id: hasId ? idOf(call) : '', query: queryOf(call, query ?? NO_FIELDS) });
    },
  };
}
