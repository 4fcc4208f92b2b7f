// `npm run start:firebase`: the production path on the emulators, from import to the app's Firestore reads.
import { startEmulators } from '@/dev/emulators';

import { prepareLaunch } from './marketFiles';
import { expo, neckline } from './processes';

/** The emulator holds every candle document in memory, which takes 9 GB for a whole market. */
const SMALL_SAMPLE = { stocks: 400 };

async function start(): Promise<void> {
  const { paths, standIns, expoArgs } = await prepareLaunch('npm run start:firebase --', SMALL_SAMPLE);
  console.error('Starting the Firebase emulators…');
  const emulators = await startEmulators({ functions: true, projectId: 'demo-neckline' });
  await neckline(['import', ...paths], emulators.env);
  console.error('Running the scheduled function. A first run writes every candle, which can take minutes…');
  await emulators.runNightlyScan();
  await expo(['start', ...expoArgs], [...standIns, 'emulator'], emulators.env);
  await emulators.stop();
}

void start();
