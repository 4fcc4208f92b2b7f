// `npm start`: scans exchange files and serves the app on the result, without Firebase.
import { rm } from 'node:fs/promises';

import { prepareLaunch } from './marketFiles';
import { expo, neckline, scratchPath } from './processes';

async function start(): Promise<void> {
  const { paths, standIns, expoArgs } = await prepareLaunch('npm start --');
  const folder = scratchPath('snapshot');
  await rm(folder, { recursive: true, force: true });
  await neckline(['scan', ...paths, '--out', folder]);
  await expo(['start', ...expoArgs], [...standIns, 'files'], { NECKLINE_SNAPSHOT_FOLDER: folder });
}

void start();
