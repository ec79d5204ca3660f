import { join } from 'node:path';
import { announce, EXPO_ENV, ROOT, runTool } from './run.js';
import { whenStale } from './stamps.js';

/** @returns {Promise<void>} */
export function buildWeb() {
  return whenStale('dist/web/.stamp', ['app', 'domain', 'scripts/lib', 'package-lock.json'], async () => {
    announce('Building the web app. The first build takes about a minute.');
    await runTool('expo', ['export', '--platform', 'web', '--output-dir', join(ROOT, 'dist/web')], {
      cwd: join(ROOT, 'app'),
      env: EXPO_ENV,
    });
  });
}
