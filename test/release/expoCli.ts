import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command as a release does, with no stand-ins and no settings but `env`. Rejects if it fails. */
export function runExpo(args, env = {}) {
  const isolation = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    NECKLINE_STAND_INS: '',
  };
  return promisify(execFile)(process.execPath, [CLI, ...args], {
    env: { ...process.env, NODE_ENV: 'production', ...isolation, ...env },
    maxBuffer: Infinity,
  });
}
