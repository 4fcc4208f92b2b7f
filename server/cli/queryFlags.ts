import { InvalidArgumentError, Option } from 'commander';
import type { ZodType } from 'zod';

import { MARKETS, type Sector } from '@/domain/market';
import {
  CAP_BANDS,
  DEFAULT_QUERY,
  DIRECTION_CHOICES,
  EXCLUSIONS,
  SEARCH_SORTS,
  searchQuerySchema,
  STATUS_CHOICES,
  WINDOW_DAYS,
  type SearchQuery,
} from '@/domain/search';
import { SIGNAL_KEYS } from '@/domain/signals';
import { Refusal } from '@/server/refusal';

/** A sector goes by its name, and a list of codes stands in for a watch group. */
export interface QueryFlags extends Omit<SearchQuery, 'sectorId' | 'groupId'> {
  sector?: string;
  codes?: string[];
}

export const CODES_GROUP = 'codes';

function oneOf<Choice>(choices: readonly Choice[]): (text: string) => Choice {
  return (text) => {
    const choice = choices.find((each) => String(each).toLowerCase() === text.toLowerCase());
    if (choice !== undefined) return choice;
    throw new InvalidArgumentError(`"${text}" is not one of: ${choices.join(', ')}.`);
  };
}

function choiceOption(flags: string, description: string, choices: readonly unknown[]): Option {
  return new Option(flags, `${description}: ${choices.join(', ')}`).argParser(oneOf(choices));
}

/** Items are separated by commas, and a repeated flag adds to them. */
function listOption<Item>(flags: string, description: string, parseItem: (text: string) => Item): Option {
  return new Option(flags, description).argParser((text, earlier: Item[] = []) => [
    ...new Set([...earlier, ...text.split(',').map((item) => parseItem(item.trim()))]),
  ]);
}

function numberOption(flags: string, description: string, schema: ZodType<number>): Option {
  return new Option(flags, description).argParser((text) => {
    if (text.trim() !== '' && schema.safeParse(Number(text)).success) return Number(text);
    throw new InvalidArgumentError(`Give a plain number: ${description}.`);
  });
}

export function queryOptions(): Option[] {
  const { minTradedValue, minQuality } = searchQuerySchema.shape;
  const { direction, status, capBand, windowDays, sort } = DEFAULT_QUERY;
  return [
    listOption(
      '--conditions <keys>',
      'signal keys that must all hold',
      oneOf(SIGNAL_KEYS),
    ).makeOptionMandatory(),
    choiceOption('--direction <direction>', 'direction', DIRECTION_CHOICES).default(direction),
    choiceOption('--status <status>', 'status of chart patterns', STATUS_CHOICES).default(status),
    choiceOption('--window, --window-days <days>', 'trading days to look back', WINDOW_DAYS).default(
      windowDays,
    ),
    listOption('--market, --markets <markets>', `only these of: ${MARKETS.join(', ')}`, oneOf(MARKETS)),
    choiceOption('--cap, --cap-band <band>', 'market cap', CAP_BANDS).default(capBand),
    choiceOption('--sort <order>', 'order', SEARCH_SORTS).default(sort),
    listOption('--exclude <kinds>', `leave out any of: ${EXCLUSIONS.join(', ')}`, oneOf(EXCLUSIONS)),
    numberOption('--min-traded-value <won>', 'the least traded value on the day, in won', minTradedValue),
    numberOption('--min-quality <mark>', 'the least quality of a chart pattern, 0 to 100', minQuality),
    new Option('--sector <name>', 'only this sector, by Korean name or id'),
    listOption('--codes <codes>', 'only these stocks', (code) => code.toUpperCase()),
  ];
}

function sectorIdFor(text: string, sectors: Sector[]): string {
  const sector = sectors.find(({ id, name }) => id === text || name === text.normalize());
  if (sector) return sector.id;
  throw new Refusal(
    `There is no sector "${text}". The files have: ${sectors.map(({ name }) => name).join(', ')}.`,
  );
}

export function toQuery(flags: QueryFlags, sectors: Sector[]): SearchQuery {
  return searchQuerySchema.parse({
    ...DEFAULT_QUERY,
    ...flags,
    sectorId: flags.sector === undefined ? null : sectorIdFor(flags.sector, sectors),
    groupId: flags.codes ? CODES_GROUP : null,
  });
}
