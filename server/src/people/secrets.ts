import { randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { sha256 } from '../files/digest';

/** No 0, 1, I, L, O or U, since people read these out and type them. */
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Four groups of four: 78 bits. */
export function newCode(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

export const hashCode = (code: string): string => sha256(code.replace(/[\s-]/g, '').toUpperCase());

/** Argon2id, at the library's default cost of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long without a stored hash as with one, so that timing does not tell which identities exist. */
export async function isPassword(password: string, stored: string | null | undefined): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
