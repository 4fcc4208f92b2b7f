import { build } from 'esbuild';
import { basename, dirname, resolve } from 'node:path';

/** Firebase stays outside the bundle, and is loaded only by the commands that need it. */
export const EXTERNAL_PACKAGES = ['firebase-admin'];

/** Bundles the command into `outfile`, a .cjs file, with the script of its worker threads beside it. */
export async function bundleCommand(outfile) {
  await build({
    absWorkingDir: dirname(import.meta.dirname),
    entryPoints: {
      [basename(outfile, '.cjs')]: 'cli/main.ts',
      readerThread: 'files/threads/readerThread.ts',
    },
    outdir: dirname(resolve(outfile)),
    outExtension: { '.js': '.cjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: EXTERNAL_PACKAGES,
    logLevel: 'warning',
  });
}
