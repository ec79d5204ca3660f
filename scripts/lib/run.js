import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo's command line from calling any hosted service. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1' };

/** @typedef {{ cwd?: string, env?: NodeJS.ProcessEnv }} Options */

/** @param {string} message */
export function announce(message) {
  console.log(`\n▸ ${message}`);
}

/**
 * Runs a script with this Node. If it fails, this process ends with its exit code.
 * @param {string} script
 * @param {string[]} args
 * @param {Options} [options]
 * @returns {Promise<void>}
 */
export async function runNode(script, args, { cwd = ROOT, env } = {}) {
  const child = spawn(process.execPath, [script, ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const stop = () => child.kill('SIGTERM');
  process.on('SIGINT', stop).on('SIGTERM', stop).on('exit', stop);
  const [code] = await once(child, 'exit');
  process.off('SIGINT', stop).off('SIGTERM', stop).off('exit', stop);
  if (code !== 0) process.exit(code ?? 1);
}

/**
 * Runs an installed package's command.
 * @param {string} name
 * @param {string[]} args
 * @param {Options} [options]
 * @returns {Promise<void>}
 */
export function runTool(name, args, options) {
  const require = createRequire(join(ROOT, 'app/package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  return runNode(
    join(dirname(manifest), typeof bin === 'string' ? bin : (bin[name] ?? Object.values(bin)[0])),
    args,
    options,
  );
}
