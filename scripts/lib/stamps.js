import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './run.js';

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesUnder(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !/^(node_modules|dist|test|android|ios|\..*)$|\.test\.|\.tsbuildinfo$/.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Runs `make` unless `stamp` shows that it has already run on these very inputs.
 * @param {string} stamp
 * @param {string[]} inputs
 * @param {() => Promise<void>} make
 * @returns {Promise<void>}
 */
export async function whenStale(stamp, inputs, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) {
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stampFile = join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  await make();
  mkdirSync(dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, digest);
}
