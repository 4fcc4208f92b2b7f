import { build } from 'esbuild';
import { join } from 'node:path';

/** Bundles the command into one file. Firebase stays outside it, and is loaded only by commands that need it. */
export async function bundleCommand(outfile) {
  await build({
    entryPoints: [join(import.meta.dirname, 'main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: ['firebase-admin'],
    logLevel: 'warning',
  });
}
