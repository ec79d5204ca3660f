import type {
  AnyObjectSchema,
  SchemaDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup';
import type { Route } from '../records/route';

interface JsonSchema {
  properties?: Record<string, object>;
  required?: string[];
}

type Described = SchemaDescription &
  Partial<Pick<SchemaObjectDescription, 'fields'> & Pick<SchemaInnerTypeDescription, 'innerType'>>;

function jsonSchema({ type, nullable, oneOf, meta, fields, innerType }: Described): JsonSchema {
  const { type: ownType = type, ...limits } = (meta ?? {}) as { type?: string };
  const entries = Object.entries((fields ?? {}) as Record<string, Described>);
  return {
    ...{ type: nullable ? [ownType, 'null'] : ownType, ...limits },
    ...(oneOf.length > 0 && { enum: nullable ? [...oneOf, null] : oneOf }),
    ...(innerType && { items: jsonSchema(innerType as Described) }),
    ...(fields && {
      properties: Object.fromEntries(entries.map(([name, one]) => [name, jsonSchema(one)])),
      required: entries.filter(([, one]) => !one.optional).map(([name]) => name),
      additionalProperties: false,
    }),
  };
}

const schemaOf = (schema: AnyObjectSchema): JsonSchema => jsonSchema(schema.describe());

const WRITE_HEADERS = [
  { in: 'header', name: 'Idempotency-Key', schema: { type: 'string', format: 'uuid' } },
  { in: 'header', name: 'Occurred-At', schema: { type: 'string', format: 'date-time' } },
];

const ERROR = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
    blockers: { type: 'array', items: { type: 'string', format: 'uuid' } },
    current: { type: 'object' },
  },
};

function requestBody(body: AnyObjectSchema, upload = false): object {
  const schema = schemaOf(body);
  if (!upload) return { required: true, content: { 'application/json': { schema } } };
  const properties = { ...schema.properties, file: { type: 'string', format: 'binary' } };
  const form = { ...schema, properties, required: [...(schema.required ?? []), 'file'] };
  return { required: true, content: { 'multipart/form-data': { schema: form } } };
}

function operation({ method, path, summary, access, status = 200, query, body, upload }: Route): object {
  const { properties = {}, required = [] } = query ? schemaOf(query) : {};
  return {
    summary,
    tags: [path.split('/')[1]],
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...Array.from(path.matchAll(/:(\w+)/g), ([, name]) => ({
        in: 'path',
        name,
        required: true,
        schema: { type: 'string' },
      })),
      ...Object.entries(properties).map(([name, schema]) => ({
        in: 'query',
        name,
        required: required.includes(name),
        schema,
      })),
      ...(method === 'GET' || access ? [] : WRITE_HEADERS),
    ],
    ...(body && { requestBody: requestBody(body, upload) }),
    responses: { [status]: { description: 'Success' }, default: { $ref: '#/components/responses/Error' } },
  };
}

/** Built from the routes and the schemas that check their input, so it cannot drift from them. */
export function openApiDocument(routes: readonly Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Healthcare Quality Management Software', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'A refusal or a fault', content: { 'application/json': { schema: ERROR } } },
      },
    },
  };
}
