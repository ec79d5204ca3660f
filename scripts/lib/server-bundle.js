import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/**
 * The server, its worker and `domain` in one folder. Only the root package's dependencies stay outside,
 * since an installed copy has no workspaces.
 * @returns {import('esbuild').BuildOptions}
 */
export function serverBundleOptions() {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  return {
    absWorkingDir: ROOT,
    entryPoints: { cli: 'server/src/cli/main.ts', worker: 'server/src/cli/worker.ts' },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Kysely's hundreds of files would take a fifth of a second to load, in the server and in each worker.
    external: Object.keys(dependencies).filter((name) => name !== 'kysely'),
    logLevel: 'warning',
  };
}

/** @returns {Promise<void>} */
export async function buildServer() {
  const { build } = await import('esbuild');
  await build(serverBundleOptions());
}
