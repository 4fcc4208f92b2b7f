import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { describe } from 'vitest';

const root = resolve(process.env.NECKLINE_KRX_DIR ?? '../shared/krx');
const present = existsSync(join(root, 'market'));

/** A path inside the folder of real exchange data, which cannot be redistributed. */
export const realData = (...parts) => join(root, ...parts);

/** A suite on real exchange data. Without the data it is skipped, and says so. */
export function describeOnRealData(name, suite) {
  if (!present) console.warn(`Skipped, no real exchange data (set NECKLINE_KRX_DIR): ${name}`);
  describe.skipIf(!present)(name, suite);
}
