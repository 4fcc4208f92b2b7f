import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';

import { addDays, koreaDate } from '@/domain/calendar';
import { Refusal } from '@/server/refusal';

import { quoted } from './labels';

dayjs.extend(customParseFormat);

/** Orders of year, month and day, as `partsOf` spells them. */
const ORDERS = [
  'YYYY MM DD',
  'MM DD YYYY',
  'DD MM YYYY',
  'YY MM DD',
  'MM DD YY',
  'DD MM YY',
  'YYMMDD',
  'YYYY MMM DD',
  'MMM DD YYYY',
  'DD MMM YYYY',
  'DD MMM YY',
];
const SHAPE_OF = new Map(ORDERS.map((order) => [order, order.replace('MMM', 'aaa').replace(/[YMD]/g, '0')]));
const SPREADSHEET_EPOCH = '1899-12-30';
const SPREADSHEET_SERIAL = /^[2-6]\d{4}(\.\d+)?$/;
/** 20260528 as 20,260,528, 20260528.0 or 2.0260528E+07. */
const FORMATTED_AS_NUMBER = /^(\d\d[, ]?\d{3}[, ]?\d{3}(\.0+)?|\d\.\d{7}E\+0?7)$/i;
const INSTANT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(Z|[+-]\d\d:?\d\d)$/;
const TIME_OF_DAY = /[T\s]+(오전|오후)?\s*\d{1,2}:\d\d.*$/;
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

/** A date's numbers and month name, one space apart: "2026년 5월 8일 (금)" gives "2026 05 08". */
function partsOf(spelling: string): string {
  let text = spelling.normalize('NFKC').trim();
  if (SPREADSHEET_SERIAL.test(text)) text = addDays(SPREADSHEET_EPOCH, parseInt(text));
  else if (INSTANT.test(text)) text = koreaDate(Date.parse(text));
  else if (FORMATTED_AS_NUMBER.test(text)) text = String(Number(text.replace(/[, ]/g, '')));
  const parts = text
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/^\W*(\d{4})(\d\d)(\d\d)\W*$/, '$1 $2 $3')
    .match(/\d+|[a-z]+/gi);
  return (parts ?? [])
    .map((part) =>
      /\d/.test(part) ? part.padStart(2, '0') : part[0].toUpperCase() + part.slice(1, 3).toLowerCase(),
    )
    .join(' ');
}

/** The ISO date that a spelling means under each order that fits it. */
function readingsOf(spelling: string, orders: readonly string[] = ORDERS): Map<string, string> {
  const parts = partsOf(spelling);
  const readings = new Map<string, string>();
  const shape = parts.replace(/[a-z]/gi, 'a').replace(/\d/g, '0');
  for (const order of orders.filter((candidate) => SHAPE_OF.get(candidate) === shape)) {
    const date = dayjs(parts, order, true);
    if (date.isValid()) readings.set(order, date.format('YYYY-MM-DD'));
  }
  return readings;
}

/** The distinct ISO dates that a spelling could mean. */
export function possibleDates(spelling: string): string[] {
  return [...new Set(readingsOf(spelling).values())];
}

/**
 * The ISO dates of one column. They share one order of day and month, so 13/01/2026 settles 02/01/2026.
 * `placeOf` opens the message about a spelling.
 */
export function parseDates(spellings: readonly string[], placeOf: (at: number) => string): string[] {
  let orders = ORDERS;
  const readings = spellings.map((spelling, at) => {
    const dateUnder = readingsOf(spelling, orders);
    orders = [...dateUnder.keys()];
    if (orders.length > 0) return dateUnder;
    const fault = readingsOf(spelling).size > 0 ? 'is not written like the dates above it' : 'is not a date';
    throw new Refusal(`${placeOf(at)}${quoted(spelling)} ${fault}. Write it as YYYY-MM-DD.`);
  });
  return spellings.map((spelling, at) => {
    const dates = [...new Set(orders.map((order) => readings[at].get(order)!))];
    if (dates.length === 1) return dates[0];
    throw new Refusal(
      `${placeOf(at)}${quoted(spelling)} is ambiguous: it could be ${dates.join(' or ')}. Write it as YYYY-MM-DD.`,
    );
  });
}

/** The ISO date of any unambiguous spelling. */
export function parseDate(spelling: string): string {
  return parseDates([spelling], () => '')[0];
}
