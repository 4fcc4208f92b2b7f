import { startEmulators } from '@/dev/emulators';
import { exportWeb, serveWeb } from '@/dev/launch/webBuild';
import { FIRST_EVENING, seedMarket } from '@/test/seed';

import { openOperator } from './operator';

/** The emulators, with the seed's first day imported and then published by the scheduled function. */
async function startSeededEmulators() {
  const emulators = await startEmulators({ functions: true });
  Object.assign(process.env, emulators.env);
  const operator = await openOperator(emulators.projectId);
  await operator.import(seedMarket());
  await operator.firestore.terminate();
  await emulators.runNightlyScan(FIRST_EVENING);
  return emulators;
}

export default async function globalSetup() {
  const [build, emulators] = await Promise.all([exportWeb(['ads', 'emulator']), startSeededEmulators()]);
  const server = await serveWeb(build, { firestoreHost: emulators.firestoreHost });
  process.env.APP_URL = server.url;
  return async () => {
    server.close();
    await emulators.stop();
  };
}
