import { join } from 'node:path';
import { build } from './lib/build.js';
import { findChromium } from './lib/chromium.js';
import { install } from './lib/install.js';
import { announce, ROOT, runTool } from './lib/run.js';

await install();
await build();

announce('Rules, API and sync');
await runTool('vitest', ['run']);

announce('Screens under the iOS and Android presets');
await runTool('jest', [], { cwd: join(ROOT, 'app') });

announce('The app in Chromium');
if (!findChromium()) await runTool('@playwright/test', ['install', 'chromium']);
await runTool('@playwright/test', ['test']);
