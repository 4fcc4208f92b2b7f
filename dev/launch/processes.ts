import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import type { StandIn } from '@/dev/standins/metro';

type Env = Record<string, string | undefined>;

/** Generated files, which git and Metro both leave alone. */
export const scratchPath = (name: string): string => resolve('.cache/neckline', name);

/** Runs a Node script in this terminal. If it fails, so does this process; the script has said why. */
export async function runNode(script: string, args: string[], env: Env = {}): Promise<void> {
  const child = spawn(process.execPath, [script, ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const pass = (signal: NodeJS.Signals): boolean => child.kill(signal);
  process.on('SIGTERM', pass);
  const [code] = await once(child, 'exit');
  process.off('SIGTERM', pass);
  if (code !== 0) process.exit(code ?? 1);
}

export function neckline(args: string[], env?: Env): Promise<void> {
  return runNode(process.env.npm_execpath!, ['run', '-s', 'neckline', '--', ...args], env);
}

export function expo(args: string[], standIns: StandIn[], env: Env = {}): Promise<void> {
  const noDesktop = process.platform === 'linux' && !process.env.DISPLAY && !process.env.WAYLAND_DISPLAY;
  return runNode(createRequire(resolve('package.json')).resolve('expo/bin/cli'), args, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...(noDesktop && { EXPO_UNSTABLE_HEADLESS: '1' }),
    NECKLINE_STAND_INS: standIns.join(','),
    ...env,
  });
}
