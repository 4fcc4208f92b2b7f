import getPort from 'get-port';
import { cpSync, mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import deployed from '@/firebase.json';
import { bundleFunction } from '@/server/function/bundle';

export const LOOPBACK = '127.0.0.1';

const ROOT = resolve(__dirname, '../..');

export interface Workspace {
  folder: string;
  ports: Record<'firestore' | 'functions' | 'hub', number>;
}

async function freeAddress(): Promise<{ host: string; port: number }> {
  return { host: LOOPBACK, port: await getPort({ host: LOOPBACK }) };
}

/** A Firebase project folder for one run: the real rules and function, on ports that no other run uses. */
export async function makeWorkspace(withFunctions: boolean): Promise<Workspace> {
  const parent = join(ROOT, '.cache/emulators');
  mkdirSync(parent, { recursive: true });
  const folder = mkdtempSync(join(parent, 'run-'));
  const copy = (path: string): void => cpSync(join(ROOT, path), join(folder, path));

  Object.values(deployed.firestore).forEach(copy);
  if (withFunctions) {
    copy(join(deployed.functions.source, 'package.json'));
    await bundleFunction(join(folder, deployed.functions.source));
  }

  const emulators = {
    firestore: { ...(await freeAddress()), websocketPort: (await freeAddress()).port },
    functions: await freeAddress(),
    hub: await freeAddress(),
    logging: await freeAddress(),
    eventarc: await freeAddress(),
    tasks: await freeAddress(),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify({ ...deployed, emulators }));
  const { firestore, functions, hub } = emulators;
  return { folder, ports: { firestore: firestore.port, functions: functions.port, hub: hub.port } };
}
