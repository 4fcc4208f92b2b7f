import { build } from 'esbuild';
import { join } from 'node:path';

import manifest from './package.json';

/** The emulator's discovery process inherits no variables, and would look for Google's metadata server. */
const STAY_LOCAL = 'if(process.env.FUNCTIONS_EMULATOR)process.env.METADATA_SERVER_DETECTION??="none";';

/** Bundles the function into the package at `packageFolder`. Only the manifest's dependencies stay outside. */
export async function bundleFunction(packageFolder: string): Promise<void> {
  await build({
    entryPoints: [join(__dirname, 'index.ts')],
    outfile: join(packageFolder, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(manifest.dependencies),
    banner: { js: `"use strict";${STAY_LOCAL}` },
    logLevel: 'warning',
  });
}
