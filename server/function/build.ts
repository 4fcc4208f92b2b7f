import { bundleFunction } from './bundle';

// esbuild has printed the cause of a failure.
bundleFunction(__dirname).catch(() => process.exit(1));
