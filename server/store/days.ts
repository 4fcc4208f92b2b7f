import type { Firestore } from 'firebase-admin/firestore';

import { MARKETS, type TradingDay } from '@/domain/market';

import { inChunks, type Progress } from './chunks';
import { packDay, unpackDay, type StoredDay } from './dayFormat';
import { privateFields, privateWrite } from './documents';

export const TRADING_DAYS = 'tradingDays';

export const dayPath = (date: string): string => `${TRADING_DAYS}/${date}`;

/** Parts are named after their content and never deleted, so a reader cannot mix two versions of a day. */
function partPaths({ date, digest, parts }: StoredDay): string[] {
  return Array.from({ length: parts }, (_, part) => `${dayPath(date)}/parts/${digest}-${part + 1}`);
}

export function hasBothMarkets(day: StoredDay): boolean {
  return day.markets.length === MARKETS.length;
}

/** Writes the days' rows. They count as stored only once the returned documents are written too. */
export function stageDays(
  firestore: Firestore,
  days: TradingDay[],
  onProgress?: Progress,
): Promise<StoredDay[]> {
  const stage = async ([day]: TradingDay[]): Promise<StoredDay> => {
    const { stored, parts } = packDay(day);
    for (const [part, path] of partPaths(stored).entries()) {
      await firestore.doc(path).set(privateWrite(path, { data: parts[part] }).data);
    }
    return stored;
  };
  return inChunks(days, 1, stage, onProgress);
}

export function loadDays(
  firestore: Firestore,
  days: StoredDay[],
  onProgress?: Progress,
): Promise<TradingDay[]> {
  const load = async ([day]: StoredDay[]): Promise<TradingDay> => {
    const parts = await firestore.getAll(...partPaths(day).map((path) => firestore.doc(path)));
    return unpackDay(
      parts.map((part) => {
        const fields = privateFields<{ data: Buffer }>(part);
        if (!fields) throw new Error(`${part.ref.path}, which holds the prices of ${day.date}, is missing`);
        return fields.data;
      }),
    );
  };
  return inChunks(days, 1, load, onProgress);
}
