export interface Reply {
  status: number;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  headers: Headers;
}

type HeaderValues = Record<string, string>;

/** One user's connection to the API. `send` returns any reply; the other methods throw on a refusal. */
export class Client {
  id = '';
  identity = '';
  accessToken = '';
  refreshToken = '';

  constructor(
    private readonly server: { url: string },
    /** Called once on a 401, for tests that move the clock past a sign-in's life. */
    private readonly renew?: (client: Client) => Promise<void>,
  ) {}

  async send(method: string, path: string, body?: unknown, headers: HeaderValues = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const request = () =>
      fetch(this.server.url + path, {
        method,
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        headers: {
          ...(isJson && { 'content-type': 'application/json' }),
          ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
          ...headers,
        },
      });
    let response = await request();
    if (response.status === 401 && this.renew) {
      await this.renew(this);
      response = await request();
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gotJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  async must(method: string, path: string, body?: unknown, headers?: HeaderValues) {
    const reply = await this.send(method, path, body, headers);
    if (reply.status >= 400)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  get = (path: string) => this.must('GET', path);
  post = (path: string, body?: unknown, headers?: HeaderValues) => this.must('POST', path, body, headers);
  patch = (path: string, body: unknown, headers?: HeaderValues) => this.must('PATCH', path, body, headers);
  delete = (path: string) => this.must('DELETE', path);

  /** Sends a verb with the record's current version. */
  async verb(path: string, verb: string, body: object = {}) {
    return this.post(`${path}/${verb}`, { version: (await this.get(path)).version, ...body });
  }
}

export function form(fields: Record<string, string>, file: Uint8Array | string, filename = 'file') {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  data.append('file', new Blob([file]), filename);
  return data;
}
