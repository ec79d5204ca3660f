import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, CLI } from './lib/build.js';
import { install } from './lib/install.js';
import { announce, ROOT, runNode } from './lib/run.js';

const folder = join(ROOT, 'hqms-demo');
const signIns = join(folder, 'sign-ins.txt');
// Invented records must never reach a real database.
delete process.env.DATABASE_URL;

await install();
await build();
if (!existsSync(signIns)) {
  announce('Making the demo hospital.');
  rmSync(folder, { recursive: true, force: true });
  writeFileSync(signIns, execFileSync(process.execPath, [CLI, 'demo', '--data', folder]), { mode: 0o600 });
}
console.log(readFileSync(signIns, 'utf8'));
await runNode(CLI, ['serve', '--data', folder, ...process.argv.slice(2)]);
