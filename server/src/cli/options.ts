import { dirname, resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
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
  return {
    dataFolder: resolve(data),
    databaseUrl: process.env.DATABASE_URL || undefined,
    distFolder: dirname(commandFile),
  };
}
