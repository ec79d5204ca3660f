import { ROUTES } from '../../src/http/routes';
import type { Route } from '../../src/records/route';
import type { Client, Reply } from '../support';
import { pdfText } from '../support/surveyor';
import { send, type Request } from './case';
import type { Cast } from './cast';

/** The paths of the lists of records, each of which has a count. */
export const LISTS = ROUTES.filter(({ path }) => path.endsWith('/count')).map(({ path }) =>
  path.slice(0, -6),
);

export async function wholeList(client: Client, path: string) {
  const records = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}?limit=500&cursor=${cursor}`);
    records.push(...page.items);
    cursor = page.nextCursor;
  }
  return records;
}

/** The ids of all records, by the first part of the paths that take them. */
async function idsByPath({ admin, server }: Cast) {
  const ids: Record<string, string[]> = {};
  for (const path of LISTS) ids[path] = (await wholeList(admin, path)).map(({ id }) => id);
  const photos = await server.services.db.selectFrom('attachments').select('id').execute();
  ids['/attachments'] = photos.map(({ id }) => id);
  return { ...ids, '/history': [...new Set(Object.values(ids).flat())] };
}

function queriesFor(h: Cast, { query }: Route): Record<string, string>[] {
  const fields = query?.fields ?? {};
  const base = {
    ...('limit' in fields && { limit: '500' }),
    ...('standardId' in fields && !fields.standardId.describe().optional && { standardId: h.standard.id }),
  };
  return 'format' in fields ? [base, { ...base, format: 'csv' }] : [base];
}

/** A request for every GET route, on every record that it takes and in every format. */
export async function everyRead(h: Cast) {
  const ids: Record<string, string[]> = await idsByPath(h);
  return ROUTES.filter(({ method }) => method === 'GET').flatMap((route) => {
    const targets = route.path.includes(':id') ? ids[`/${route.path.split('/')[1]}`] : [''];
    if (!targets?.length) throw new Error(`There is no record to read at ${route.path}`);
    return targets.flatMap((id) => queriesFor(h, route).map((query) => ({ route, request: { id, query } })));
  });
}

/** All that a reply says, whatever its format. */
export async function wordsOf({ body, headers }: Reply) {
  const type = headers.get('content-type') ?? '';
  const text = type.includes('pdf')
    ? await pdfText(body)
    : type.includes('json')
      ? JSON.stringify(body)
      : body;
  return `${JSON.stringify([...headers])} ${text}`;
}

export const hear = async (client: Client, route: Route, request: Request, headers?: object) =>
  wordsOf(await send(client, route, request, headers));
