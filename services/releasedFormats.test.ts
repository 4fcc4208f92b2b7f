import { expect, test, vi } from 'vitest';

import { disk } from '@/test/support/memoryStorage';

vi.mock('@react-native-async-storage/async-storage', () => import('@/test/support/memoryStorage'));
vi.mock('expo-crypto', () => import('node:crypto'));

// What released versions wrote to users' devices. Add to these; never edit them.

const QUERY_1 = {
  conditions: ['double_bottom', 'rsi_bull_divergence'],
  direction: 'bull',
  status: 'forming',
  markets: ['KOSDAQ'],
  capBand: 'mid',
  windowDays: 3,
  sort: 'quality_desc',
  exclude: ['preferred', 'spac', 'untraded', 'failed'],
  minTradedValue: 1e9,
  minQuality: 60,
  sectorId: 'chemicals',
  groupId: null,
};

test.each([
  {
    key: 'prefs',
    open: async () => (await import('./prefs')).prefsStore,
    state: {
      theme: 'dark',
      language: 'ko',
      textSize: 'large',
      disclaimerAccepted: true,
      lastSnapshotDate: '2026-05-28',
    },
  },
  { key: 'query', open: async () => (await import('./searchQuery')).queryStore, state: QUERY_1 },
  {
    key: 'savedScreens',
    open: async () => (await import('./savedScreens')).savedScreensStore,
    state: { screens: [{ id: '0b6f3c1e-5d0a-4c53-9c1b-7f2a8e4d6b90', name: '저녁 점검', query: QUERY_1 }] },
  },
])('version 1 of $key opens whole', async ({ key, open, state }) => {
  disk.values.set(`neckline.${key}`, JSON.stringify({ state, version: 1 }));
  const store = await open();
  await store.loaded;
  expect(store.getState()).toMatchObject(state);
});
