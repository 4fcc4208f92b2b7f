import type { Firestore } from 'firebase-admin/firestore';

import type { IndexSeries } from '@/domain/market';

import type { StoredDay } from './dayFormat';
import { TRADING_DAYS } from './days';
import { packedValue, privateFields } from './documents';

export const IMPORTS_PATH = 'operator/imports';
export const SECTORS_PATH = 'operator/sectors';
export const INDICES_PATH = 'operator/indices';

/** All that has been imported, short of the days' rows. */
export interface Inventory {
  /** Rises with every import that changes something. */
  revision: number;
  /** Oldest first. */
  days: StoredDay[];
  sectorOf: Map<string, string>;
  indices: IndexSeries[];
}

/** As of one instant. Given the inventory read earlier, it costs one read unless an import came between. */
export function readInventory(firestore: Firestore, earlier?: Inventory): Promise<Inventory> {
  return firestore.runTransaction(
    async (transaction) => {
      const imports = await transaction.get(firestore.doc(IMPORTS_PATH));
      const revision = privateFields<{ revision: number }>(imports)?.revision ?? 0;
      if (earlier?.revision === revision) return earlier;
      const [days, sectors, indices] = await Promise.all([
        transaction.get(firestore.collection(TRADING_DAYS)),
        transaction.get(firestore.doc(SECTORS_PATH)),
        transaction.get(firestore.doc(INDICES_PATH)),
      ]);
      return {
        revision,
        days: days.docs.map((day) => privateFields<StoredDay>(day)!),
        sectorOf: new Map(packedValue<[string, string][]>(sectors)),
        indices: packedValue<IndexSeries[]>(indices) ?? [],
      };
    },
    { readOnly: true },
  );
}
