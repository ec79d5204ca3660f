import { join } from 'node:path';
import { CLI } from './lib/build.js';
import { install } from './lib/install.js';
import { EXPO_ENV, ROOT, runNode, runTool } from './lib/run.js';
import { serverBundleOptions } from './lib/server-bundle.js';

const APP_PORT = '8081';

await install();
const { context } = await import('esbuild');
const server = await context(serverBundleOptions());
await server.rebuild();
await server.watch();
await Promise.race([
  runNode('--watch', ['--watch-preserve-output', CLI, 'serve', ...process.argv.slice(2)], {
    env: { HQMS_ALLOWED_ORIGINS: `http://localhost:${APP_PORT}` },
  }),
  runTool('expo', ['start', '--port', APP_PORT], { cwd: join(ROOT, 'app'), env: EXPO_ENV }),
]);
process.exit();
