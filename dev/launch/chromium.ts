import { chromium, type LaunchOptions } from '@playwright/test';
import spawn from 'cross-spawn';
import { existsSync } from 'node:fs';

import { findOnPath } from './findOnPath';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  const places = [process.env.CHROMIUM_PATH, ...NAMES.map(findOnPath), chromium.executablePath()];
  return places.find((path) => path && existsSync(path));
}

/** As root on Debian, the system's package; anywhere else, Playwright's build in the user's cache. */
function installChromium(): void {
  console.error('Installing Chromium…');
  const commands =
    process.getuid?.() === 0 && findOnPath('apt-get')
      ? ['apt-get update', 'apt-get install --yes --no-install-recommends chromium']
      : ['npx playwright install chromium'];
  for (const [command, ...args] of commands.map((line) => line.split(' '))) {
    spawn.sync(command, args, { stdio: 'inherit' });
  }
}

/** How to start Chromium here, which is installed first if there is none. It contacts no server of its own. */
export function chromiumOptions(): LaunchOptions {
  if (!findChromium()) installChromium();
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium could not be installed: set CHROMIUM_PATH to a browser.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
    ],
  };
}
