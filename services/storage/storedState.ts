import type * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { guardedStorage } from './guardedStorage';

export type StoredState<State> = UseBoundStore<StoreApi<State>> & {
  /** Settles once what the device holds has been read. */
  loaded: Promise<void>;
};

interface StoredFormat<State> {
  key: string;
  /** Raise it, with a tested migration, whenever the schema stops accepting what was stored before. */
  version: number;
  schema: z.ZodType<State>;
  initial: State;
}

/** A store of plain data that is saved on the device whenever it changes. */
export function storedState<State extends object>(format: StoredFormat<State>): StoredState<State> {
  const { key, version, schema, initial } = format;
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      version,
      storage: guardedStorage(schema, version),
      skipHydration: true,
    }),
  );
  return Object.assign(store, { loaded: Promise.resolve(store.persist.rehydrate()) });
}
