import { join } from 'node:path';

import { bundleCommand } from './bundle.mjs';

await bundleCommand(join(import.meta.dirname, 'dist', 'neckline.cjs'));
