import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { savedScreenSchema, type SavedScreen, type SearchQuery } from '@/domain/search';

import { storedState } from './storage/storedState';

export const savedScreensStore = storedState<{ screens: SavedScreen[] }>({
  key: 'savedScreens',
  version: 1,
  schema: z.object({ screens: z.array(savedScreenSchema) }),
  initial: { screens: [] },
});

function edit(change: (screens: SavedScreen[]) => SavedScreen[]): void {
  savedScreensStore.setState(({ screens }) => ({ screens: change(screens) }));
}

export function saveScreen(name: string, query: SearchQuery): void {
  edit((screens) => [{ id: randomUUID(), name, query }, ...screens]);
}

export function changeScreen(id: string, change: Partial<Omit<SavedScreen, 'id'>>): void {
  edit((screens) => screens.map((screen) => (screen.id === id ? { ...screen, ...change } : screen)));
}

export function deleteScreen(id: string): void {
  edit((screens) => screens.filter((screen) => screen.id !== id));
}
