import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { announce, EXPO_ENV, ROOT, runTool } from './run.js';
import { whenStale } from './stamps.js';

const OUTPUT = join(ROOT, 'dist/web');

/**
 * Writes the service worker that lets the exported app load with no connection.
 * @returns {Promise<void>}
 */
async function addServiceWorker() {
  const found = await readdir(OUTPUT, { recursive: true, withFileTypes: true });
  const paths = found
    .filter((entry) => entry.isFile() && !/^\.|^metadata\.json$|^sw\.js$|\.map$/.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
  const hash = createHash('sha256');
  for (const path of paths) hash.update(await readFile(path));
  const build = hash.digest('hex').slice(0, 16);
  const files = paths.map((path) => relative(OUTPUT, path).replaceAll(sep, '/'));

  const page = join(OUTPUT, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', `<meta name="build" content="${build}" /></head>`));
  const worker = await readFile(join(ROOT, 'app/service-worker.js'), 'utf8');
  const constants = `const BUILD = '${build}';\nconst FILES = ${JSON.stringify(files)};\n`;
  await writeFile(join(OUTPUT, 'sw.js'), constants + worker);
}

/** @returns {Promise<void>} */
export function buildWeb() {
  return whenStale('dist/web/.stamp', ['app', 'domain', 'scripts/lib', 'package-lock.json'], async () => {
    announce('Building the web app. The first build takes about a minute.');
    await runTool('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT], {
      cwd: join(ROOT, 'app'),
      env: EXPO_ENV,
    });
    await addServiceWorker();
  });
}
