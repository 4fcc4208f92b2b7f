import { removeStored, storedKeys, writeStored } from '@/integrations/storage/deviceStorage';

/** Keys under these prefixes hold what can be downloaded again. */
export const CHART_CACHE = 'cache.chart.';
export const SNAPSHOT_CACHE = 'cache.snapshot.';

export async function clearCache(
  prefix: string,
  keep: (key: string) => boolean = () => false,
): Promise<void> {
  await removeStored((await storedKeys(prefix)).filter((key) => !keep(key)));
}

/** Writes a value; while the disk is full, gives up the `expendable` caches one after another. */
export async function writeMakingRoom(key: string, text: string, expendable: string[]): Promise<void> {
  try {
    await writeStored(key, text);
  } catch (error) {
    if (expendable.length === 0) throw error;
    await clearCache(expendable[0]);
    await writeMakingRoom(key, text, expendable.slice(1));
  }
}
