import { nextTradingDay } from '@/domain/calendar';
import type { Market } from '@/domain/market';
import { Refusal } from '@/server/refusal';

import { type Overlap, overlapOf } from './overlap';
import { describeDay, type SourcedDay } from './plan';
import { marketsOf } from './rows';

/** Between true neighbours under 1% of real stocks fail to chain; across a skipped or repeated day, over 87%. */
const MAX_UNCHAINED_SHARE = 0.1;
/** The real count of stocks moves by 0.2% a day at most. */
const MAX_ABSENT_SHARE = 0.05;
/** In a list of a few stocks, this many resets, listings or delistings prove nothing. */
const FEW = 2;

function brokenChain(
  earlier: SourcedDay,
  later: SourcedDay,
  market: Market,
  overlap: Overlap,
  closures: readonly string[],
): Refusal {
  const { common, unchained, repeated } = overlap;
  const stored = [earlier, later].find(({ files }) => files.length === 0);
  const ifStored = stored
    ? ` If the stored ${stored.day.date} is the wrong one, import its right file along with this one, with --replace.`
    : '';
  if (repeated >= common * (1 - MAX_UNCHAINED_SHARE)) {
    return new Refusal(
      `${describeDay(later)} is a repeat of ${describeDay(earlier)}: their ${market} prices are the same, so one of them is misdated. Leave it out if the market was closed that day, or else download it again after the close.${ifStored}`,
    );
  }
  const expected = nextTradingDay(earlier.day.date, closures);
  const cure =
    expected < later.day.date
      ? `Add the missing trading days between them, starting with ${expected}. If there are none, one`
      : 'One';
  return new Refusal(
    `${describeDay(later)} does not chain to ${describeDay(earlier)}: only ${common - unchained} of ${common} ${market} stocks start from that day's close. ${cure} of the two is misdated or was downloaded before the close: download it again.${ifStored}`,
  );
}

function checkNotCutShort(short: SourcedDay, whole: SourcedDay, absent: number, common: number): void {
  if (absent <= Math.max(Math.min(FEW, common), (absent + common) * MAX_ABSENT_SHARE)) return;
  const cure = short.files.length > 0 ? 'Download it again' : 'Import its whole file with --replace';
  throw new Refusal(
    `${describeDay(short)} is cut short: it lacks ${absent} of the ${absent + common} stocks of ${describeDay(whole)}. ${cure}.`,
  );
}

/** To a spreadsheet 0010E0 is 10, and without its format reads back as 000010. Only another day can show that. */
function checkCodesKept(day: SourcedDay, neighbour: SourcedDay): void {
  const { codes, names } = neighbour.day;
  codes.forEach((code, at) => {
    if (!code.endsWith('E0') || day.day.codes.includes(code)) return;
    const misread = `00${code.slice(0, 4)}`;
    if (day.day.names[day.day.codes.indexOf(misread)] !== names[at]) return;
    const cure =
      day.files.length > 0
        ? 'Use the file as it was downloaded'
        : 'Import its file as it was downloaded, with --replace';
    throw new Refusal(
      `${describeDay(day)} has ${names[at]} as ${misread}, but ${describeDay(neighbour)} as ${code}: a spreadsheet turned the code into a number. ${cure}.`,
    );
  });
}

/** Neighbouring days list nearly the same stocks, and the later day's base prices are the earlier day's closes. */
export function checkChain(earlier: SourcedDay, later: SourcedDay, closures: readonly string[] = []): void {
  const markets = marketsOf(later.day);
  const lacking = markets.find((market) => !earlier.day.markets.includes(market));
  if (lacking) {
    throw new Refusal(
      `${describeDay(earlier)} is half a day, with ${lacking} missing, so ${describeDay(later)} cannot follow it. Add the ${lacking} file for ${earlier.day.date}.`,
    );
  }

  // Each market is held to the chain by itself, since the two may come from different files.
  const overlaps = overlapOf(earlier.day, later.day);
  for (const market of markets) {
    const { common, unchained } = overlaps[market];
    if (unchained > Math.max(Math.min(FEW, common / 2), common * MAX_UNCHAINED_SHARE)) {
      throw brokenChain(earlier, later, market, overlaps[market], closures);
    }
  }
  const total = (count: keyof Overlap): number =>
    markets.reduce((sum, market) => sum + overlaps[market][count], 0);
  checkNotCutShort(later, earlier, total('gone'), total('common'));
  checkNotCutShort(earlier, later, total('arrived'), total('common'));
  if (total('gone') > 0 && total('arrived') > 0) {
    checkCodesKept(later, earlier);
    checkCodesKept(earlier, later);
  }
}
