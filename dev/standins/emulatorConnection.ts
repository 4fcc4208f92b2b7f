import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';

import { devServer } from './devServer';

/** A browser test that needs a database of its own names its project before the app loads. */
const { emulatorProjectId = 'demo-neckline' } = globalThis as { emulatorProjectId?: string };

export const firestore = getFirestore(initializeApp({ projectId: emulatorProjectId }));

connectFirestoreEmulator(firestore, devServer.hostname, Number(devServer.port));
