import { resolve } from 'node:path';
import type { MetroConfig } from 'expo/metro-config';

import { dataRoutes, type Middleware } from './dataRoutes';

/** Each stand-in, as the shipped file that it replaces and its own. */
const STAND_INS = {
  ads: ['integrations/ads/adProvider.ts', 'placeholderAds.tsx'],
  files: ['integrations/firestore/snapshotSource.ts', 'fileSource.ts'],
  emulator: ['integrations/firestore/connection.ts', 'emulatorConnection.ts'],
  sample: ['components/shell/DataNotices.tsx', 'SampleNotices.tsx'],
};
export type StandIn = keyof typeof STAND_INS;

/** Swaps in the stand-ins that NECKLINE_STAND_INS lists, and serves their data beside the app. */
export function addStandIns(config: MetroConfig): void {
  const names = process.env.NECKLINE_STAND_INS!.split(',') as StandIn[];
  const swaps = new Map(
    names.map((name) => [resolve(STAND_INS[name][0]), resolve('dev/standins', STAND_INS[name][1])]),
  );
  const resolveAsShipped = config.resolver.resolveRequest!;
  const resolver: Partial<MetroConfig['resolver']> = {
    resolveRequest(context, name, platform) {
      const found = resolveAsShipped(context, name, platform);
      const filePath = found.type === 'sourceFile' && swaps.get(found.filePath);
      // A stand-in may wrap the file that it replaces.
      return filePath && filePath !== context.originModulePath ? { type: 'sourceFile', filePath } : found;
    },
  };
  const routes = dataRoutes({
    snapshotFolder: process.env.NECKLINE_SNAPSHOT_FOLDER,
    firestoreHost: process.env.FIRESTORE_EMULATOR_HOST,
  });
  const enhanceMiddleware =
    (metro: Middleware): Middleware =>
    (request, response, next) =>
      routes(request, response, () => metro(request, response, next));

  Object.assign(config.resolver, resolver);
  Object.assign(config.server, { enhanceMiddleware });
}
