import { startEmulators } from '@/dev/emulators';

/** One Firestore emulator serves every file, since each test works in a project of its own. */
export async function setup() {
  const emulators = await startEmulators();
  process.env.FIRESTORE_EMULATOR_HOST = emulators.firestoreHost;
  return emulators.stop;
}
