import { buildServer } from './lib/server-bundle.js';
import { buildWeb } from './lib/web-bundle.js';

await buildServer();
await buildWeb();
