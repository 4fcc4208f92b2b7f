import { applicationDefault } from 'firebase-admin/app';
import { Firestore } from 'firebase-admin/firestore';

import { Refusal } from '@/server/refusal';

/** Where this is set, Google's library talks to that emulator and to no real project. */
export const emulatorHost = (): string | undefined => process.env.FIRESTORE_EMULATOR_HOST || undefined;

async function checkRealProject(projectId: string): Promise<void> {
  if (projectId.startsWith('demo-')) {
    throw new Refusal(
      `${projectId} exists only on an emulator. Set FIRESTORE_EMULATOR_HOST to its host and port.`,
    );
  }
  try {
    await applicationDefault().getAccessToken();
  } catch (error) {
    throw new Refusal(
      `Could not sign in to ${projectId}. Run \`gcloud auth application-default login\`, or set ` +
        `GOOGLE_APPLICATION_CREDENTIALS to a service account's key file. (${(error as Error).message})`,
    );
  }
}

/** Firestore as seen from an operator's machine. The project is never taken from the credentials. */
export async function connect({ projectId }: { projectId: string }): Promise<Firestore> {
  // Otherwise Google's libraries look for a cloud metadata server on the operator's network.
  process.env.METADATA_SERVER_DETECTION ??= 'none';
  if (!emulatorHost()) await checkRealProject(projectId);
  return new Firestore({ projectId });
}
