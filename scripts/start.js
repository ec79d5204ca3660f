import { build, CLI } from './lib/build.js';
import { install } from './lib/install.js';
import { runNode } from './lib/run.js';

await install();
await build();
await runNode(CLI, ['serve', ...process.argv.slice(2)]);
