import { useDeferredValue, useState, type ReactNode } from 'react';

import { SnapshotGate } from '@/components/shell/SnapshotGate';
import { goBack, StackScreen } from '@/components/shell/StackScreen';
import { Notice } from '@/components/ui/Notice';
import { useText } from '@/contexts/LanguageContext';
import { MAX_GROUP_STOCKS, type WatchGroup } from '@/domain/watchlist';
import { useCodesOf, useWatchGroups } from '@/hooks/useWatchlist';

import { LookupField } from './LookupField';
import { LookupResults } from './LookupResults';

function AddingTo({ group }: { group: WatchGroup }): ReactNode {
  const { t } = useText();
  const count = useCodesOf(group.id).size;
  return (
    <Notice
      strip
      icon="star"
      tone="accent"
      text={t('lookup.addingTo', { name: group.name, count, max: MAX_GROUP_STOCKS })}
      action={{ label: t('common.done'), onPress: goBack }}
    />
  );
}

/** Finds a stock to open or, given a watch group that exists, stocks to put in it. */
export function LookupScreen({ groupId }: { groupId?: string }): ReactNode {
  const [query, setQuery] = useState('');
  // Typing never waits for the list to be drawn.
  const listedQuery = useDeferredValue(query.trim());
  const group = useWatchGroups().find(({ id }) => id === groupId);

  return (
    <StackScreen title={<LookupField query={query} onChange={setQuery} />}>
      {group && <AddingTo group={group} />}
      <SnapshotGate>
        <LookupResults query={listedQuery} groupId={group?.id} />
      </SnapshotGate>
    </StackScreen>
  );
}
