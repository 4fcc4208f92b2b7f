import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDelete } from '@/components/ui/ConfirmDelete';
import { NameForm } from '@/components/ui/NameForm';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/contexts/LanguageContext';
import { takenNames, type WatchGroup } from '@/domain/watchlist';
import { deleteGroup, placeGroup, renameGroup, useCodesOf, useWatchGroups } from '@/hooks/useWatchlist';

import { OrderButtons } from './OrderButtons';

/** Renames, reorders or deletes a group. Open for as long as it is rendered. */
export function GroupSheet({ group, onClose }: { group: WatchGroup; onClose: () => void }): ReactNode {
  const { t } = useText();
  const groups = useWatchGroups();
  const count = useCodesOf(group.id).size;
  const [confirming, setConfirming] = useState(false);

  function rename(name: string): void {
    renameGroup(group.id, name);
    onClose();
  }

  return (
    <>
      <Sheet open title={t('watch.editGroup')} onClose={onClose}>
        <NameForm
          label={t('watch.groupName')}
          submitLabel={t('common.rename')}
          initialName={group.name}
          takenNames={takenNames(groups, group.id)}
          onSubmit={rename}
        />
        <OrderButtons
          along="row"
          position={groups.indexOf(group)}
          count={groups.length}
          onPlace={(position) => placeGroup(group.id, position)}
        />
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('watch.deleteGroup')}
          onPress={() => setConfirming(true)}
        />
      </Sheet>
      {confirming && (
        <ConfirmDelete
          title={t('watch.deleteQuestion', { name: group.name })}
          message={count > 0 ? t('watch.deleteWarning', { count }) : t('watch.deleteEmpty')}
          onConfirm={() => deleteGroup(group.id)}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
