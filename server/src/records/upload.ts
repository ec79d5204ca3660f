import type {} from '@fastify/multipart';
import { Refusal, refuseField } from '@hqms/domain/errors';
import { MEGABYTE } from '@hqms/domain/records';
import { parse } from '@hqms/domain/validation';
import type { AnyObjectSchema, InferType } from 'yup';
import type { Call } from './route';

export interface Upload<Fields> {
  fields: Fields;
  file: Buffer;
  filename: string;
}

const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 10_000, parts: 11 };

/** Reads a multipart form of text fields and one `file`. */
export async function uploadOf<S extends AnyObjectSchema>(
  { request }: Call,
  schema: S,
  maxBytes: number,
): Promise<Upload<InferType<S>>> {
  if (!request.isMultipart()) throw new Refusal('unsupportedType');
  const tooLarge = (): Refusal => new Refusal('tooLarge', { params: { limit: `${maxBytes / MEGABYTE} MB` } });
  if (Number(request.headers['content-length']) > maxBytes + MEGABYTE) throw tooLarge();

  const fields: [string, unknown][] = [];
  let found: Omit<Upload<never>, 'fields'> | undefined;
  try {
    for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize: maxBytes } })) {
      if (part.type === 'field') fields.push([part.fieldname, part.value]);
      else found = { file: await part.toBuffer(), filename: part.filename ?? '' };
    }
  } catch (error) {
    throw (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE'
      ? tooLarge()
      : new Refusal('unreadable');
  }
  return { fields: parse(schema, Object.fromEntries(fields)), ...(found ?? refuseField('file', 'required')) };
}
