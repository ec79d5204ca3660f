import { join } from 'node:path';
import { EXPO_ENV, ROOT, runTool } from './lib/run.js';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await runTool(
  'expo',
  ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist', ...bytecode],
  {
    cwd: join(ROOT, 'app'),
    env: EXPO_ENV,
  },
);
