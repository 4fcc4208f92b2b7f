import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';

import { useText } from '@/contexts/LanguageContext';
import type { GroupCodes } from '@/domain/search';
import {
  groupCodes,
  MAX_GROUP_STOCKS,
  obstacleTo,
  orderedGroups,
  watchedCodes,
  type ItemKey,
  type WatchGroup,
} from '@/domain/watchlist';
import { addStock, removeStock, watchlistStore } from '@/services/watchlist';

export {
  addStock,
  createGroup,
  deleteGroup,
  moveStock,
  placeGroup,
  placeStock,
  removeStock,
  renameGroup,
} from '@/services/watchlist';

const NO_CODES: ReadonlySet<string> = new Set();

export function useWatchGroups(): WatchGroup[] {
  return useStore(watchlistStore, orderedGroups);
}

export function useGroupCodes(): GroupCodes {
  return useStore(watchlistStore, groupCodes);
}

/** One group's codes, in the user's order. */
export function useCodesOf(groupId: string): ReadonlySet<string> {
  return useGroupCodes().get(groupId) ?? NO_CODES;
}

export function useWatchedCodes(): ReadonlySet<string> {
  return useStore(watchlistStore, watchedCodes);
}

/** A watched stock's name, which needs no snapshot. */
export function useWatchedName(code: string): string {
  return useStore(watchlistStore, ({ names }) => names[code] ?? code);
}

/** Whether a stock is in a group, and the switch for it; a full group answers with a toast. */
export function useMembership(key: ItemKey): { isMember: boolean; toggle: () => void } {
  const { t } = useText();
  const obstacle = obstacleTo(useCodesOf(key.groupId), key.code);

  function toggle(): void {
    if (obstacle === 'full')
      Toast.show({ type: 'error', text1: t('watch.stockLimit', { max: MAX_GROUP_STOCKS }) });
    else if (obstacle === 'present') removeStock(key);
    else addStock(key);
  }

  return { isMember: obstacle === 'present', toggle };
}
