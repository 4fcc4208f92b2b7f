import * as z from 'zod';
import { create } from 'zustand';
import type { PersistStorage } from 'zustand/middleware';

import { readStored } from '@/integrations/storage/deviceStorage';

import { CHART_CACHE, SNAPSHOT_CACHE, writeMakingRoom } from './cacheSpace';

export type StorageTrouble = 'unreadable' | 'unsaved';

/** The latest trouble with the user's own data, until the app has shown it. */
export const useStorageTrouble = create<{ trouble: StorageTrouble | null }>(() => ({ trouble: null }));

const save = (key: string, text: string): Promise<void> =>
  writeMakingRoom(key, text, [CHART_CACHE, SNAPSHOT_CACHE]);

/**
 * Storage for what a user made. A value that cannot be read is never overwritten: before the next save it is
 * copied to `<key>.unreadable.<time>`, and if that fails so does the save. Caches give way on a full disk.
 */
export function guardedStorage<State>(schema: z.ZodType<State>, version: number): PersistStorage<State> {
  const stored = z.object({ version: z.literal(version), state: schema });
  let safeToReplace = false;
  let lastSave = Promise.resolve();

  async function replace(key: string, text: string): Promise<void> {
    if (!safeToReplace) {
      const unreadable = await readStored(key);
      if (unreadable !== null) await save(`${key}.unreadable.${Date.now()}`, unreadable);
      safeToReplace = true;
    }
    await save(key, text);
  }

  return {
    async getItem(key) {
      try {
        const text = await readStored(key);
        const value =
          text === null ? null : (stored.parse(JSON.parse(text)) as { version: number; state: State });
        safeToReplace = true;
        return value;
      } catch {
        useStorageTrouble.setState({ trouble: 'unreadable' });
        return null;
      }
    },
    setItem(key, value) {
      lastSave = lastSave
        .then(() => replace(key, JSON.stringify(value)))
        .catch(() => useStorageTrouble.setState({ trouble: 'unsaved' }));
      return lastSave;
    },
    removeItem() {
      throw new Error('What a user stored is never removed');
    },
  };
}
