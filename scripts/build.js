import { build } from './lib/build.js';
import { markInstalled } from './lib/install.js';

if (process.env.npm_command === 'ci' || process.env.npm_command === 'install') await markInstalled();
await build();
