import { useState, type ReactNode } from 'react';

import { Page } from '@/components/shell/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/contexts/LanguageContext';
import { useWatchGroups } from '@/hooks/useWatchlist';

import { GroupList } from './GroupList';
import { GroupTabs } from './GroupTabs';
import { NewGroupForm } from './NewGroupForm';

/** Needs no snapshot: the groups are the user's own. */
export function WatchlistScreen(): ReactNode {
  const { t } = useText();
  const groups = useWatchGroups();
  const [selectedId, setSelectedId] = useState<string>();
  const [creating, setCreating] = useState(false);
  const selected = groups.find(({ id }) => id === selectedId) ?? groups.at(0);
  // The group shown by default stays shown when it is given another place.
  if (selected && selected.id !== selectedId) setSelectedId(selected.id);

  function showCreated({ id }: { id: string }): void {
    setCreating(false);
    setSelectedId(id);
  }

  return (
    <>
      {selected ? (
        <>
          <GroupTabs
            groups={groups}
            selected={selected}
            onSelect={setSelectedId}
            onNewGroup={() => setCreating(true)}
          />
          <GroupList key={selected.id} group={selected} />
        </>
      ) : (
        <Page>
          <EmptyState
            icon="star"
            title={t('watch.empty.title')}
            message={t('watch.empty.message')}
            action={{ label: t('watch.newGroup'), onPress: () => setCreating(true) }}
          />
        </Page>
      )}
      <Sheet open={creating} title={t('watch.newGroup')} onClose={() => setCreating(false)}>
        <NewGroupForm autoFocus label={t('watch.groupName')} onCreated={showCreated} />
      </Sheet>
    </>
  );
}
