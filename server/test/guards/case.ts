import type { Route } from '../../src/records/route';
import { form, photo, type Client, type Reply } from '../support';
import type { Cast, Who } from './cast';

export interface Request {
  id?: string;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
  file?: Uint8Array | string;
  /** Stands in for the caller, when the request would end their sign-in. */
  client?: Client;
}

/** Makes a record of the ward that belongs to `owner`, where its kind has an owner. */
export type Maker = (h: Cast, owner: Client) => Promise<Reply['body']>;

/** A valid request, on records made for it, and who may send it. Anyone else is refused. */
export interface Case {
  when?: string;
  may: readonly Who[];
  /** The records are the caller's own. Otherwise they are the bystander's. */
  own?: boolean;
  prepare: (h: Cast, owner: Client) => Request | Promise<Request>;
}

/** By method and path, as the server lists them. */
export type Cases = Record<string, Case | Case[]>;

type Body = Record<string, unknown>;
type Prepare = Case['prepare'];

export const keyOf = ({ method, path }: Route) => `${method} ${path}`;

export const by = (may: readonly Who[], prepare: Prepare = () => ({}), when?: string): Case => ({
  may,
  prepare,
  when,
});

export const ifOwn = (may: readonly Who[], prepare: Prepare, when = 'their own'): Case => ({
  ...by(may, prepare, when),
  own: true,
});

/** A read of, or a delete of, a new record. */
export const at =
  (make: Maker): Prepare =>
  async (h, owner) => ({ id: (await make(h, owner)).id });

/** A change to a new record, under its version. */
export const on =
  (make: Maker, body: Body | ((h: Cast) => Body) = {}): Prepare =>
  async (h, owner) => {
    const { id, version } = await make(h, owner);
    return { id, body: { version, ...(typeof body === 'function' ? body(h) : body) } };
  };

export const withBody =
  (body: (h: Cast, owner: Client) => Body | Promise<Body>): Prepare =>
  async (h, owner) => ({ body: await body(h, owner) });

/** The record that `make` gives, once `who` has sent `verb`. */
export const after =
  (make: Maker, who: Who | 'owner', path: string, verb: string, body?: Body): Maker =>
  async (h, owner) => {
    const { id, version } = await make(h, owner);
    return (who === 'owner' ? owner : h[who]).post(`${path}/${id}/${verb}`, { version, ...body });
  };

export const listOf = (path: string, may: readonly Who[]): Cases => ({
  [`GET ${path}`]: by(may),
  [`GET ${path}/count`]: by(may),
});

export const SMALL_PHOTO = await photo('jpeg', '#336699', 16, 16);

export const attach = (client: Client, ownerType: string, ownerId: string) =>
  client.post('/attachments', form({ ownerType, ownerId }, SMALL_PHOTO));

let last = 0;

export const unique = (name: string) => `${name}-${(last += 1)}`;

export function send(client: Client, { method, path }: Route, request: Request, headers = {}) {
  const { id = '', query, body, file } = request;
  const url = path.replace(':id', () => id) + (query ? `?${new URLSearchParams(query)}` : '');
  const content = file === undefined ? body : form((body ?? {}) as Record<string, string>, file);
  return (request.client ?? client).send(method, url, content, headers);
}
