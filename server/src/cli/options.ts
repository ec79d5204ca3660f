import { statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import type { Storage } from '../db/open';
import type { ServiceOptions } from '../http/server';

export interface DataOptions {
  data: string;
}

export const dataOption = (): Option =>
  new Option('--data <folder>', 'where photos are kept, and records unless DATABASE_URL is set').default(
    './hqms-data',
  );

export const wholeNumber =
  (min: number, max: number) =>
  (text: string): number => {
    if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  };

export function serviceOptions({ data }: DataOptions, commandFile: string): ServiceOptions {
  const databaseUrl = process.env.DATABASE_URL || undefined;
  // The address is never repeated, since it may hold a password.
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl))
    throw new Error('DATABASE_URL must have the form postgres://user:password@host/database.');
  return {
    dataFolder: resolve(data),
    databaseUrl,
    distFolder: dirname(commandFile),
    onUpgrade: () => console.error('Upgrading the data to this release. A large record takes a while.'),
  };
}

export const NO_ORGANISATION = 'There is no organisation here. Check --data and DATABASE_URL.';

/** Keeps a mistyped `--data` from making an empty database. */
export function requireDatabase({ dataFolder, databaseUrl }: Storage): void {
  if (!databaseUrl && !statSync(join(dataFolder, 'hqms.sqlite'), { throwIfNoEntry: false }))
    throw new Error(NO_ORGANISATION);
}
