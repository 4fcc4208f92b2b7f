import spawn from 'cross-spawn';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { findOnPath } from '@/dev/launch/findOnPath';

/** The last release that runs on Node 20 and Java 17. */
const FIREBASE_TOOLS = 'firebase-tools@14.27.0';

/** An installed Firebase CLI, or else one that npx fetches. */
export function firebaseCommand(): string[] {
  return findOnPath('firebase') ? ['firebase'] : ['npx', '--yes', FIREBASE_TOOLS];
}

export function exitWithoutJava(): void {
  if (spawn.sync('java', ['-version']).status === 0) return;
  console.error('The Firestore emulator needs Java 17 or later on the PATH: install it and run this again.');
  process.exit(1);
}

/**
 * Gives the CLI settings of its own in `folder`. They hold no login, so emulated code cannot reach a real
 * project, and a fresh message of the day, so the CLI asks no server for one.
 */
export function isolatedSettings(folder: string): Record<string, string> {
  mkdirSync(join(folder, 'configstore'), { recursive: true });
  const settings = { motd: { fetched: Date.now() } };
  writeFileSync(join(folder, 'configstore/firebase-tools.json'), JSON.stringify(settings));
  return { XDG_CONFIG_HOME: folder, NO_UPDATE_NOTIFIER: '1' };
}
