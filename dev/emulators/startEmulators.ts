import spawn from 'cross-spawn';
import { once } from 'node:events';
import { closeSync, existsSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { exitWithoutJava, firebaseCommand, isolatedSettings } from './firebaseCli';
import { triggerNightlyScan } from './scheduler';
import { LOOPBACK, makeWorkspace } from './workspace';

/** A ceiling, not a reservation. The real market's 690,000 candle documents take over 4 GiB. */
const JAVA_HEAP = '-Xmx8g';

/** The CLI keeps the emulators up while this runs. Its input closes however the launcher ends, even if killed. */
const KEEP_ALIVE = "require('node:fs').writeFileSync('ready', ''); process.stdin.resume();";

export interface EmulatorOptions {
  /** Also builds and serves the scheduled function. */
  functions?: boolean;
  projectId?: `demo-${string}`;
}

export interface Emulators {
  projectId: string;
  /** `host:port` of Firestore. */
  firestoreHost: string;
  /** Points the `neckline` command, or any other server code, at these emulators. */
  env: Record<string, string>;
  /** What the emulators and the function print. `stop` deletes it. */
  logFile: string;
  /** Runs the function as Cloud Scheduler would at an instant (ISO text, now by default). Rejects if it fails. */
  runNightlyScan(scheduleTime?: string): Promise<void>;
  stop(): Promise<void>;
}

/** Resolves once the emulators are ready. They stop with this process at the latest. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<Emulators> {
  const { functions = false, projectId = 'demo-neckline' } = options;
  exitWithoutJava();
  const { folder, ports } = await makeWorkspace(functions);
  const firestoreHost = `${LOOPBACK}:${ports.firestore}`;
  const logFile = join(folder, 'emulators.log');
  const failure = (what: string): Error =>
    new Error(`${what}:\n${readFileSync(logFile, 'utf8').slice(-3000)}`);

  writeFileSync(join(folder, 'keepAlive.cjs'), KEEP_ALIVE);
  const [command, ...leading] = firebaseCommand();
  const only = functions ? 'firestore,functions' : 'firestore';
  const log = openSync(logFile, 'a');
  const cli = spawn(
    command,
    [...leading, 'emulators:exec', '--only', only, '--project', projectId, 'node keepAlive.cjs'],
    {
      cwd: folder,
      // Out of Ctrl-C's reach, which could otherwise cut the shutdown short and leave Java running.
      detached: true,
      windowsHide: true,
      stdio: ['pipe', log, log],
      env: {
        JAVA_TOOL_OPTIONS: JAVA_HEAP,
        ...process.env,
        ...isolatedSettings(folder),
        METADATA_SERVER_DETECTION: 'none',
        // Without these two, the CLI uses fixed ports that belong to no run.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: folder,
        VSCODE_WEBHOOK_PORT: String(ports.hub),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  closeSync(log);
  const exited = once(cli, 'exit');

  while (!existsSync(join(folder, 'ready'))) {
    if (await Promise.race([exited, sleep(100)])) throw failure('The emulators did not start');
  }

  return {
    projectId,
    firestoreHost,
    env: {
      FIRESTORE_EMULATOR_HOST: firestoreHost,
      NECKLINE_PROJECT: projectId,
      METADATA_SERVER_DETECTION: 'none',
    },
    logFile,
    async runNightlyScan(scheduleTime = new Date().toISOString()) {
      if (!functions) throw new Error('Start the emulators with `functions: true` to run the nightly scan.');
      const status = await triggerNightlyScan(`${LOOPBACK}:${ports.functions}`, projectId, scheduleTime);
      if (status !== 200) throw failure(`The nightly scan answered ${status}`);
    },
    async stop() {
      cli.stdin?.end();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
