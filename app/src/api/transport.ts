import axios from 'axios';
import type { FilePart } from '../device/contracts';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface HttpRequest {
  method: Method;
  path: string;
  query?: object;
  /** With `file`, the form's other fields. */
  body?: object;
  file?: FilePart;
  headers?: Record<string, string>;
  binary?: boolean;
}

export interface HttpReply {
  status: number;
  /** Parsed JSON, the bytes of a successful `binary` request, or undefined for anything else. */
  body: unknown;
}

/** Resolves with whatever answered, and rejects when nothing did. */
export type Transport = (server: string, request: HttpRequest) => Promise<HttpReply>;

const TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 180_000;

function formOf(fields: object, file: FilePart): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.append(name, String(value));
  form.append('file', file as Blob);
  return form;
}

// axios sends through XMLHttpRequest on a device, which takes the `{uri}` parts that Expo's fetch refuses.
export const httpTransport: Transport = async (
  server,
  { method, path, query, body, file, headers, binary },
) => {
  const reply = await axios.request<ArrayBuffer>({
    baseURL: server,
    url: path,
    method,
    params: query,
    data: file ? formOf(body ?? {}, file) : body,
    headers,
    responseType: binary ? 'arraybuffer' : 'json',
    timeout: file || binary ? FILE_TIMEOUT_MS : TIMEOUT_MS,
    validateStatus: null,
    // Otherwise each request reads the page's cookies, which blocks the page. We use none.
    withXSRFToken: false,
  });
  const { status, data } = reply;
  const type = String(reply.headers['content-type']);
  if (type.includes('json'))
    return { status, body: binary ? JSON.parse(new TextDecoder().decode(data)) : data };
  return {
    status,
    body: binary && status === 200 && !type.includes('html') ? new Uint8Array(data) : undefined,
  };
};
