/** AsyncStorage in memory, with a quota in characters: `vi.mock(ASYNC_STORAGE, () => import(THIS_FILE))`. */
export const disk = (globalThis.memoryDisk ??= { values: new Map(), quota: Infinity, unreadable: new Set() });

export const usedSpace = (values = disk.values) => [...values].flat().join('').length;

export function eraseDisk() {
  Object.assign(disk, { values: new Map(), quota: Infinity, unreadable: new Set() });
}

export default {
  async getItem(key) {
    if (disk.unreadable.has(key)) throw new Error('Cannot read the row');
    return disk.values.get(key) ?? null;
  },
  async setItem(key, text) {
    if (usedSpace(new Map(disk.values).set(key, text)) > disk.quota) throw new Error('The disk is full');
    disk.values.set(key, text);
  },
  getAllKeys: async () => [...disk.values.keys()],
  multiRemove: async (keys) => keys.forEach((key) => disk.values.delete(key)),
};
