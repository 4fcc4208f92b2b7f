import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Command } from 'commander';

import { writeSampleMarket } from '@/dev/sample';
import type { StandIn } from '@/dev/standins/metro';

import { scratchPath } from './processes';

interface Launch {
  /** Exchange files or folders of them. */
  paths: string[];
  standIns: StandIn[];
  expoArgs: string[];
}

/** Reads a launcher's arguments, and writes the sample market unless they name real files. */
export async function prepareLaunch(name: string, sample?: { stocks: number }): Promise<Launch> {
  const command = new Command(name)
    .description('Serves the app. Other options, such as --port and --localhost, go to `expo start`.')
    .option('--data <paths...>', 'exchange files to use in place of the sample market')
    .allowUnknownOption()
    .allowExcessArguments()
    .parse();
  const { data } = command.opts<{ data?: string[] }>();
  const expoArgs = command.args;
  if (data) {
    return {
      paths: data.map((path) => resolve(process.env.INIT_CWD ?? '', path)),
      standIns: ['ads'],
      expoArgs,
    };
  }

  console.error('Generating the sample market…');
  const folder = scratchPath('sample-market');
  await rm(folder, { recursive: true, force: true });
  await writeSampleMarket(folder, sample);
  return { paths: [folder], standIns: ['ads', 'sample'], expoArgs };
}
