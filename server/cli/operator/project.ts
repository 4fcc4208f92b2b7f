import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

import { Refusal } from '@/server/refusal';
import { connect, emulatorHost } from '@/server/store';

import { watchConnection } from './watchConnection';

export interface ProjectFlags {
  project?: string;
}

/** Google's own variables may name a project for other work, so they count only on an emulator. */
function projectOf({ project }: ProjectFlags): string {
  const { GCLOUD_PROJECT, GOOGLE_CLOUD_PROJECT } = process.env;
  const projectId = project || (emulatorHost() && (GCLOUD_PROJECT || GOOGLE_CLOUD_PROJECT));
  if (projectId) return projectId;
  throw new Refusal('Name the Firebase project with --project, or set NECKLINE_PROJECT.');
}

const CURES: Partial<Record<GrpcStatus, string>> = {
  [GrpcStatus.NOT_FOUND]: 'Check the project id, and that its default Firestore database exists.',
  [GrpcStatus.PERMISSION_DENIED]:
    'Check the project id, and that you have the Cloud Datastore User role in it.',
  [GrpcStatus.UNAUTHENTICATED]: 'Sign in again with `gcloud auth application-default login`.',
};

function isFirestoreError(error: unknown): error is Error & { code: GrpcStatus } {
  return error instanceof Error && 'code' in error && typeof error.code === 'number';
}

/** Runs a command's work on the named project, and turns Firestore's failures into plain messages. */
export async function inProject<Result>(
  flags: ProjectFlags,
  work: (firestore: Firestore) => Promise<Result>,
): Promise<Result> {
  const projectId = projectOf(flags);
  const place = emulatorHost() ? `The Firestore emulator at ${emulatorHost()}` : `Firestore in ${projectId}`;
  const connecting = connect({ projectId });
  const probe = async (): Promise<unknown> => (await connecting).doc('operator/probe').get();
  void watchConnection(probe, () => {
    console.error(`${place} does not answer. Check the connection, then run this again.`);
    // Google's library would keep retrying for many minutes, and cannot be told to stop.
    process.exit(1);
  });
  try {
    return await work(await connecting);
  } catch (error) {
    if (!isFirestoreError(error)) throw error;
    throw new Refusal(
      `${place} answered "${error.message}". ${CURES[error.code] ?? 'It is safe to run this again.'}`,
    );
  }
}
