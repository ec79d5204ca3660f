#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { closeServices, openServices, type ServiceOptions } from '../http/server';
import type { Services } from '../records/context';
import { explain } from './explain';
import { dataOption, serviceOptions, wholeNumber, type DataOptions } from './options';
import { resetAccess } from './resetAccess';
import { serve, type ServeOptions } from './serve';

const storageOf = (options: DataOptions): ServiceOptions =>
  serviceOptions(options, fileURLToPath(import.meta.url));

async function withServices(options: DataOptions, use: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(storageOf(options));
  await use(services).finally(() => closeServices(services));
}

const program = new Command('hqms').description('Healthcare Quality Management Software');

program
  .command('serve')
  .description('serve the API and the web app')
  .option('--port <number>', 'the port to listen on', wholeNumber(0, 65_535), 8080)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .addOption(dataOption())
  .option('--tls-cert <file>', 'a certificate chain, in PEM')
  .option('--tls-key <file>', 'its private key, in PEM')
  .option('--allow-plain-http', 'listen beyond this machine without TLS, as behind a proxy')
  .action((options: DataOptions & ServeOptions) => serve(storageOf(options), options));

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
  .command('reset-access')
  .description('print a one-time code for someone who is locked out')
  .argument('<identity>', 'their sign-in identity')
  .addOption(dataOption())
  .action((identity: string, options: DataOptions) =>
    withServices(options, (services) => resetAccess(services, identity)),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(`hqms: ${explain(error)}`);
  process.exit(1);
}
