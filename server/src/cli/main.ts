#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { constants } from 'node:os';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import type { ServiceOptions } from '../http/server';
import type { Services } from '../records/context';
import { explain } from './explain';
import { dataOption, notEmpty, serviceOptions, wholeNumber, type DataOptions } from './options';
import type { ServeOptions } from './serve';

const SETTINGS = `
Settings, from the environment:
  DATABASE_URL              keep records in PostgreSQL: postgres://user:password@host/database
  HQMS_REQUESTS_PER_MINUTE  requests that one user may make to one server (default: 6000)
  HQMS_ALLOWED_ORIGINS      other origins whose pages may call the API, separated by commas`;

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')) as {
  version: string;
};

const storageOf = (options: DataOptions): ServiceOptions =>
  serviceOptions(options, fileURLToPath(import.meta.url));

async function withServices(options: DataOptions, use: (services: Services) => Promise<void>): Promise<void> {
  const { closeServices, openServices } = await import('../http/server');
  const services = await openServices(storageOf(options));
  await use(services).finally(() => closeServices(services));
}

const program = new Command('hqms')
  .description('Healthcare Quality Management Software')
  .version(version)
  .showHelpAfterError('Add --help to see what the command takes.')
  .addHelpText('after', SETTINGS);

program
  .command('serve')
  .description('serve the API and the web app')
  .option('--port <number>', 'the port to listen on', wholeNumber(0, 65_535), 8080)
  .option('--host <address>', 'the address to listen on', notEmpty, '127.0.0.1')
  .addOption(dataOption())
  .option('--tls-cert <file>', 'a certificate chain, in PEM')
  .option('--tls-key <file>', 'its private key, in PEM')
  .option('--allow-plain-http', 'listen beyond this machine without TLS, as behind a proxy')
  .addHelpText('after', SETTINGS)
  .action(async (options: DataOptions & ServeOptions) => {
    const { serve } = await import('./serve');
    await serve(storageOf(options), options);
  });

program
  .command('demo')
  .description('fill an empty folder with an invented hospital, and print a sign-in for each role')
  .addOption(dataOption())
  .option('--audits <number>', 'how many audits to make', wholeNumber(1, 100_000))
  .action(async (options: DataOptions & { audits?: number }) => {
    const { makeDemo } = await import('./demo/demo');
    await withServices(options, (services) => makeDemo(services, options.audits));
  });

program
  .command('backup')
  .description('write the records and photos to one file, while the server runs or not')
  .argument('<file>', 'the file to write, which must not exist yet')
  .addOption(dataOption())
  .action(async (file: string, options: DataOptions) => {
    const { backup } = await import('./backup/backup');
    // Only an orderly exit removes the unfinished file.
    for (const signal of ['SIGINT', 'SIGTERM'] as const)
      process.on(signal, () => process.exit(128 + constants.signals[signal]));
    await backup(storageOf(options), resolve(file), version);
  });

program
  .command('restore')
  .description('fill an empty folder or database from a backup of either engine')
  .argument('<file>', 'a file that the backup command wrote')
  .addOption(dataOption())
  .action(async (file: string, options: DataOptions) => {
    const { restore } = await import('./backup/restore');
    await restore(storageOf(options), file);
  });

program
  .command('reset-access')
  .description('print a one-time code for someone who is locked out')
  .argument('<identity>', 'their sign-in identity')
  .addOption(dataOption())
  .action(async (identity: string, options: DataOptions) => {
    const { resetAccess } = await import('./resetAccess');
    const { requireOrganisation } = await import('./existingData');
    await requireOrganisation(storageOf(options));
    await withServices(options, (services) => resetAccess(services, identity));
  });

// The database holds patients' words, whatever the permissions of the folder that it is put in.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`hqms: ${explain(error)}`);
  process.exit(1);
}
