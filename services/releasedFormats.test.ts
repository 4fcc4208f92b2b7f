import { expect, test, vi } from 'vitest';

import { disk } from '@/test/support/memoryStorage';

vi.mock('@react-native-async-storage/async-storage', () => import('@/test/support/memoryStorage'));
vi.mock('@/integrations/firestore/snapshotSource', () => ({}));
vi.mock('expo-crypto', () => import('node:crypto'));

// What released versions wrote to users' devices. Add to these; never edit them.

const GROUP_ID = '7c1d2f4a-9b3e-4e68-8a57-2d6c0e1f5b34';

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
  {
    key: 'chart',
    open: async () => (await import('./chartStudies')).chartStudiesStore,
    state: { studies: ['bollinger', 'volume', 'rsi', 'macd'] },
  },
  {
    key: 'watchlist',
    open: async () => (await import('./watchlist')).watchlistStore,
    state: {
      groups: [{ id: GROUP_ID, name: '반도체', order: 1, createdAt: '2026-05-27T11:00:00.000Z' }],
      items: [
        { groupId: GROUP_ID, code: '012340', order: 3, addedAt: '2026-05-27T11:01:00.000Z' },
        { groupId: GROUP_ID, code: '0123A0', order: 0, addedAt: '2026-05-28T12:30:00.000Z' },
      ],
      names: { '012340': '한빛소자', '0123A0': '누리장비' },
    },
  },
])('version 1 of $key opens whole', async ({ key, open, state }) => {
  disk.values.set(`neckline.${key}`, JSON.stringify({ state, version: 1 }));
  const store = await open();
  await store.loaded;
  expect(store.getState()).toMatchObject(state);
});
