import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';
import { buildServer } from './server-bundle.js';
import { whenStale } from './stamps.js';

export const CLI = join(ROOT, 'dist/cli.js');

/**
 * Builds whichever of the server and the web app is out of date.
 * @returns {Promise<void>}
 */
export async function build() {
  await whenStale('dist/.stamp', ['server', 'domain', 'scripts/lib', 'package.json'], () => {
    rmSync(join(ROOT, 'dist/chunks'), { recursive: true, force: true });
    return buildServer();
  });
  const { buildWeb } = await import('./web-bundle.js');
  await buildWeb();
}
