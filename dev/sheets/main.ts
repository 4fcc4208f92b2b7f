import { program } from 'commander';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import * as z from 'zod';

import { keysOfCategory, SIGNAL_KEYS } from '@/domain/signals';
import { Refusal } from '@/server/refusal';

import { drawSheet } from './drawSheet';
import { loadMarket } from './market';
import { sampleDetections, sampleStretches, type Cell } from './sample';

const STATES = ['forming', 'completed', 'invalidated', 'expired'] as const;
const counting = z.coerce.number().int().positive();

const optionsSchema = z.object({
  data: z.string(),
  out: z.string().endsWith('.png'),
  type: z.array(z.enum(SIGNAL_KEYS)).default(keysOfCategory('pattern')),
  state: z.array(z.enum(STATES)).default([...STATES]),
  seed: counting,
  count: counting,
  columns: counting.optional(),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
  code: z.string().optional(),
  bare: z.boolean().default(false),
});

async function writeSheets(options: z.infer<typeof optionsSchema>): Promise<void> {
  const { data, out, bare, columns = bare ? 2 : 4, type: types, state: states, ...choice } = options;
  const market = await loadMarket(data);
  const cells = (bare ? sampleStretches : sampleDetections)(market, { ...choice, types, states });
  if (cells.length === 0) program.error('Nothing in the data matches.');

  function write(file: string, shown: Cell[]): void {
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, drawSheet(shown, market.dates, columns));
    console.log(`${file}: ${shown.length} charts`);
  }
  write(out, bare ? cells.map((cell) => ({ ...cell, detections: [] })) : cells);
  if (bare) write(out.replace(/\.png$/, '-detected.png'), cells);
}

program
  .name('npm run sheets --')
  .description('Draws a contact sheet of random detections, to be judged by eye.')
  .requiredOption('--data <path>', 'exchange files')
  .requiredOption('--out <file.png>', 'where to write the sheet')
  .option('--type <keys...>', 'signal types (default: every chart pattern)')
  .option('--state <states...>', `last states, of ${STATES.join(', ')} (default: all)`)
  .option('--seed <number>', 'the same seed draws the same sample', '1')
  .option('--count <number>', 'charts on the sheet', '20')
  .option('--columns <number>', 'charts in a row (default: 4, or 2 with --bare)')
  .option('--from <date>', 'the earliest day on which a chart may end')
  .option('--to <date>', 'the latest')
  .option('--code <code>', 'one stock only')
  .option('--bare', 'random charts without overlays, and the same with them in <file>-detected.png')
  .action(async (given) => {
    const { data: options, error } = optionsSchema.safeParse(given);
    await (options ? writeSheets(options) : program.error(z.prettifyError(error)));
  })
  .parseAsync()
  .catch((error) => {
    if (error instanceof Refusal) program.error(error.message);
    throw error;
  });
