import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { bundleCommand } from './bundle.mjs';

// npm runs a script in the package's root, but the paths in it were typed where npm was called.
if (process.env.npm_lifecycle_event === 'neckline') process.chdir(process.env.INIT_CWD);

// Each run has its own bundle, so it is never stale and runs cannot disturb each other.
const folder = join(import.meta.dirname, '../../.cache/command', randomUUID());
process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
const bundle = join(folder, 'neckline.cjs');
await bundleCommand(bundle);
createRequire(import.meta.url)(bundle);
