import { dirname, resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import type { ServiceOptions } from '../http/server';

export interface DataOptions {
  data: string;
}

/** An unset shell variable arrives as an empty value, which would mean this folder, or every address. */
export function notEmpty(text: string): string {
  if (text) return text;
  throw new InvalidArgumentError('It is empty.');
}

export const dataOption = (): Option =>
  new Option('--data <folder>', 'where photos are kept, and records unless DATABASE_URL is set')
    .argParser(notEmpty)
    .default('./hqms-data');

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
