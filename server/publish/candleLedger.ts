import type { Candle } from '@/domain/market';
import { digestOf } from '@/server/store';

// Both are part of the stored format. At ten times the market, a ledger still fits a document.
const LEDGER_COUNT = 128;
const DIGEST_LENGTH = 10;

/** The digest of every candle document that some stocks have in Firestore, by code and then by date. */
export type Ledger = Record<string, Record<string, string>>;

/** Without `written`, the candle is deleted. */
export interface CandleChange {
  code: string;
  date: string;
  written?: { candle: Candle; digest: string };
}

export function ledgerIdOf(code: string): string {
  return String(parseInt(digestOf(code).slice(0, 4), 16) % LEDGER_COUNT);
}

/** What turns the candles that `ledger` lists into exactly `wanted`. */
export function candleChanges(ledger: Ledger, wanted: Candle[]): CandleChange[] {
  const unwanted = new Map(
    Object.entries(ledger).map(([code, digests]) => [code, new Set(Object.keys(digests))]),
  );
  const changes: CandleChange[] = [];
  for (const candle of wanted) {
    const { code, date, open, high, low, close, volume } = candle;
    const digest = digestOf([open, high, low, close, volume]).slice(0, DIGEST_LENGTH);
    unwanted.get(code)?.delete(date);
    if (ledger[code]?.[date] !== digest) changes.push({ code, date, written: { candle, digest } });
  }
  for (const [code, dates] of unwanted) for (const date of dates) changes.push({ code, date });
  return changes;
}

export function recordChanges(ledger: Ledger, changes: CandleChange[]): void {
  for (const { code, date, written } of changes) {
    const digests = (ledger[code] ??= {});
    if (written) digests[date] = written.digest;
    else delete digests[date];
  }
  for (const code in ledger) if (Object.keys(ledger[code]).length === 0) delete ledger[code];
}
